import { z } from 'zod';

import {
  MAX_AMOUNT_CENTS,
  MAX_EMAIL_LENGTH,
  MAX_LINKED_RECORD_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_ODOMETER,
} from '../limits';
import { isCalendarDate } from '../values/calendarDate';
import { formatRoundedAmount } from '../values/money';
import { formatInteger } from '../values/text';

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Fill in this field.')
    .trim()
    .max(maxLength, `Use up to ${formatInteger(maxLength)} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'Remove the character that can’t be saved.',
    );
}

/** Stores an empty text as null, so that "no value" has one representation. */
export function createOptionalTextSchema(schema: z.ZodString): z.ZodNullable<z.ZodString> {
  return schema.nullable().overwrite((text) => (text === '' ? null : text));
}

export function createCentsSchema(maxCents: number): z.ZodNumber {
  const maxMessage = `Enter ${formatRoundedAmount(maxCents, 'USD')} or less.`;
  return z
    .number('Enter an amount.')
    .min(0, 'Enter 0 or more.')
    .max(maxCents, maxMessage)
    .int('Enter a whole number of cents.');
}

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const idSchema = z.uuid().toLowerCase();
export const idListSchema = z
  .array(idSchema)
  .max(MAX_LINKED_RECORD_COUNT, `Link up to ${MAX_LINKED_RECORD_COUNT}.`)
  .overwrite((ids) => [...new Set(ids)]);

export const timestampSchema = z.iso.datetime();
export const calendarDateSchema = z
  .string('Choose a date.')
  .refine(isCalendarDate, 'Enter a real date, like 2025-03-02.')
  .meta({ format: 'date' });

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_NOTES_LENGTH);
export const optionalShortTextSchema = createOptionalTextSchema(shortTextSchema);
export const optionalLongTextSchema = createOptionalTextSchema(longTextSchema);
export const nameSchema = shortTextSchema.min(1, 'Enter a name.');
export const titleSchema = shortTextSchema.min(1, 'Enter a title.');

export const amountCentsSchema = createCentsSchema(MAX_AMOUNT_CENTS);
export const odometerSchema = createIntegerSchema(0, MAX_ODOMETER);

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const emailOrEmptySchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .refine((text) => text === '' || z.regexes.email.test(text), EMAIL_MESSAGE);
export const emailSchema = emailOrEmptySchema.min(1, EMAIL_MESSAGE);
export const optionalEmailSchema = createOptionalTextSchema(emailOrEmptySchema);

/** The fields that the server maintains on every record of a home. */
export const recordMetadataSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  revision: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
