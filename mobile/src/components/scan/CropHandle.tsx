import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CropCorner } from '../../services/scan/cropGeometry';
import { RADIUS, SHADOWS, TOUCH_TARGET } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

interface CropHandleProps {
  corner: CropCorner;
  x: number;
  y: number;
  /** How far the corner is from the photo's side, which screen readers announce. */
  insetFraction: number;
  onDrag: (translationX: number, translationY: number) => void;
  onDragEnd: (translationX: number, translationY: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 16;

export function CropHandle({
  corner,
  x,
  y,
  insetFraction,
  onDrag,
  onDragEnd,
}: CropHandleProps): ReactElement {
  const styles = useStyles();
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => onDrag(event.translationX, event.translationY))
    .onEnd((event) => onDragEnd(event.translationX, event.translationY));

  /** An increment moves the corner diagonally inward. */
  function moveByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onDragEnd(corner.xEdge === 'left' ? step : -step, corner.yEdge === 'top' ? step : -step);
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="slider"
        aria-label={`Crop ${corner.yEdge} ${corner.xEdge} corner`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(insetFraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveByStep}
        style={[styles.target, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
