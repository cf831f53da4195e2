import { previewTable, readCsvText } from '@gable/dev/testing/csvImport';
import { describe, expect, it } from 'vitest';

import {
  assignColumn,
  listDateQuestions,
  listMissingFields,
  matchColumns,
  setDateOrder,
  suggestImportKind,
} from './columnMapping';
import { IMPORT_FIELDS } from './importFields';

function buildTable(header) {
  return { headings: header.split(','), rows: [] };
}

function getExpenseField(key) {
  return IMPORT_FIELDS.expenses.find((field) => field.key === key);
}

describe('suggestImportKind', () => {
  it.each([
    ['Name,Purchase date,Price', 'items'],
    ['Item,Date,Price', 'items'],
    ['Date,Description,Amount', 'expenses'],
    ['Date,Fournisseur,Montant', 'expenses'],
    ['Date,Description,Cost,Notes,Odometer,Tags', 'serviceEvents'],
    ['Date,Travaux,Entrepreneur,Coût', 'serviceEvents'],
  ])('classifies the header %s as %s', (header, kind) => {
    expect(suggestImportKind(buildTable(header))).toBe(kind);
  });
});

describe('matchColumns', () => {
  it('ignores case, accents, punctuation and remarks', () => {
    const { fieldKeys } = matchColumns(
      buildTable("NOM,N° de série,date_d'achat,Prix ($),Couleur"),
      'items',
    );

    expect(fieldKeys).toEqual(['name', 'serial', 'date', 'amount', null]);
  });

  it('prefers Name to Description as the name', () => {
    expect(matchColumns(buildTable('Description,Name'), 'items').fieldKeys).toEqual([
      'notes',
      'name',
    ]);
  });

  it('does not match a cents column to the amount', () => {
    const mapping = matchColumns(buildTable('Date,Amount (cents)'), 'expenses');

    expect(listMissingFields(mapping)).toMatchObject([{ label: 'Amount' }]);
  });
});

describe('assignColumn', () => {
  const mapping = matchColumns(buildTable('Amount,Note,Extra'), 'expenses');

  it('moves a single-column field', () => {
    expect(assignColumn(mapping, 2, getExpenseField('amount')).fieldKeys).toEqual([
      null,
      'notes',
      'amount',
    ]);
  });

  it('adds a second column to the notes', () => {
    expect(assignColumn(mapping, 2, getExpenseField('notes')).fieldKeys).toEqual([
      'amount',
      'notes',
      'notes',
    ]);
  });

  it('unassigns a column', () => {
    expect(assignColumn(mapping, 1, null).fieldKeys).toEqual(['amount', null, null]);
  });
});

describe('date questions', () => {
  const table = readCsvText('Date,Amount\n05/05/2025,1\n03/02/2025,1');
  const mapping = matchColumns(table, 'expenses');

  it('asks about a column that reads both ways', () => {
    expect(listDateQuestions(table, mapping)).toEqual([
      {
        columnIndex: 0,
        heading: 'Date',
        exampleCell: '03/02/2025',
        readings: [
          { order: 'monthFirst', date: '2025-03-02' },
          { order: 'dayFirst', date: '2025-02-03' },
        ],
      },
    ]);
  });

  it('does not ask when one date determines the order', () => {
    expect(
      listDateQuestions(readCsvText('Date,Amount\n03/02/2025,1\n27/11/2025,1'), mapping),
    ).toEqual([]);
  });

  it('asks when the dates of a column disagree', () => {
    const mixedTable = readCsvText('Date,Amount\n03/02/2025,1\n27/11/2025,1\n11/27/2025,1');

    expect(listDateQuestions(mixedTable, mapping)).toHaveLength(1);
  });

  it('reads the column in the order of the answer', () => {
    const preview = previewTable(table, undefined, setDateOrder(mapping, 0, 'dayFirst'));

    expect(preview.newRows[1].date).toBe('2025-02-03');
  });

  it('rejects an ambiguous date while the question is unanswered', () => {
    expect(previewTable(table).rejectedRows).toMatchObject([{ lineNumber: 3 }]);
  });
});
