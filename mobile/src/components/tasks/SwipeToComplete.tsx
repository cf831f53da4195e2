import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SwipeToCompleteProps {
  onComplete: () => void;
  /** Receives true when a swipe starts, and false once the row is back. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** The drag, in dp, that decides between a swipe and a scroll. */
const ACTIVATION_DISTANCE = 10;
const COMPLETION_DISTANCE = 72;
/** A flick counts as the distance that its velocity would add in this time. */
const FLICK_SECONDS = 0.05;
const RETURN_DURATION_MS = 150;

/**
 * Swiping its row to the right calls `onComplete`. One pan gesture, because the library's Swipeable
 * mounts two gestures and six animated views for each row.
 */
export function SwipeToComplete({
  onComplete,
  onSwipingChange,
  children,
}: SwipeToCompleteProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [phase, setPhase] = useState<'idle' | 'dragging' | 'returning'>('idle');
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function startSwipe(): void {
    setPhase('dragging');
    onSwipingChange(true);
  }

  // A timer, because the animation of a row that has not moved ends at once.
  useEffect(() => {
    if (phase !== 'returning') return;
    const timer = setTimeout(() => {
      setPhase('idle');
      onSwipingChange(false);
    }, RETURN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onSwipingChange, phase]);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(startSwipe))
    .onUpdate(({ translationX }) => offsetX.set(Math.max(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isReleased && distance > COMPLETION_DISTANCE) scheduleOnRN(onComplete);
      offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      scheduleOnRN(setPhase, 'returning');
    });

  return (
    <View>
      {phase !== 'idle' && (
        <View aria-hidden style={styles.action}>
          <Icon name="check" size={18} color={colors.background} />
          <Text variant="button" color={colors.background}>
            Done
          </Text>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { backgroundColor: colors.card },
  action: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: tones.success.text,
  },
}));
