import { readCsvText } from '@gable/dev/testing/csvImport';
import { describe, expect, it } from 'vitest';

import { MAX_CSV_BYTES, MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT } from '../limits';
import { readCsvTable } from './csvTable';

function matchUserMessage(text) {
  return expect.objectContaining({ userMessage: expect.stringContaining(text) });
}

describe('readCsvTable', () => {
  it.each([
    ['commas', 'Name,Price\nSofa,"12,50"'],
    ['semicolons', 'Name;Price\nSofa;12,50'],
    ['tabs', 'Name\tPrice\nSofa\t12,50'],
    ['a byte order mark', '\ufeffName;Price\nSofa;12,50'],
    ['mixed line endings', 'Name;Price\r\n\nSofa;12,50\r'],
    ['a separator hint', 'sep=;\nName;Price\nSofa;12,50'],
    ['a title with commas', 'Items, Maple Street, 2025\n\nName;Price\nSofa;12,50'],
    ['empty rows', '\n;\nName;Price\n ; \nSofa;12,50\n\n'],
    ['padded cells', ' Name ; Price\nSofa\u00a0; 12,50 '],
    ['a space before quotes', '"Name"; "Price"\n"Sofa"; "12,50"'],
    ['a ruled line', 'Name;Price\n----;-----\nSofa;12,50'],
    ['a repeated header', 'Name;Price\nSofa;12,50\nName;Price'],
  ])('reads a file with %s', (_variant, text) => {
    expect(readCsvText(text)).toMatchObject({
      headings: ['Name', 'Price'],
      rows: [{ cells: ['Sofa', '12,50'] }],
    });
  });

  it('finds unknown headings below a title', () => {
    const table = readCsvText('Inventar\nGerät;Preis;Raum\nOfen;12,50;Küche\nSofa;3,00;Flur');

    expect(table.headings).toEqual(['Gerät', 'Preis', 'Raum']);
  });

  it('keeps the first row of a file with no header', () => {
    expect(readCsvText('2025-03-02,Tires,Ace\n2025-03-03,Repair,Garage')).toMatchObject({
      headings: ['Column 1', 'Column 2', 'Column 3'],
      rows: [{ lineNumber: 1 }, { lineNumber: 2 }],
    });
  });

  it('counts titles, empty lines and multi-line cells in line numbers', () => {
    const table = readCsvText('Title\r\nName,Notes\r\nSofa,"one\ntwo"\r\n\r\nLamp,');

    expect(table.rows.map((row) => row.lineNumber)).toEqual([3, 6]);
  });

  it.each([
    ['Windows-1252', Buffer.from('Name\nCôté', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffName\nSofa', 'utf16le')],
    ['UTF-16 with no byte order mark', Buffer.from('Name\nSofa', 'utf16le')],
  ])('says how to save a file that is in %s', (_encoding, bytes) => {
    expect(() => readCsvTable(bytes)).toThrow(matchUserMessage('CSV UTF-8'));
  });

  it('names the line of an unclosed quote', () => {
    expect(() => readCsvText('Name,Notes\nSofa,\nLamp,"tall\nRug,')).toThrow(
      matchUserMessage('Line 3'),
    );
  });

  it.each(['', 'Name,Price\n'])('rejects %j, which has no rows', (text) => {
    expect(() => readCsvText(text)).toThrow(matchUserMessage('no rows'));
  });
});

describe.each([
  ['5 MB', MAX_CSV_BYTES, (byteCount) => 'Name\n'.padEnd(byteCount, 'a')],
  ['20,000 rows', MAX_CSV_ROW_COUNT, (rowCount) => `Name${'\nSofa'.repeat(rowCount)}`],
  [
    '1,024 columns',
    MAX_CSV_COLUMN_COUNT,
    (columnCount) => `Name${',Notes'.repeat(columnCount - 1)}\nSofa`,
  ],
])('the limit of %s', (limitText, limit, buildText) => {
  it('accepts a file at the limit', () => {
    expect(readCsvText(buildText(limit)).headings[0]).toBe('Name');
  });

  it('rejects a file past the limit', () => {
    expect(() => readCsvText(buildText(limit + 1))).toThrow(matchUserMessage(limitText));
  });
});
