import {
  buildCreateEdit,
  buildUpdateEdit,
  type DocumentFields,
  type DocumentType,
  type Edit,
  type ExpenseCategory,
  findServiceExpense,
  getVendorKey,
  indexLatestExpenseByVendor,
  isPaymentType,
} from '@gable/domain';
import { useMemo, useState } from 'react';

import type { DocumentOwner } from '../../utils/documentOwners';
import { useServices } from '../core/contexts';
import { useHome, useHomeState, useRecord, useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

interface DocumentExpenseOptions {
  owner: DocumentOwner | undefined;
  type: DocumentType;
  vendor: string | null;
  hasAmount: boolean;
}

type ExpenseSource = Pick<DocumentFields, 'amountCents' | 'docDate' | 'vendor' | 'itemId'>;

export interface DocumentExpense {
  isIncluded: boolean;
  setIsIncluded: (isIncluded: boolean) => void;
  category: ExpenseCategory;
  setCategory: (category: ExpenseCategory) => void;
  buildEdits: (documentId: string, fields: ExpenseSource) => Edit[];
}

function getDefaultCategory(type: DocumentType, isCar: boolean): ExpenseCategory {
  if (type === 'insurance') return 'insurance';
  return isCar ? 'vehicle' : 'maintenance';
}

/** The expense that a new document adds. Null without an amount, or when its owner already has one. */
export function useDocumentExpense({
  owner,
  type,
  vendor,
  hasAmount,
}: DocumentExpenseOptions): DocumentExpense | null {
  const [expenseId] = useState(useServices().createId);
  const [chosenInclusion, setIsIncluded] = useState<boolean | null>(null);
  const [chosenCategory, setCategory] = useState<ExpenseCategory | null>(null);
  const isCar = useHome().kind === 'car';
  const today = useToday();
  const records = useHomeState((state) => state.records);
  const expenses = useRecords('expenses');
  const latestExpenseByVendor = useMemo(() => indexLatestExpenseByVendor(expenses), [expenses]);
  const serviceEvent = useRecord(
    'serviceEvents',
    owner?.table === 'serviceEvents' ? owner.id : null,
  );

  const serviceExpense = serviceEvent && findServiceExpense(expenses, serviceEvent);
  // This form's own expense exists already after a save that failed while copying its files.
  const isServicePaid = serviceExpense && serviceExpense.id !== expenseId;
  if (!hasAmount || owner?.table === 'expenses' || isServicePaid) return null;

  const isIncluded = chosenInclusion ?? isPaymentType(type);
  const vendorCategory = vendor
    ? latestExpenseByVendor.get(getVendorKey(vendor))?.category
    : undefined;
  const category = chosenCategory ?? vendorCategory ?? getDefaultCategory(type, isCar);

  function buildEdits(documentId: string, fields: ExpenseSource): Edit[] {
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
        contractorId: serviceEvent?.contractorId ?? null,
      }),
    ];
  }

  return { isIncluded, setIsIncluded, category, setCategory, buildEdits };
}
