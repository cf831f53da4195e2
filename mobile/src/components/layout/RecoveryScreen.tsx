import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { GUTTER } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { EmptyState } from '../data/EmptyState';

/** Fills the window when the app cannot show its screens. It needs no navigator and no account. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="home-alert-outline"
        title="Something went wrong"
        message="Everything you saved is still here."
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
}));
