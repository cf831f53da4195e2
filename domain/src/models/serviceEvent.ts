import { z } from 'zod';

import {
  amountCentsSchema,
  calendarDateSchema,
  idListSchema,
  idSchema,
  longTextSchema,
  odometerSchema,
  recordMetadataSchema,
} from './fields';

export const serviceEventFieldsSchema = z.strictObject({
  description: longTextSchema.min(1, 'Say what was done.'),
  date: calendarDateSchema,
  /** Null for work on the house or car itself. */
  itemId: idSchema.nullable(),
  contractorId: idSchema.nullable(),
  costCents: amountCentsSchema.nullable(),
  odometer: odometerSchema.nullable(),
  documentIds: idListSchema,
});

export const serviceEventUpdateSchema = serviceEventFieldsSchema.partial();
export const serviceEventCreateSchema = serviceEventUpdateSchema.required({
  description: true,
  date: true,
});
export const serviceEventSchema = recordMetadataSchema.extend(serviceEventFieldsSchema.shape);

export type ServiceEventFields = z.infer<typeof serviceEventFieldsSchema>;
export type ServiceEvent = z.infer<typeof serviceEventSchema>;

export const SERVICE_EVENT_DEFAULTS: Omit<ServiceEventFields, 'description' | 'date'> = {
  itemId: null,
  contractorId: null,
  costCents: null,
  odometer: null,
  documentIds: [],
};
