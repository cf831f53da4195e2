import { formatAmount } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { useYearToDate } from '../../hooks/expenses/useYearToDate';
import { MenuRow } from '../data/Menu';

export function ExpensesMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const { totalCents } = useYearToDate();
  return (
    <MenuRow
      icon="cash"
      label="Expenses"
      value={totalCents > 0 ? formatAmount(totalCents, currency) : undefined}
      onPress={() => navigation.navigate('ExpenseList')}
    />
  );
}
