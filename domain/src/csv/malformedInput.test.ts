import { importCsv, previewCsv, readCsvText } from '@gable/dev/testing/csvImport';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CsvFileError } from './csvTable';
import { listDateReadings } from './dateCells';
import { isCalendarDate } from '../values/calendarDate';

const PARAMETERS = { seed: 20250302, numRuns: 300 };

const fragmentArbitrary = fc.oneof(
  fc.constantFrom('\0', '\ud800', '\udfff', '\ufeff', '"', '""', ',', ';', '\t', '\n', '\r', ' '),
  fc.constantFrom('Name', 'Date', '2025', '03', '2', '/', '-', 'May', '1e999', '9'.repeat(400)),
  fc.constantFrom('a', ' ', '"', ',', '(', "'").map((character) => character.repeat(20_000)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const textArbitrary = fc
  .array(fragmentArbitrary, { maxLength: 12 })
  .map((fragments) => fragments.join(''));

function countRowsOrGetError(text) {
  try {
    return readCsvText(text).rows.length;
  } catch (error) {
    return error;
  }
}

describe('malformed input', () => {
  it('gives the table reader rows or a CsvFileError', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(countRowsOrGetError(text)).toSatisfy(
        (result) => result instanceof CsvFileError || result > 0,
      );
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives the date parser real dates or none', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(listDateReadings(text).filter(({ date }) => !isCalendarDate(date))).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('item files with arbitrary names, ids and parents', () => {
  const nameArbitrary = fc.constantFrom('', '', 'A', 'a', 'B', 'C', 'D');
  const idArbitrary = fc.constantFrom('', '', '', '1', '2', '33333333-3333-4333-8333-333333333333');
  const rowArbitrary = fc.tuple(
    nameArbitrary,
    nameArbitrary,
    fc.constantFrom('', 'LG'),
    idArbitrary,
    idArbitrary,
  );
  const fileArbitrary = fc
    .array(rowArbitrary, { maxLength: 6 })
    .map((rows) => ['Name,Part of,Brand,ID,Part of ID', 'Sofa', ...rows].join('\n'));

  it('yield only edits that applyMutation accepts', () => {
    const property = fc.property(fileArbitrary, fileArbitrary, (firstFile, secondFile) => {
      expect(() => importCsv(secondFile, importCsv(firstFile))).not.toThrow();
    });

    fc.assert(property, PARAMETERS);
  });

  it('add nothing when imported again', () => {
    const property = fc.property(fileArbitrary, fileArbitrary, (earlierFile, file) => {
      expect(previewCsv(file, importCsv(file, importCsv(earlierFile))).edits).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });
});
