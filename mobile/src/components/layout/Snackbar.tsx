import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useFeedback, useFeedbackState } from '../../hooks/core/contexts';
import { useAnnouncement } from '../../hooks/core/useAnnouncement';
import { useIsCompact } from '../../hooks/core/useIsCompact';
import type { SnackbarMessage } from '../../stores/feedbackStore';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { TextButton } from '../buttons/TextButton';
import { Text } from '../ui/Text';

/** The current snackbar, if any. The focused screen renders it above its footer or tab bar. */
export function Snackbar(): ReactElement | null {
  const message = useFeedbackState((state) => state.snackbar);
  return message && <SnackbarContent key={message.id} {...message} />;
}

function SnackbarContent({ text, actions, expiresAtMs }: SnackbarMessage): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { hideSnackbar } = useFeedback();
  const isStacked = useIsCompact() || actions.length > 1;
  const remainingFraction = useSharedValue(1);
  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  useEffect(() => {
    const remainingMs = Math.max(expiresAtMs - Date.now(), 0);
    remainingFraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
    const timer = setTimeout(hideSnackbar, remainingMs);
    return () => clearTimeout(timer);
  }, [expiresAtMs, hideSnackbar, remainingFraction]);
  useAnnouncement(text);

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.snackbar, !isStacked && styles.singleRow]}
    >
      <Text variant="detail" color={colors.inverseOnSurface} style={styles.text}>
        {text}
      </Text>
      <View style={[styles.actions, isStacked && actions.length > 0 && styles.stackedActions]}>
        {actions.map(({ label, onPress }) => (
          <TextButton
            key={label}
            label={label}
            color={colors.inversePrimary}
            onPress={() => {
              hideSnackbar();
              onPress();
            }}
          />
        ))}
      </View>
      {actions.length > 0 && <Animated.View style={[styles.countdown, countdownStyle]} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface,
  },
  singleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  text: { flexShrink: 1, paddingVertical: 14 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xxl },
  stackedActions: { marginTop: -SPACING.lg },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.inversePrimary,
  },
}));
