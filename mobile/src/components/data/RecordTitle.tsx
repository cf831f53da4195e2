import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Text } from '../ui/Text';
import { TextBadge, type TextBadgeProps } from '../ui/TextBadge';

interface RecordTitleProps {
  title: string;
  leading?: ReactNode;
  badges?: (TextBadgeProps | null)[];
}

const LONG_TITLE_LENGTH = 48;

/** The top of a detail screen. */
export function RecordTitle({ title, leading, badges = [] }: RecordTitleProps): ReactElement {
  const visibleBadges = badges.filter((badge) => badge !== null);
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.4}
          selectable
        >
          {title}
        </Text>
        {visibleBadges.length > 0 && (
          <View style={styles.badges}>
            {visibleBadges.map((badge) => (
              <TextBadge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
