import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useProgressiveEntries } from '../../hooks/core/useProgressiveEntries';
import { FAB_SIZE, GUTTER, SPACING } from '../../styles/theme';
import { SyncRefreshControl } from '../layout/SyncRefreshControl';

interface VirtualListProps<Entry> extends Pick<
  FlashListProps<Entry>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  data: readonly Entry[];
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
  /** The list returns to its top whenever this changes. */
  scrollResetKey?: string;
}

/** How far beyond the viewport rows are mounted, in dp: about four rows. */
const DRAW_DISTANCE = 250;
/** Until the first scroll, offscreen rows would double the work of each update. */
const INITIAL_DRAW_DISTANCE = 25;

/** A screen's list, with the gutter, pull to refresh and padding that clears the FAB. */
export function VirtualList<Entry>({
  data,
  header,
  emptyState,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Entry>): ReactElement {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const entries = useProgressiveEntries(data);
  const [hasScrolled, setHasScrolled] = useState(false);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      {...listProps}
      data={entries}
      drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  content: { paddingHorizontal: GUTTER, paddingBottom: FAB_SIZE + 2 * SPACING.lg },
});
