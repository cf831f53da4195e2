import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractReceiptFields } from './extractReceiptFields';
import { parseTaskQrCode } from '../labels/taskQrCode';
import { documentFieldsSchema } from '../models/document';
import { itemFieldsSchema } from '../models/item';
import { taskUpdateSchema } from '../models/task';
import { extractNameplateFields } from '../nameplates/extractNameplateFields';
import { buildOcrText } from '../ocr/ocrRows';
import { isCalendarDate } from '../values/calendarDate';
import { parseAmountCents } from '../values/money';

const RUN_OPTIONS = { seed: 20250302, numRuns: 300 };

const FRAGMENTS = [
  ...['\0', '\ud800', '\udfff', '😀', '\n', ' ', '$', ',', '.', '/', '-', '9'.repeat(30), '1e309'],
  ...['TOTAL ', 'SUBTOTAL ', 'TAX ', 'Tip ', 'VISA ', 'CASH ', 'CHANGE ', '84.50', '999,999.99'],
  ...['03/02/2025', '2025-02-30', '2024-02-29', '0000-01-01', '31 May ', 'Welcome to ', 'Larch'],
  ...['Model ', 'S/N ', 'GX50', 'https://', '{"title":"', '"}'],
];

/** Long enough that quadratic backtracking would exceed the test timeout. */
const LONG_TEXTS = [
  ...['9', ' ', 'a', '1,', '1 ', '1/', 'a.', '$', 'total ', 'model '].map(
    (unit) => `${unit.repeat(500_000)}!`,
  ),
  'TOTAL 1.00 03/02/25 S/N 1234\n'.repeat(5_000),
  '['.repeat(100_000) + ']'.repeat(100_000),
  `${'{"title":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...FRAGMENTS),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 80, size: 'medium' }),
);
const coordinateArbitrary = fc.oneof(fc.nat(100), fc.double());
const frameArbitrary = fc.record({
  left: coordinateArbitrary,
  top: coordinateArbitrary,
  width: coordinateArbitrary,
  height: coordinateArbitrary,
});
const linesArbitrary = fc.array(
  fc.record({ text: textArbitrary, frame: frameArbitrary }, { requiredKeys: ['text'] }),
);
const taskJsonArbitrary = fc
  .dictionary(
    fc.constantFrom('title', 'due', 'recurrence', 'interval'),
    fc.oneof(textArbitrary, fc.jsonValue(), fc.integer(), fc.constant('monthly')),
  )
  .map((value) => JSON.stringify(value));

function assertForLines(predicate) {
  const examples = LONG_TEXTS.map((text) => [[{ text }]]);
  fc.assert(fc.property(linesArbitrary, predicate), { ...RUN_OPTIONS, examples });
}

function assertForTexts(predicate) {
  const examples = LONG_TEXTS.map((text) => [text]);
  fc.assert(fc.property(fc.oneof(textArbitrary, taskJsonArbitrary), predicate), {
    ...RUN_OPTIONS,
    examples,
  });
}

function expectValidValues(schema, values) {
  expect(values.map((value) => schema.parse(value))).toEqual(values);
}

describe('on malformed input', () => {
  it('extractReceiptFields suggests only valid document fields', () => {
    assertForLines((lines) => {
      const { date, amountCents, vendor, candidates } = extractReceiptFields(lines, {
        countryCode: 'CA',
      });

      expectValidValues(documentFieldsSchema.shape.docDate, [date, ...candidates.dates]);
      expectValidValues(documentFieldsSchema.shape.amountCents, [
        amountCents,
        ...candidates.amountsCents,
      ]);
      expectValidValues(documentFieldsSchema.shape.vendor, [vendor, ...candidates.vendors]);
    });
  });

  it('buildOcrText returns a valid ocrText', () => {
    assertForLines((lines) => {
      expectValidValues(documentFieldsSchema.shape.ocrText, [buildOcrText(lines)]);
    });
  });

  it('extractNameplateFields suggests only valid item fields', () => {
    assertForLines((lines) => {
      const { model, serial, candidates } = extractNameplateFields(lines);

      expectValidValues(itemFieldsSchema.shape.model, [model, ...candidates.models]);
      expectValidValues(itemFieldsSchema.shape.serial, [serial, ...candidates.serials]);
    });
  });

  it('parseTaskQrCode fills only valid task fields', () => {
    assertForTexts((text) => {
      expectValidValues(taskUpdateSchema, [parseTaskQrCode(text)]);
    });
  });

  it('parseAmountCents returns null or a non-negative integer', () => {
    assertForTexts((text) => {
      expect(parseAmountCents(text)).toSatisfy(
        (cents) => cents === null || (Number.isInteger(cents) && cents >= 0),
      );
    });
  });

  it('isCalendarDate accepts only dates that exist', () => {
    assertForTexts((text) => {
      expect(!isCalendarDate(text) || new Date(text).toISOString().startsWith(text)).toBe(true);
    });
  });
});
