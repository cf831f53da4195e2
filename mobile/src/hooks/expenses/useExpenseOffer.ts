import {
  buildCreateEdit,
  buildServiceExpenseChanges,
  buildServiceExpenseFields,
  buildUpdateEdit,
  type Edit,
  type ExpenseCategory,
  findServiceExpense,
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
  // A cost that was saved without an expense means that the offer was declined before.
  const [isAccepted, setIsAccepted] = useState(expense !== undefined || !initialEvent?.costCents);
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
    if (!isAccepted || getOfferType() === null) return [];
    if (expense) return [buildUpdateEdit('expenses', expense.id, changes)];
    const expenseFields = buildServiceExpenseFields({ ...fields, id: draft.id }, records);
    return expenseFields
      ? [buildCreateEdit('expenses', createId(), { ...expenseFields, category })]
      : [];
  }

  return { type: getOfferType(), isAccepted, setIsAccepted, category, setCategory, buildEdits };
}
