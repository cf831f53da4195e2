import { z } from 'zod';

import { MAX_SPEC_COUNT, MAX_URL_LENGTH } from '../limits';
import {
  amountCentsSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  recordMetadataSchema,
  shortTextSchema,
} from './fields';

export const ITEM_CATEGORIES = [
  'appliance',
  'system',
  'part',
  'furniture',
  'electronics',
  'vehicle_part',
  'other',
] as const;

export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const ITEM_CATEGORY_LABELS: Record<ItemCategory, string> = {
  appliance: 'Appliance',
  system: 'System',
  part: 'Part',
  furniture: 'Furniture',
  electronics: 'Electronics',
  vehicle_part: 'Vehicle part',
  other: 'Other',
};

const specsSchema = z
  .record(shortTextSchema.min(1), shortTextSchema)
  .refine(
    (specs) => Object.keys(specs).length <= MAX_SPEC_COUNT,
    `An item can have up to ${MAX_SPEC_COUNT} specs.`,
  );

const reorderUrlSchema = createTextSchema(MAX_URL_LENGTH).refine(
  (url) => url === '' || /^https?:\/\/[^\s/]\S*$/i.test(url),
  'Enter a link that starts with https:// or http://.',
);

export const itemFieldsSchema = z.strictObject({
  name: nameSchema,
  category: z.enum(ITEM_CATEGORIES),
  unitId: idSchema.nullable(),
  parentItemId: idSchema.nullable(),
  location: optionalShortTextSchema,
  brand: optionalShortTextSchema,
  model: optionalShortTextSchema,
  serial: optionalShortTextSchema,
  specs: specsSchema,
  reorderUrl: createOptionalTextSchema(reorderUrlSchema),
  warrantyEnd: calendarDateSchema.nullable(),
  purchaseDate: calendarDateSchema.nullable(),
  purchasePriceCents: amountCentsSchema.nullable(),
  notes: optionalLongTextSchema,
});

export const itemUpdateSchema = itemFieldsSchema.partial();
export const itemCreateSchema = itemUpdateSchema.required({ name: true });
export const itemSchema = recordMetadataSchema.extend(itemFieldsSchema.shape);

export type ItemFields = z.infer<typeof itemFieldsSchema>;
export type Item = z.infer<typeof itemSchema>;

export const ITEM_DEFAULTS: Omit<ItemFields, 'name'> = {
  category: 'other',
  unitId: null,
  parentItemId: null,
  location: null,
  brand: null,
  model: null,
  serial: null,
  specs: {},
  reorderUrl: null,
  warrantyEnd: null,
  purchaseDate: null,
  purchasePriceCents: null,
  notes: null,
};
