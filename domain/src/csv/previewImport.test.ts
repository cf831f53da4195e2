import { readFileSync } from 'node:fs';

import {
  buildCar,
  buildContractor,
  buildHome,
  buildHomeState,
  buildItem,
} from '@gable/dev/testing/builders';
import { importCsv, previewCsv, readCsvText } from '@gable/dev/testing/csvImport';
import { describe, expect, it } from 'vitest';

import { matchColumns } from './columnMapping';
import { previewImport } from './previewImport';

function readSample(name) {
  return readFileSync(new URL(`../../../dev/samples/csv/${name}.csv`, import.meta.url), 'utf8');
}

function importRecords(table, text, state) {
  return [...importCsv(text, state).records[table].values()];
}

function listReasons(text, state) {
  return previewCsv(text, state).rejectedRows.map(({ reason }) => reason);
}

describe('sample files', () => {
  it('imports Homebox items, a parent before its part', () => {
    const items = importRecords('items', readSample('homebox-items'));

    expect(items).toMatchObject([
      {
        name: 'Furnace',
        serial: '000731',
        purchasePriceCents: 425050,
        notes: 'Gas, two-stage\nShutoff is behind the unit',
      },
      {
        parentItemId: items[0].id,
        specs: { 'Filter size': '16x25x1' },
        notes: '-Change every season',
      },
      { name: 'Échelle', purchasePriceCents: null },
    ]);
  });

  it('names the Homebox columns that are left out', () => {
    expect(previewCsv(readSample('homebox-items')).ignoredHeadings).toEqual([
      'HB.tags',
      'HB.quantity',
      'HB.url',
    ]);
  });

  it('imports a LubeLogger service history', () => {
    expect(importRecords('serviceEvents', readSample('lubelogger-service'))).toMatchObject([
      { date: '2025-03-02', description: 'Oil change\n0W-20 synthetic', odometer: 61240 },
      { date: '2024-11-27', costCents: 123456 },
      { date: '2024-06-05', costCents: 0 },
    ]);
  });

  it('imports a French spreadsheet', () => {
    expect(importRecords('expenses', readSample('french-expenses'))[0]).toMatchObject({
      date: '2025-03-02',
      vendor: 'Gagnon, Côté et "Fils"',
      category: 'repair',
      amountCents: 141875,
    });
  });

  it('moves an unknown category to the note', () => {
    expect(importRecords('expenses', readSample('spreadsheet-expenses'))[3]).toMatchObject({
      category: 'other',
      note: 'Hose, 5/8" wide\nCategory: Garden',
    });
  });

  it('links a part to its parent by name', () => {
    const [refrigerator, filter] = importRecords('items', readSample('spreadsheet-items'));

    expect(filter.parentItemId).toBe(refrigerator.id);
  });
});

describe('cells', () => {
  it('rounds a computed amount to cents', () => {
    expect(previewCsv('Date,Amount\n2025-03-02,84.49999999').newRows[0].amountCents).toBe(8450);
  });

  it('reads an amount in scientific notation', () => {
    expect(previewCsv('Date,Amount\n2025-03-02,3.995E+01').newRows[0].amountCents).toBe(3995);
  });

  it('reads a point in an odometer as a thousands separator', () => {
    const text = 'Date,Work done,Odometer\n2025-03-02,Oil change,61.240';

    expect(importRecords('serviceEvents', text)[0].odometer).toBe(61240);
  });

  it('joins notes the same way in any column order', () => {
    expect(previewCsv('Name,Notes,Description\nSofa,b,a').edits).toEqual(
      previewCsv('Name,Description,Notes\nSofa,a,b').edits,
    );
  });

  it.each([
    ['US', 'US$5'],
    ['CA', '5 $ CA'],
  ])('in a %s home, reads %s', (country, cell) => {
    const state = buildHomeState({}, buildHome({ country }));

    expect(previewCsv(`Name,Price\nSofa,${cell}`, state).newRows[0].amountCents).toBe(500);
  });

  it('reads N/A as no price', () => {
    expect(previewCsv('Name,Brand,Price\nSofa,,N/A').newRows[0].amountCents).toBeNull();
  });

  it('converts kilometres for a car that counts miles', () => {
    const text = 'Date,Work done,Odometer (km)\n2025-03-02,Oil change,100 000';

    expect(importRecords('serviceEvents', text, buildHomeState({}, buildCar()))[0].odometer).toBe(
      62137,
    );
  });
});

