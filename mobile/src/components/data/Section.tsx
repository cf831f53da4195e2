import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/core/useIsCompact';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { TextButton, type TextButtonProps } from '../buttons/TextButton';
import { Text } from '../ui/Text';

interface SectionHeadingProps {
  title: string;
  /** A total or a count. */
  value?: string;
  action?: TextButtonProps;
}

export function SectionHeading({ title, value, action }: SectionHeadingProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.heading, isCompact && styles.wrappingHeading]}>
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {value !== undefined && (
        <Text variant="labelStrong" tone="accent">
          {value}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingHeading: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, marginVertical: SPACING.sm },
  body: { gap: SPACING.md },
});
