import {
  applyEdits,
  buildContractor,
  buildExpense,
  buildHome,
  buildHomeState,
  buildItem,
  buildServiceEvent,
  buildUnit,
} from '@gable/dev/testing/builders';
import { importCsv, previewCsv } from '@gable/dev/testing/csvImport';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { buildExpensesCsv, buildItemsCsv, buildServiceEventsCsv } from './exportCsv';
import { buildUpdateEdit } from '../mutations/mutation';
import { listLiveRecords } from '../rules/deletion';

const EXPENSE_CSV = 'Date,Amount,Vendor\n2025-03-01,100.00,Ace';
const SERVICE_CSV = 'Date,Work done,Item\n2025-03-01,Tune-up,Furnace';

function exportFiles(state) {
  const expenses = listLiveRecords(state.records.expenses);
  return [buildItemsCsv(state), buildServiceEventsCsv(state), buildExpensesCsv(expenses, state)];
}

function importFiles(files, initialState = buildHomeState()) {
  return files.reduce((state, file) => importCsv(file, state), initialState);
}

function removeIds(csv) {
  return csv.replace(/[0-9a-f-]{36}/g, '');
}

function listComparableRows(csv) {
  return Papa.parse(removeIds(csv)).data.sort();
}

function deleteAll(state, table) {
  const records = listLiveRecords(state.records[table]);
  return applyEdits(state, ...records.map(({ id }) => ({ type: 'delete', table, recordId: id })));
}

/** As a French spreadsheet saves it: semicolons, decimal commas, day-first dates, no leading zeros. */
function resaveInSpreadsheet(csv) {
  const rows = Papa.parse(csv).data.map((cells) =>
    cells.map((cell) =>
      cell
        .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1')
        .replace(/^\d+(\.\d+)?$/, (number) => String(Number(number)).replace('.', ',')),
    ),
  );
  return Papa.unparse(rows, { delimiter: ';' });
}

describe('importing an export', () => {
  const unit = buildUnit();
  const contractor = buildContractor({ name: 'Gagnon, Côté et "Fils"' });
  const furnaces = [buildItem({ brand: 'Carrier' }), buildItem({ brand: 'Lennox' })];
  const filter = buildItem({
    name: 'Air filter',
    category: 'vehicle_part',
    parentItemId: furnaces[1].id,
    unitId: unit.id,
    location: 'Basement; left',
    brand: "'=1",
    model: '12E4',
    serial: '000731',
    specs: { 'Ratio: air': '1: 2', Size: '16" x 25"', Zone: '' },
    reorderUrl: 'https://example.com/filter',
    warrantyEnd: '2031-10-13',
    purchaseDate: '2025-03-02',
    purchasePriceCents: 0,
    notes: '=1+1\nsecond line',
  });
  const state = buildHomeState({
    units: [unit],
    contractors: [contractor],
    items: [...furnaces, filter],
    serviceEvents: [
      buildServiceEvent({
        itemId: furnaces[1].id,
        contractorId: contractor.id,
        costCents: 8450,
        odometer: 61240,
      }),
    ],
    expenses: [
      buildExpense({
        vendor: '=1+1',
        category: 'capital_improvement',
        note: 'Roof',
        unitId: unit.id,
        contractorId: contractor.id,
      }),
      buildExpense(),
      buildExpense(),
    ],
  });
  const files = exportFiles(state);

  it('keeps every field in an empty home', () => {
    expect(exportFiles(importFiles(files)).map(listComparableRows)).toEqual(
      files.map(listComparableRows),
    );
  });

  it('keeps the parent among items of the same name', () => {
    const { items } = importFiles(files).records;
    const part = listLiveRecords(items).find(({ name }) => name === 'Air filter');

    expect(items.get(part.parentItemId).brand).toBe('Lennox');
  });

  it.each([
    ['items', files],
    ['service history', files.toReversed()],
  ])('keeps the serviced item when the %s file comes first', (_kind, orderedFiles) => {
    const { items, serviceEvents } = importFiles(orderedFiles).records;

    expect(items.get(listLiveRecords(serviceEvents)[0].itemId).brand).toBe('Lennox');
  });

  it('drops the link of a part whose parent name was erased', () => {
    const { items } = importCsv(files[0].replace('Vehicle part,Furnace', 'Vehicle part,')).records;

    expect(listLiveRecords(items)[0]).toMatchObject({ name: 'Air filter', parentItemId: null });
  });

  it('adds nothing the second time', () => {
    const importedState = importFiles(files);

    expect(importFiles(files, importedState)).toBe(importedState);
  });

  it('adds nothing to the home that it came from', () => {
    expect(importFiles(files, state)).toBe(state);
  });

  it('recognizes every row once the ids are erased', () => {
    expect(files.map((file) => previewCsv(removeIds(file), state).existingRows.length)).toEqual([
      3, 1, 3,
    ]);
  });
});

