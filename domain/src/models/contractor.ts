import { z } from 'zod';

import {
  nameSchema,
  optionalEmailSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  recordMetadataSchema,
  shortTextSchema,
} from './fields';

export const contractorFieldsSchema = z.strictObject({
  name: nameSchema,
  trade: shortTextSchema,
  phone: optionalShortTextSchema,
  email: optionalEmailSchema,
  notes: optionalLongTextSchema,
});

export const contractorUpdateSchema = contractorFieldsSchema.partial();
export const contractorCreateSchema = contractorUpdateSchema.required({ name: true });
export const contractorSchema = recordMetadataSchema.extend(contractorFieldsSchema.shape);

export type ContractorFields = z.infer<typeof contractorFieldsSchema>;
export type Contractor = z.infer<typeof contractorSchema>;

export const CONTRACTOR_DEFAULTS: Omit<ContractorFields, 'name'> = {
  trade: '',
  phone: null,
  email: null,
  notes: null,
};
