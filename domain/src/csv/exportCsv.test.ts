import {
  buildCar,
  buildContractor,
  buildDocument,
  buildExpense,
  buildHome,
  buildHomeState,
  buildItem,
  buildProject,
  buildServiceEvent,
  buildTask,
  buildUnit,
  TEST_USER_ID,
} from '@gable/dev/testing/builders';
import Papa from 'papaparse';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  buildContractorsCsv,
  buildDocumentsCsv,
  buildExpensesCsv,
  buildItemsCsv,
  buildProjectsCsv,
  buildServiceEventsCsv,
  buildTasksCsv,
  buildUnitsCsv,
} from './exportCsv';

const DELETED_AT = '2025-02-20T00:00:00.000Z';

function parseRows(csv) {
  return Papa.parse(csv, { header: true }).data;
}

function exportExpense(fields, state = buildHomeState()) {
  return buildExpensesCsv([buildExpense(fields)], state);
}

describe('buildExpensesCsv', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('writes a byte order mark, a header and quoted text with its accents', () => {
    const csv = exportExpense({ id: 'a1', amountCents: 2307, vendor: 'Gagnon, Côté et "Fils"' });

    expect(csv).toBe(
      '\ufeffDate,Vendor,Category,Amount,Currency,Unit,Contractor,Note,Receipt,Linked service,ID\r\n' +
        '2025-03-01,"Gagnon, Côté et ""Fils""",Other,23.07,USD,,,,,,a1',
    );
  });

  it('writes only the given expenses', () => {
    const expenses = [buildExpense(), buildExpense(), buildExpense(), buildExpense()];

    expect(
      parseRows(buildExpensesCsv(expenses.slice(1), buildHomeState({ expenses }))),
    ).toHaveLength(3);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (note) => {
    expect(parseRows(exportExpense({ note }))[0].Note).toBe(`'${note}`);
  });

  it.each(['0', '0.50', '731', '16x25', '0A31', '608-555-0142', 'a=b', "O'Neil", "'90s tile"])(
    'adds no apostrophe to %j',
    (note) => {
      expect(parseRows(exportExpense({ note }))[0].Note).toBe(note);
    },
  );

  it.each(['Pacific/Honolulu', 'America/Toronto', 'Pacific/Auckland'])(
    'keeps January 1 in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      expect(parseRows(exportExpense({ date: '2025-01-01' }))[0].Date).toBe('2025-01-01');
    },
  );

  it('names the currency of a Canadian home', () => {
    const state = buildHomeState({}, buildHome({ country: 'CA' }));

    expect(parseRows(exportExpense({}, state))[0].Currency).toBe('CAD');
  });

  it('leaves a link to a deleted record empty', () => {
    const contractor = buildContractor({ deletedAt: DELETED_AT });
    const state = buildHomeState({ contractors: [contractor] });

    expect(parseRows(exportExpense({ contractorId: contractor.id }, state))[0].Contractor).toBe('');
  });
});

describe('the CSV of a table', () => {
  const contractor = buildContractor();
  const item = buildItem({ serial: '000731', specs: { Size: '16x25', Fuel: 'Gas' } });
  const links = { itemId: item.id, contractorId: contractor.id };
  const state = buildHomeState(
    {
      units: [buildUnit(), buildUnit({ deletedAt: DELETED_AT })],
      contractors: [contractor],
      items: [item],
      documents: [buildDocument({ itemId: item.id, amountCents: 50 })],
      serviceEvents: [buildServiceEvent({ ...links, odometer: 61240 })],
      tasks: [buildTask({ ...links, assigneeId: TEST_USER_ID, recurrence: 'monthly' })],
      projects: [buildProject({ itemIds: [item.id], shareToken: 'secret-token' })],
    },
    buildCar(),
  );

  it.each([
    ['units', buildUnitsCsv, { Name: 'Unit 1' }],
    ['contractors', buildContractorsCsv, { Name: 'Dane Heating' }],
    ['items', buildItemsCsv, { 'Serial number': "'000731", Specs: 'Fuel: Gas\nSize: 16x25' }],
    ['documents', buildDocumentsCsv, { Item: 'Furnace', Amount: '0.50' }],
    ['service events', buildServiceEventsCsv, { Contractor: 'Dane Heating', Odometer: '61240' }],
    ['tasks', buildTasksCsv, { 'Assigned to': 'Alex', Repeats: 'Monthly' }],
    ['projects', buildProjectsCsv, { Items: 'Furnace', Status: 'Draft' }],
  ])('has one readable row for each of the live %s', (_table, buildTableCsv, expected) => {
    expect(parseRows(buildTableCsv(state))).toMatchObject([expected]);
  });

  it('omits share tokens', () => {
    expect(buildProjectsCsv(state)).not.toContain('secret-token');
  });
});
