import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FAB_SIZE, GUTTER, SPACING } from '../../styles/theme';
import { SyncRefreshControl } from '../layout/SyncRefreshControl';

interface VirtualListProps<Entry> extends Pick<
  FlashListProps<Entry>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A screen's list, with the gutter, pull to refresh and padding that clears the FAB. */
export function VirtualList<Entry>({
  header,
  emptyState,
  ...listProps
}: VirtualListProps<Entry>): ReactElement {
  return (
    <FlashList
      {...listProps}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  content: { paddingHorizontal: GUTTER, paddingBottom: FAB_SIZE + 2 * SPACING.lg },
});
