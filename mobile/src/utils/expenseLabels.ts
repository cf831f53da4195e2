import { EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '@gable/domain';

import { buildOptions } from './options';

export const EXPENSE_CATEGORY_OPTIONS = buildOptions(EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS);

/** For rows and legends, where the label shares its line. */
export const SHORT_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  ...EXPENSE_CATEGORY_LABELS,
  capital_improvement: 'Improvement',
};
