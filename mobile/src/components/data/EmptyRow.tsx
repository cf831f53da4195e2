import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from '../../styles/appearance';
import { SPACING, type Tone } from '../../styles/theme';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface EmptyRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The empty state of one section of a screen. */
export function EmptyRow({ icon, tone = 'muted', title, message }: EmptyRowProps): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} isRound />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
