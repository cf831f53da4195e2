import { z } from 'zod';

import { MAX_ODOMETER, MAX_RECURRENCE_INTERVAL } from '../limits';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  odometerSchema,
  optionalLongTextSchema,
  recordMetadataSchema,
  timestampSchema,
  titleSchema,
} from './fields';

export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly', 'quarterly', 'yearly'] as const;
export const RECURRENCE_BASES = ['due', 'completion'] as const;
export const TASK_STATUSES = ['open', 'done'] as const;

export type Recurrence = (typeof RECURRENCES)[number];

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  none: 'Never',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

export const taskFieldsSchema = z.strictObject({
  title: titleSchema,
  notes: optionalLongTextSchema,
  due: calendarDateSchema.nullable(),
  recurrence: z.enum(RECURRENCES),
  interval: createIntegerSchema(1, MAX_RECURRENCE_INTERVAL),
  recurrenceBasis: z.enum(RECURRENCE_BASES),
  dueOdometer: odometerSchema.nullable(),
  odometerInterval: createIntegerSchema(1, MAX_ODOMETER).nullable(),
  assigneeId: idSchema.nullable(),
  itemId: idSchema.nullable(),
  contractorId: idSchema.nullable(),
});

export const taskUpdateSchema = taskFieldsSchema.partial();
export const taskCreateSchema = taskUpdateSchema.required({ title: true });
export const taskSchema = recordMetadataSchema.extend({
  ...taskFieldsSchema.shape,
  /** The day of month that the user chose, to which a series returns after a short month. */
  anchorDay: z.int().nullable(),
  status: z.enum(TASK_STATUSES),
  completedAt: timestampSchema.nullable(),
  /** The phone's date at completion. `completedAt` is later when the phone was offline. */
  completedOn: calendarDateSchema.nullable(),
  /** The reading that was entered at completion. */
  completedOdometer: odometerSchema.nullable(),
});

export const taskCompletionSchema = z.strictObject({
  completedOn: calendarDateSchema,
  odometer: odometerSchema.optional(),
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type Task = z.infer<typeof taskSchema>;

export const TASK_DEFAULTS: Omit<TaskFields, 'title'> = {
  notes: null,
  due: null,
  recurrence: 'none',
  interval: 1,
  recurrenceBasis: 'due',
  dueOdometer: null,
  odometerInterval: null,
  assigneeId: null,
  itemId: null,
  contractorId: null,
};

type StatusFields = Pick<Task, 'status' | 'completedAt' | 'completedOn' | 'completedOdometer'>;

export const OPEN_TASK_FIELDS: StatusFields = {
  status: 'open',
  completedAt: null,
  completedOn: null,
  completedOdometer: null,
};
