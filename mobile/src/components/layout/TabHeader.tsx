import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a chevron. */
  titleAction?: { label: string; onPress: () => void };
  actions?: IconButtonProps[];
}

export function TabHeader({
  title,
  subtitle,
  titleAction,
  actions = [],
}: TabHeaderProps): ReactElement {
  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={24} />}
      </View>
      {subtitle ? (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={styles.header}>
      {titleAction ? (
        <Touchable
          aria-label={`${title}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  titles: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: GUTTER - SPACING.xs,
    borderRadius: RADIUS.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
