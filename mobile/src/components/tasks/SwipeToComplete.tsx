import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SwipeToCompleteProps {
  onComplete: () => void;
  children: ReactNode;
}

const SWIPE_THRESHOLD = 72;

/** Swiping its row to the right calls `onComplete`. */
export function SwipeToComplete({ onComplete, children }: SwipeToCompleteProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // The list reuses this row for another task, and a failed save leaves this one in place.
    swipeableRef.current?.reset();
    onComplete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      // On Android the absent right actions measure a tiny width, which any left swipe would open.
      rightThreshold={Number.MAX_SAFE_INTEGER}
      overshootLeft={false}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={styles.row}
      renderLeftActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="check" size={18} color={colors.background} />
          <Text variant="button" color={colors.background}>
            Done
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { backgroundColor: colors.card },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: tones.success.text,
  },
}));
