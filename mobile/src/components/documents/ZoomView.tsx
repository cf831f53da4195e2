import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '../../hooks/core/useLayoutSize';

interface ZoomViewProps {
  label: string;
  zoom: number;
  onZoomChange: (zoom: number) => void;
  children: ReactNode;
}

export const MIN_ZOOM = 1;
/** The zoom after a double tap. */
export const STEP_ZOOM = 2.5;
const MAX_ZOOM = 6;

/** Limits `offset` so that content of `length`, scaled around its center, still covers the view. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomView({ label, zoom, onZoomChange, children }: ZoomViewProps): ReactElement {
  const [size, measureSize] = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const scale = useSharedValue(zoom);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, MIN_ZOOM, MAX_ZOOM);
      const ratio = newScale / scale.get();
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio));
      scale.set(newScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get()));

  const panGesture = Gesture.Pan()
    .enabled(zoom > MIN_ZOOM)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => {
      if (zoom > MIN_ZOOM) return scheduleOnRN(onZoomChange, MIN_ZOOM);
      offsetX.set(withTiming((x - width / 2) * (1 - STEP_ZOOM)));
      offsetY.set(withTiming((y - height / 2) * (1 - STEP_ZOOM)));
      scheduleOnRN(onZoomChange, STEP_ZOOM);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        accessible
        focusable
        role="img"
        aria-label={label}
        onLayout={measureSize}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
