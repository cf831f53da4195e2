import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { IconButton } from '../buttons/IconButton';

interface RemovableRowProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** One entry of a list of fields, such as a spec or a unit. */
export function RemovableRow({ removeLabel, onRemove, children }: RemovableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.fields}>{children}</View>
      <IconButton icon="minus-circle-outline" tone="muted" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -SPACING.md },
  fields: { flex: 1 },
});
