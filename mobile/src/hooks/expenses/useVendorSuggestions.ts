import { getVendorKey, indexLatestExpenseByVendor } from '@gable/domain';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ExpenseFormController } from './useExpenseForm';
import { useRecords } from '../core/useOpenHome';

const MAX_SUGGESTION_COUNT = 6;

interface VendorSuggestions {
  /** The known vendors that complete the typed text, most recently paid first. */
  vendors: string[];
  stopSuggestingCategory: () => void;
}

/** Until the user chooses a category, it also sets the one that the typed vendor had last. */
export function useVendorSuggestions(
  { control, getValues, setValue }: ExpenseFormController['form'],
  hasInitialCategory: boolean,
): VendorSuggestions {
  const expenses = useRecords('expenses');
  const expenseByVendorKey = useMemo(() => indexLatestExpenseByVendor(expenses), [expenses]);
  const typedVendorKey = getVendorKey(useWatch({ control, name: 'vendor' }));
  const [defaultCategory] = useState(() => getValues('category'));
  const [isCategoryChosen, setIsCategoryChosen] = useState(hasInitialCategory);
  const suggestedCategory = expenseByVendorKey.get(typedVendorKey)?.category ?? defaultCategory;

  useEffect(() => {
    if (!isCategoryChosen) setValue('category', suggestedCategory);
  }, [isCategoryChosen, setValue, suggestedCategory]);

  const vendors = [...expenseByVendorKey]
    .filter(([vendorKey]) => vendorKey !== typedVendorKey && vendorKey.includes(typedVendorKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, expense]) => expense.vendor);
  return { vendors, stopSuggestingCategory: () => setIsCategoryChosen(true) };
}
