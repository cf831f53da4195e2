import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/core/useIsCompact';
import type { IconName } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  subtitleIcon?: IconName;
  /** An icon tile or a photo. */
  leading?: ReactNode;
  /** A badge or an amount. With large text it moves under the subtitle. */
  value?: ReactNode;
  /** Also moves the value under the subtitle on a small phone, where it would truncate the text. */
  isValueWide?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Controls of their own, outside the row's touch target. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** A further line under the subtitle. */
  children?: ReactNode;
}

const MIN_SCREEN_WIDTH_FOR_WIDE_VALUE = 340;

export function ListRow({
  title,
  subtitle,
  subtitleIcon,
  leading,
  value,
  isValueWide,
  hasChevron,
  onPress,
  leadingControl,
  trailingControl,
  children,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact(isValueWide ? MIN_SCREEN_WIDTH_FOR_WIDE_VALUE : undefined);
  const isTextLarge = useIsCompact();
  const maxLineCount = isTextLarge ? 4 : 2;
  const hasControl = Boolean(leadingControl) || Boolean(trailingControl);
  const canWrapControl = isTextLarge && Boolean(trailingControl);
  const bodyStyle = [
    styles.body,
    hasControl && styles.besideControl,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
    canWrapControl && styles.wideBody,
  ];
  const subtitleText = subtitle ? (
    <Text variant="detail" tone="muted" numberOfLines={maxLineCount} style={styles.subtitle}>
      {subtitle}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitleText && subtitleIcon ? (
          <View style={styles.subtitleRow}>
            <View style={styles.subtitleIcon}>
              <Icon name={subtitleIcon} size={14} />
            </View>
            {subtitleText}
          </View>
        ) : (
          subtitleText
        )}
        {children}
        {isCompact && <View style={styles.stackedValue}>{value}</View>}
      </View>
      {!isCompact && value}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  const body = onPress ? (
    <Touchable onPress={onPress} style={bodyStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  if (!hasControl) return body;

  return (
    <View style={[styles.row, canWrapControl && styles.wrappingRow]}>
      {leadingControl}
      {body}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  besideControl: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // An icon or a switch fits beside it, and a text button moves to a line of its own.
  wideBody: { minWidth: '70%' },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: SPACING.md },
  texts: { flex: 1 },
  subtitleRow: { flexDirection: 'row', gap: SPACING.xs },
  subtitleIcon: { paddingTop: 3 },
  subtitle: { flexShrink: 1 },
  stackedValue: { alignItems: 'flex-start' },
  trailingControl: { paddingRight: SPACING.lg },
});
