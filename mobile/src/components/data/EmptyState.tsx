import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { FilledButton, type FilledButtonProps } from '../buttons/FilledButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: FilledButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone="accent" size={96} isRound />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text tone="muted" isCentered>
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <FilledButton {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: 72,
    paddingBottom: SPACING.xxxl,
  },
  texts: { gap: SPACING.sm, maxWidth: '100%' },
  action: { minWidth: 184, maxWidth: '100%' },
});
