import {
  buildCreateEdit,
  buildServiceExpenseChanges,
  buildServiceExpenseFields,
  buildUpdateEdit,
  type Edit,
  type Expense,
  type ExpenseCategory,
  findServiceExpense,
  findUnlinkedExpense,
  getDefaultServiceCategory,
  type ServiceBill,
  type ServiceEvent,
  type ServiceEventFields,
} from '@gable/domain';
import { useState } from 'react';

import { useServices } from '../core/contexts';
import { useHome, useHomeState, useRecords } from '../core/useOpenHome';

export interface ExpenseOffer {
  /** Null when the service has no cost to add and no change to carry over. */
  type: 'create' | 'update' | null;
  /** An expense of the same payment. Unless `isAccepted`, it becomes this service's expense. */
  matchingExpense: Expense | undefined;
  isAccepted: boolean;
  setIsAccepted: (isAccepted: boolean) => void;
  category: ExpenseCategory;
  setCategory: (category: ExpenseCategory) => void;
  /** The expense's edit, to be saved together with the service event's. */
  buildEdits: (fields: ServiceEventFields) => Edit[];
}

/** Offers to add or update the expense of the service event whose unsaved values are `draft`. */
export function useExpenseOffer(
  draft: ServiceBill & Pick<ServiceEvent, 'id' | 'documentIds'>,
  initialEvent: ServiceEvent | undefined,
): ExpenseOffer {
  const { createId } = useServices();
  const homeKind = useHome().kind;
  const records = useHomeState((state) => state.records);
  const expense = findServiceExpense(useRecords('expenses'), draft);
  const vendor = records.contractors.get(draft.contractorId ?? '')?.name ?? '';
  const matchingExpense =
    !expense && draft.costCents
      ? findUnlinkedExpense({ amountCents: draft.costCents, date: draft.date, vendor }, records)
      : undefined;
  const [chosenAcceptance, setIsAccepted] = useState<boolean | null>(null);
  const wasDeclined = !expense && Boolean(initialEvent?.costCents);
  const isAccepted = chosenAcceptance ?? (!wasDeclined && !matchingExpense);
  const [category, setCategory] = useState(getDefaultServiceCategory(homeKind));
  const changes =
    expense && initialEvent
      ? buildServiceExpenseChanges(expense, initialEvent, draft, records.contractors)
      : {};

  function getOfferType(): ExpenseOffer['type'] {
    if (expense) return Object.keys(changes).length > 0 ? 'update' : null;
    return draft.costCents ? 'create' : null;
  }

  function buildEdits(fields: ServiceEventFields): Edit[] {
    if (matchingExpense && !isAccepted) {
      const contractorId = matchingExpense.contractorId ?? fields.contractorId;
      return [
        buildUpdateEdit('expenses', matchingExpense.id, { serviceEventId: draft.id, contractorId }),
      ];
    }
    if (!isAccepted || getOfferType() === null) return [];
    if (expense) return [buildUpdateEdit('expenses', expense.id, changes)];
    const expenseFields = buildServiceExpenseFields({ ...fields, id: draft.id }, records);
    return expenseFields
      ? [buildCreateEdit('expenses', createId(), { ...expenseFields, category })]
      : [];
  }

  return {
    type: getOfferType(),
    matchingExpense,
    isAccepted,
    setIsAccepted,
    category,
    setCategory,
    buildEdits,
  };
}