describe('bad rows', () => {
  it.each([
    ['2025-02-30,5', 'Date is “2025-02-30”. Enter a real date, like 2025-03-02.'],
    [',5', 'Date is empty.'],
    ['2025-03-02,', 'Amount is empty.'],
    ['2025-03-02,abc', 'Amount is “abc”. Enter an amount, like 84.50.'],
    ['2025-03-02,1.234', 'Enter an amount, like 84.50.'],
    ['2025-03-02,($5.00)', 'Amounts can’t be negative.'],
    ['2025-03-02,1000000.01', 'Enter $1,000,000 or less.'],
    ['2025-03-02,5,CAD', 'This home uses USD.'],
    ['2025-03-02,5 €', 'This home uses USD.'],
    ['2025-03-02,£5', 'This home uses USD.'],
    ['2025-03-02,CA$5', 'This home uses USD.'],
    [`2025-03-02,5,,${'a'.repeat(201)}`, 'Use up to 200 characters.'],
    ['2025-03-02,5,USD,Gagnon, Côté', 'more cells than there are columns'],
    ['Total,5', 'This row is a total'],
  ])('rejects bad row %# with its line and reason', (line, reason) => {
    expect(previewCsv(`Date,Amount,Currency,Vendor\n2025-03-01,1\n${line}`)).toMatchObject({
      newRows: [{ lineNumber: 2 }],
      rejectedRows: [{ lineNumber: 3, reason: expect.stringContaining(reason) }],
    });
  });

  it('accepts a dated row whose vendor is Total', () => {
    expect(listReasons('Vendor,Date,Amount\nTotal,2025-03-02,60')).toEqual([]);
  });

  it('rejects a serial number that a spreadsheet rounded', () => {
    expect(listReasons('Name,Serial\nDryer,1.23457E+14')[0]).toContain(
      'A spreadsheet shortened it',
    );
  });

  it('rejects both items of a cycle', () => {
    expect(listReasons('Name,Part of\nA,B\nB,A')).toEqual(
      Array(2).fill(expect.stringContaining('a part of itself')),
    );
  });

  it('rejects the eleventh level of parts only', () => {
    const partLines = Array.from({ length: 10 }, (_, index) => `L${index + 2},L${index + 1}`);

    expect(previewCsv(['Name,Part of', 'L1,', ...partLines].join('\n')).rejectedRows).toMatchObject(
      [{ title: 'L11' }],
    );
  });

  it('rejects the part of a rejected item', () => {
    expect(listReasons('Name,Part of,Price\nFilter,Furnace,\nFurnace,,abc')[0]).toContain('line 3');
  });

  it('rejects a parent id that matches nothing', () => {
    expect(listReasons('Name,Parent ID\nFilter,17')).toEqual(['No item has the ID “17”.']);
  });

  it('rejects a name that two items have', () => {
    const state = buildHomeState({ items: [buildItem(), buildItem()] });

    expect(listReasons('Date,Work done,Item\n2025-03-02,Tune-up,Furnace', state)[0]).toContain(
      'more than one item',
    );
  });
});

describe('linked records', () => {
  it('matches a contractor by name, ignoring case and accents', () => {
    const contractor = buildContractor({ name: 'Côté Roofing' });
    const state = buildHomeState({ contractors: [contractor] });

    const [expense] = importRecords(
      'expenses',
      'Date,Amount,Contractor\n2025-03-02,5,COTE roofing',
      state,
    );

    expect(expense.contractorId).toBe(contractor.id);
  });

  it('creates each missing record once', () => {
    const text =
      'Date,Work done,Item,Contractor\n2025-03-02,Tune-up,Furnace,Dane\n2025-04-02,Igniter,furnace,DANE';

    expect(previewCsv(text).newLinkedNames).toEqual({
      units: [],
      contractors: ['Dane'],
      items: ['Furnace'],
    });
  });

  it('creates nothing for a rejected row', () => {
    expect(previewCsv('Date,Amount,Contractor\n2025-03-02,abc,Dane').edits).toEqual([]);
  });
});

describe('progress', () => {
  it('increases to 1 in steps', () => {
    const table = readCsvText(`Date,Amount${'\n2025-03-02,5'.repeat(400)}`);

    const progressValues = [
      ...previewImport(table, matchColumns(table, 'expenses'), buildHomeState()),
    ];

    expect(progressValues).toEqual([0.1, 0.2, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
  });
});

it('creates no rental unit from a unit of measure', () => {
  expect(previewCsv('Name,Qty,Unit\nChair,4,ea').ignoredHeadings).toEqual(['Qty', 'Unit']);
});

it.each(['What for', 'Purpose'])("imports an expense's %s column as its note", (heading) => {
  const { edits } = previewCsv(`Date,${heading},Store,Cost\n2025-01-15,Paint,Rona,84.50`);

  expect(edits).toMatchObject([{ table: 'expenses', fields: { note: 'Paint' } }]);
});

it("reads LubeLogger's odometer of 0 as unset", () => {
  const { edits } = previewCsv(
    'Date,Description,Cost,Notes,Odometer,Tags\n2025-03-02,Wipers,$9.00,,0,',
  );

  expect(edits[0]).not.toHaveProperty('fields.odometer');
});

it('keeps an odometer of 0 that has a unit', () => {
  const { edits } = previewCsv('Date,Work done,Odometer,Odometer unit\n2025-03-02,Delivery,0,mi');

  expect(edits[0]).toHaveProperty('fields.odometer', 0);
});
