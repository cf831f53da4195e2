import { formatAmount, formatMonthName, getMonth } from '@gable/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DisplayAmount } from './DisplayAmount';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { useYearToDate } from '../../hooks/expenses/useYearToDate';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 3;

/** The Dashboard's total for the year to date, with one bar per month. It opens Expenses. */
export function YearToDatePanel(): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const currentMonth = getMonth(useToday());
  const { totalCents, monthlyTotalsCents } = useYearToDate();
  const heightPerCent = MAX_BAR_HEIGHT / Math.max(1, ...monthlyTotalsCents);

  return (
    <Touchable
      aria-label={`Spent this year ${formatAmount(totalCents, currency)}`}
      onPress={() => navigation.navigate('ExpenseList')}
      style={styles.panel}
    >
      <View style={styles.heading}>
        <Text variant="detail" color={colors.onPanelMuted}>
          Spent this year
        </Text>
        <Icon name="chevron-right" size={20} color={colors.onPanelMuted} />
      </View>
      <DisplayAmount cents={totalCents} color={colors.onPanel} />
      <View aria-hidden style={styles.chart}>
        {monthlyTotalsCents.map((cents, monthIndex) => (
          <View key={monthIndex} style={styles.column}>
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, cents * heightPerCent) },
                monthIndex + 1 === currentMonth && styles.currentBar,
                cents === 0 && styles.emptyBar,
              ]}
            />
            <Text
              variant="caption"
              color={colors.onPanelMuted}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {formatMonthName(monthIndex + 1).charAt(0)}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.panel, backgroundColor: colors.panel },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginTop: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  bar: { borderRadius: 4, backgroundColor: colors.panelBar },
  currentBar: { backgroundColor: colors.onPanel },
  emptyBar: { opacity: 0.35 },
}));
