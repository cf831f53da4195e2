import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SyncRefreshControl } from './SyncRefreshControl';
import { GUTTER, SPACING } from '../../styles/theme';

/** The scrolling body of a screen that is not a long list, with pull to refresh. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={<SyncRefreshControl />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
