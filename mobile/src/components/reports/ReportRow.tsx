import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appearance, IconName } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReportRowProps extends Appearance {
  title: string;
  /** Never truncated, because it says what the recipient will see. */
  description: string;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function ReportRow({
  icon,
  tone,
  title,
  description,
  trailingIcon = 'export-variant',
  onPress,
}: ReportRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" tone="muted">
          {description}
        </Text>
      </View>
      <Icon name={trailingIcon} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
