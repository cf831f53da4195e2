import { z } from 'zod';

import { nameSchema, recordMetadataSchema } from './fields';

export const unitFieldsSchema = z.strictObject({ label: nameSchema });

export const unitUpdateSchema = unitFieldsSchema.partial();
export const unitCreateSchema = unitUpdateSchema.required({ label: true });
export const unitSchema = recordMetadataSchema.extend(unitFieldsSchema.shape);

export type UnitFields = z.infer<typeof unitFieldsSchema>;
export type Unit = z.infer<typeof unitSchema>;
