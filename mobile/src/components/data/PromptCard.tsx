import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { Appearance } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface PromptCardProps extends Appearance {
  title: string;
  message: string;
  /** Buttons and notices. */
  children: ReactNode;
}

/** A card that asks for one decision. */
export function PromptCard({
  icon,
  tone,
  title,
  message,
  children,
}: PromptCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
