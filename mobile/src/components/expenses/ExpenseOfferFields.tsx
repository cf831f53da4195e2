import { formatDate } from '@gable/domain';
import type { ReactElement } from 'react';

import type { ExpenseOffer } from '../../hooks/expenses/useExpenseOffer';
import { EXPENSE_CATEGORY_OPTIONS } from '../../utils/expenseLabels';
import { RowCard } from '../data/Card';
import { FieldFrame } from '../form/FieldFrame';
import { SwitchRow } from '../form/SwitchRow';
import { ChoiceChips } from '../ui/ChipRow';

const CATEGORY_LABEL = 'Expense category';

function describeOffer({ type, matchingExpense }: ExpenseOffer): { label: string; detail: string } {
  if (matchingExpense) {
    return {
      label: 'Add another expense',
      detail: `Already an expense on ${formatDate(matchingExpense.date)}`,
    };
  }
  return {
    label: type === 'create' ? 'Add as an expense' : 'Update its expense too',
    detail: 'Only expenses count in totals',
  };
}

/** The part of the service form that saves the bill as an expense too. */
export function ExpenseOfferFields({ offer }: { offer: ExpenseOffer }): ReactElement | null {
  if (offer.type === null) return null;
  return (
    <>
      <RowCard>
        <SwitchRow
          appearance={{ icon: 'cash', tone: 'success' }}
          {...describeOffer(offer)}
          isOn={offer.isAccepted}
          onChange={offer.setIsAccepted}
        />
      </RowCard>
      {offer.type === 'create' && offer.isAccepted && (
        <FieldFrame label={CATEGORY_LABEL}>
          <ChoiceChips
            label={CATEGORY_LABEL}
            options={EXPENSE_CATEGORY_OPTIONS}
            value={offer.category}
            onChange={offer.setCategory}
            isWrapping
          />
        </FieldFrame>
      )}
    </>
  );
}
