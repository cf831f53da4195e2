import { z } from 'zod';

import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  optionalLongTextSchema,
  recordMetadataSchema,
  shortTextSchema,
} from './fields';

export const EXPENSE_CATEGORIES = [
  'repair',
  'maintenance',
  'capital_improvement',
  'insurance',
  'tax',
  'utility',
  'vehicle',
  'other',
] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  repair: 'Repair',
  maintenance: 'Maintenance',
  capital_improvement: 'Capital improvement',
  insurance: 'Insurance',
  tax: 'Tax',
  utility: 'Utility',
  vehicle: 'Vehicle',
  other: 'Other',
};

export const expenseFieldsSchema = z.strictObject({
  date: calendarDateSchema,
  amountCents: amountCentsSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  vendor: shortTextSchema,
  note: optionalLongTextSchema,
  contractorId: idSchema.nullable(),
  documentId: idSchema.nullable(),
  unitId: idSchema.nullable(),
  serviceEventId: idSchema.nullable(),
});

export const expenseUpdateSchema = expenseFieldsSchema.partial();
export const expenseCreateSchema = expenseUpdateSchema.required({ date: true, amountCents: true });
export const expenseSchema = recordMetadataSchema.extend(expenseFieldsSchema.shape);

export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;
export type Expense = z.infer<typeof expenseSchema>;

export const EXPENSE_DEFAULTS: Omit<ExpenseFields, 'date' | 'amountCents'> = {
  category: 'other',
  vendor: '',
  note: null,
  contractorId: null,
  documentId: null,
  unitId: null,
  serviceEventId: null,
};
