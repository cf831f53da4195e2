import { summarizeYearToDate, type YearToDateSummary } from '@gable/domain';
import { useMemo } from 'react';

import { useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

export function useYearToDate(): YearToDateSummary {
  const expenses = useRecords('expenses');
  const today = useToday();
  return useMemo(() => summarizeYearToDate(expenses, today), [expenses, today]);
}
