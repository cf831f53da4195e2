import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Says what text recognition did to the fields beside it. */
export function ScanHint({ message }: { message: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name="text-recognition" size={16} />
      <Text variant="detail" tone="muted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
