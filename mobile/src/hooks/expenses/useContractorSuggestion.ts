import { findVendorContractor } from '@gable/domain';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ExpenseFormController } from './useExpenseForm';
import { useRecords } from '../core/useOpenHome';

/**
 * Links the contractor whose name is typed as the vendor, unless the form opened with a contractor
 * or the user has picked one.
 */
export function useContractorSuggestion({
  control,
  getValues,
  setValue,
}: ExpenseFormController['form']): void {
  const contractors = useRecords('contractors');
  const vendor = useWatch({ control, name: 'vendor' });
  const suggestedId = findVendorContractor(contractors, vendor)?.id ?? null;
  const lastSuggestedIdRef = useRef(suggestedId);
  const [hasInitialContractor] = useState(() => getValues('contractorId') !== null);

  useEffect(() => {
    if (hasInitialContractor) return;
    const isUntouched = getValues('contractorId') === lastSuggestedIdRef.current;
    if (isUntouched) setValue('contractorId', suggestedId);
    lastSuggestedIdRef.current = suggestedId;
  }, [getValues, hasInitialContractor, setValue, suggestedId]);
}
