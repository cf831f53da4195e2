import { formatPlainAmount, parseAmountCents } from '@gable/domain';
import { z } from 'zod';

/** Makes `setValue` count as the user's own edit. */
export const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Reads the text of an amount field as cents, or as null when empty, then applies `centsSchema`. */
export function createAmountInputSchema<Cents extends number | null>(
  centsSchema: z.ZodType<Cents>,
): z.ZodType<Cents, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parseAmountCents(text) !== null,
      'Enter an amount, like 84.50.',
    )
    .transform((text): unknown => parseAmountCents(text))
    .pipe(centsSchema);
}

/** Reads "61,240" as 61240, or empty text as null, then applies `integerSchema`. */
export function createIntegerInputSchema<Integer extends number | null>(
  integerSchema: z.ZodType<Integer>,
): z.ZodType<Integer, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d*|\d{1,3}([,\s]\d{3})+)$/, 'Enter a whole number.')
    .transform((text): unknown => (text === '' ? null : Number(text.replace(/\D/g, ''))))
    .pipe(integerSchema);
}

export function formatAmountInput(cents: number | null | undefined): string {
  return typeof cents === 'number' ? formatPlainAmount(cents) : '';
}

export function formatIntegerInput(value: number | null | undefined): string {
  return value?.toString() ?? '';
}

/** Ignores the key order of an object, such as an item's specs. */
function serializeField(value: unknown): string {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return JSON.stringify(isObject ? Object.entries(value).sort() : value);
}

/** An update holds only what the user changed, so it does not undo other members' edits. */
export function pickChangedFields<Fields extends object>(
  original: object,
  fields: Fields,
): Partial<Fields> {
  const originalValues = new Map<string, unknown>(Object.entries(original));
  const changedFields: Partial<Fields> = {};
  for (const key in fields) {
    if (serializeField(fields[key]) !== serializeField(originalValues.get(key))) {
      changedFields[key] = fields[key];
    }
  }
  return changedFields;
}
