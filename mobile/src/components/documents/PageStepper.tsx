import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagePosition } from './PagePager';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../ui/Text';

/** The page number, between the buttons that do what a swipe does. */
export function PageStepper({
  pages,
  pageIndex,
  onIndexChange,
}: PagePosition): ReactElement | null {
  if (pages.length < 2) return null;
  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        {pageIndex > 0 && (
          <IconButton
            icon="chevron-left"
            label="Previous page"
            onPress={() => onIndexChange(pageIndex - 1)}
          />
        )}
      </View>
      <Text
        variant="label"
        tone="muted"
        aria-live="polite"
      >{`Page ${pageIndex + 1} of ${pages.length}`}</Text>
      <View style={styles.slot}>
        {pageIndex < pages.length - 1 && (
          <IconButton
            icon="chevron-right"
            label="Next page"
            onPress={() => onIndexChange(pageIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  slot: { width: TOUCH_TARGET },
});