describe('three exported items and a fourth from a spreadsheet, imported twice', () => {
  const state = buildHomeState({
    items: [
      buildItem({ name: 'Dryer', serial: '000731', purchaseDate: '2021-10-13' }),
      buildItem({ name: 'Furnace', model: '1.50', purchasePriceCents: 425050 }),
      buildItem({ name: 'Washer' }),
    ],
  });
  const csv = buildItemsCsv(state);
  const copiedRow = csv.split('\r\n').at(-1).replace('Washer', 'Sofa');

  it.each([
    ['typed', `${csv}\r\nSofa`],
    ['typed and saved in French', resaveInSpreadsheet(`${csv}\r\nSofa`)],
    ['copied from another row, id included', `${csv}\r\n${copiedRow}`],
  ])('gives four items when the fourth is %s', (_variant, file) => {
    expect(listLiveRecords(importFiles([file, file], state).records.items)).toMatchObject([
      { serial: '000731' },
      { model: '1.50' },
      { name: 'Washer' },
      { name: 'Sofa' },
    ]);
  });

  it('keeps the zeros of a serial number in another home', () => {
    expect(listLiveRecords(importCsv(resaveInSpreadsheet(csv)).records.items)[0].serial).toBe(
      '000731',
    );
  });
});

describe('derived ids', () => {
  it('keep two identical rows, once', () => {
    const file = `${EXPENSE_CSV}\n2025-03-01,100.00,Ace`;

    expect(importFiles([file, file]).records.expenses.size).toBe(2);
  });

  it('are the same on two phones', () => {
    expect(previewCsv(EXPENSE_CSV).edits).toEqual(
      previewCsv(resaveInSpreadsheet(EXPENSE_CSV).replace('01/03/2025', '1 mars 2025')).edits,
    );
  });

  it('differ between homes', () => {
    const otherState = buildHomeState(
      {},
      buildHome({ id: '33333333-3333-4333-8333-333333333333' }),
    );

    expect(previewCsv(EXPENSE_CSV, otherState).edits[0].recordId).not.toBe(
      previewCsv(EXPENSE_CSV).edits[0].recordId,
    );
  });

  it('do not confuse the row numbers of two spreadsheets', () => {
    expect(importFiles(['ID,Name\n1,Sofa', 'ID,Name\n1,Lamp']).records.items.size).toBe(2);
  });

  it('recognize a record that was edited after its import', () => {
    const [{ recordId }] = previewCsv(EXPENSE_CSV).edits;
    const state = applyEdits(
      importCsv(EXPENSE_CSV),
      buildUpdateEdit('expenses', recordId, { vendor: 'Ace Hardware' }),
    );

    expect(previewCsv(EXPENSE_CSV, state).existingRows).toHaveLength(1);
  });

  it('recognize a part whose parent was renamed', () => {
    const parent = buildItem({ name: 'Gas furnace' });
    const items = [parent, buildItem({ name: 'Filter', parentItemId: parent.id })];
    const file = `Name,Part of,ID\nFurnace,,${parent.id}\nFilter,Furnace,`;

    expect(previewCsv(file, buildHomeState({ items })).existingRows).toHaveLength(2);
  });

  it('allow one new import after a deletion', () => {
    const state = importFiles(
      [EXPENSE_CSV, EXPENSE_CSV],
      deleteAll(importCsv(EXPENSE_CSV), 'expenses'),
    );

    expect(listLiveRecords(state.records.expenses)).toHaveLength(1);
  });

  it('allow a new import of service events that are hidden with their item', () => {
    expect(
      previewCsv(SERVICE_CSV, deleteAll(importCsv(SERVICE_CSV), 'items')).newRows,
    ).toHaveLength(1);
  });

  it('let an item row fill in the item that a service row created', () => {
    const { items } = importFiles([SERVICE_CSV, 'Name,Brand\nFurnace,Carrier']).records;

    expect(listLiveRecords(items)).toMatchObject([{ name: 'Furnace', brand: 'Carrier' }]);
  });
});
