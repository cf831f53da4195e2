import {
  buildCreateEdit,
  buildUpdateEdit,
  type DocumentFields,
  type DocumentType,
  type Edit,
  type Expense,
  type ExpenseCategory,
  findMatchingExpense,
  findServiceExpense,
  findVendorContractor,
  getDefaultServiceCategory,
  getVendorKey,
  type HomeKind,
  indexLatestExpenseByVendor,
  isPaymentType,
} from '@gable/domain';
import { useMemo, useState } from 'react';

import type { DocumentOwner } from '../../utils/documentOwners';
import { useServices } from '../core/contexts';
import { useHome, useHomeState, useRecord, useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

interface DocumentExpenseOptions extends Pick<
  DocumentFields,
  'type' | 'vendor' | 'amountCents' | 'docDate'
> {
  documentId: string;
  owner: DocumentOwner | undefined;
}

type ExpenseSource = Pick<DocumentFields, 'amountCents' | 'docDate' | 'vendor' | 'itemId'>;

export interface DocumentExpense {
  /** An expense of the same payment. Unless `isIncluded`, the document becomes its receipt. */
  matchingExpense: Expense | undefined;
  isIncluded: boolean;
  setIsIncluded: (isIncluded: boolean) => void;
  category: ExpenseCategory;
  setCategory: (category: ExpenseCategory) => void;
  buildEdits: (fields: ExpenseSource) => Edit[];
}

function getDefaultCategory(type: DocumentType, homeKind: HomeKind): ExpenseCategory {
  return type === 'insurance' ? 'insurance' : getDefaultServiceCategory(homeKind);
}

/** The expense that a new document adds. Null without an amount, or when its owner already has one. */
export function useDocumentExpense({
  documentId,
  owner,
  type,
  vendor,
  amountCents,
  docDate,
}: DocumentExpenseOptions): DocumentExpense | null {
  const [expenseId] = useState(useServices().createId);
  const [chosenInclusion, setIsIncluded] = useState<boolean | null>(null);
  const [chosenCategory, setCategory] = useState<ExpenseCategory | null>(null);
  const homeKind = useHome().kind;
  const today = useToday();
  const records = useHomeState((state) => state.records);
  const contractors = useRecords('contractors');
  const expenses = useRecords('expenses');
  const latestExpenseByVendor = useMemo(() => indexLatestExpenseByVendor(expenses), [expenses]);
  const serviceEvent = useRecord(
    'serviceEvents',
    owner?.table === 'serviceEvents' ? owner.id : null,
  );

  const serviceExpense = serviceEvent && findServiceExpense(expenses, serviceEvent);
  // This form's own expense exists already after a save that failed while copying its files.
  const isServicePaid = serviceExpense && serviceExpense.id !== expenseId;
  if (amountCents === null || owner?.table === 'expenses' || isServicePaid) return null;

  // After such a failed save, the matching expense has this document as its receipt already.
  const linkedExpense = expenses.find(
    (expense) => expense.documentId === documentId && expense.id !== expenseId,
  );
  const payment = { amountCents, date: docDate ?? today, vendor: vendor ?? '' };
  const matchingExpense = isPaymentType(type)
    ? (linkedExpense ?? findMatchingExpense(payment, records))
    : undefined;
  const isIncluded = chosenInclusion ?? (isPaymentType(type) && !matchingExpense);
  const contractorId =
    serviceEvent?.contractorId ?? findVendorContractor(contractors, payment.vendor)?.id ?? null;
  const vendorCategory = vendor
    ? latestExpenseByVendor.get(getVendorKey(vendor))?.category
    : undefined;
  const category = chosenCategory ?? vendorCategory ?? getDefaultCategory(type, homeKind);

  function buildEdits(fields: ExpenseSource): Edit[] {
    if (matchingExpense && !isIncluded) {
      return [buildUpdateEdit('expenses', matchingExpense.id, { documentId })];
    }
    if (!isIncluded || fields.amountCents === null) return [];
    const buildEdit = records.expenses.has(expenseId) ? buildUpdateEdit : buildCreateEdit;
    return [
      buildEdit('expenses', expenseId, {
        date: fields.docDate ?? today,
        amountCents: fields.amountCents,
        vendor: fields.vendor ?? '',
        category,
        documentId,
        unitId: records.items.get(fields.itemId ?? '')?.unitId ?? null,
        serviceEventId: serviceEvent?.id ?? null,
        contractorId,
      }),
    ];
  }

  return { matchingExpense, isIncluded, setIsIncluded, category, setCategory, buildEdits };
}
