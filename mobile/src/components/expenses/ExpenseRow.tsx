import {
  type Expense,
  EXPENSE_CATEGORY_LABELS,
  findExpenseReceipt,
  formatAmount,
  formatShortDate,
  joinParts,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency, useHomeState, useRecord } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { EXPENSE_APPEARANCES } from '../../styles/appearance';
import { SHORT_CATEGORY_LABELS } from '../../utils/expenseLabels';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface ExpenseRowProps {
  expense: Expense;
  /** Shows the note in place of the vendor and category, in a list whose rows share one of those. */
  isTitledByNote?: boolean;
}

export function ExpenseRow({ expense, isTitledByNote = false }: ExpenseRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const currency = useCurrency();
  const contractor = useRecord('contractors', expense.contractorId);
  const receipt = useHomeState((state) => findExpenseReceipt(expense, state.records));
  const unit = useRecord('units', expense.unitId);
  const { category, note } = expense;
  const payee = expense.vendor || contractor?.name;
  const title = isTitledByNote ? (note ?? payee) : (payee ?? note);

  return (
    <ListRow
      leading={<IconTile {...EXPENSE_APPEARANCES[category]} />}
      title={title ?? EXPENSE_CATEGORY_LABELS[category]}
      subtitleIcon={receipt && 'paperclip'}
      subtitle={joinParts([
        formatShortDate(expense.date, today),
        !isTitledByNote && SHORT_CATEGORY_LABELS[category],
      ])}
      value={<Text variant="amount">{formatAmount(expense.amountCents, currency)}</Text>}
      isValueWide
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    >
      {unit && (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {unit.label}
        </Text>
      )}
    </ListRow>
  );
}
