import { type CategoryTotal, type ExpenseCategory, formatRoundedAmount } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrency } from '../../hooks/core/useOpenHome';
import { EXPENSE_APPEARANCES } from '../../styles/appearance';
import { RADIUS, SPACING } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { SHORT_CATEGORY_LABELS } from '../../utils/expenseLabels';
import { Text } from '../ui/Text';

/** One bar divided among the categories, and a legend in the same order. */
export function CategoryBreakdown({ totals }: { totals: CategoryTotal[] }): ReactElement {
  const { tones } = useAppTheme();
  const currency = useCurrency();
  const getColor = (category: ExpenseCategory): string =>
    tones[EXPENSE_APPEARANCES[category].tone].text;

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {totals.map(({ category, totalCents }) => (
          <View
            key={category}
            style={[styles.segment, { flexGrow: totalCents, backgroundColor: getColor(category) }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {totals.map(({ category, totalCents }) => (
          <View key={category} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: getColor(category) }]} />
            <Text variant="caption" style={styles.legendText}>
              {`${SHORT_CATEGORY_LABELS[category]} ${formatRoundedAmount(totalCents, currency)}`}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: RADIUS.round, overflow: 'hidden' },
  segment: { flexBasis: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, paddingVertical: SPACING.xs },
  legendEntry: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.xs,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  legendText: { flexShrink: 1 },
});
