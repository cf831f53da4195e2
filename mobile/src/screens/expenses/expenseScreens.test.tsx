import { randomUUID } from 'node:crypto';

import {
  fillField,
  openPicker,
  openTab,
  pressButton,
  pressRadio,
  pressSegment,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { HOUSE_FIELDS } from '@gable/dev/testing/TestUser';
import { buildCreateEdit, toCalendarDate } from '@gable/domain';
import { describe, expect, it } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

function addExpenses(home, expenses) {
  return home.saveEdits(
    expenses.map((fields) =>
      buildCreateEdit('expenses', randomUUID(), {
        date: '2025-03-02',
        amountCents: 10_000,
        ...fields,
      }),
    ),
  );
}

async function openDashboard(expenses = [], homeFields = {}) {
  const phone = await createPhoneWithHome({ ...HOUSE_FIELDS, ...homeFields });
  await addExpenses(phone.home, expenses);
  await renderApp(phone);
  return phone;
}

async function openExpenseList(expenses, homeFields) {
  const phone = await openDashboard(expenses, homeFields);
  await pressButton(/^Spent this year/);
  return phone;
}

describe('the cost basis', () => {
  it('acceptance 5: adds improvements to the purchase price and omits repairs', async () => {
    await openExpenseList(
      [
        { category: 'capital_improvement', amountCents: 1_000_000 },
        { category: 'capital_improvement', amountCents: 500_000 },
        { category: 'repair', amountCents: 20_000 },
      ],
      { purchasePriceCents: 30_000_000 },
    );

    await pressSegment('Cost basis');

    expect(await screen.findByText('$315,000.00')).toBeOnTheScreen();
  });

  it('asks for a missing purchase price', async () => {
    await openExpenseList([{ category: 'capital_improvement', amountCents: 500_000 }]);
    await pressSegment('Cost basis');

    await pressButton('Add purchase price');
    await fillField('Purchase price', '1,200,000');
    await pressButton('Save price');

    expect(await screen.findByText('$1,205,000.00')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('acceptance 11: shares a CSV with a header and the three expenses of 2025', async () => {
    const phone = await openExpenseList(
      ['2024-12-31', '2025-01-01', '2025-06-15', '2025-12-31'].map((date) => ({ date })),
    );
    const { shareFile } = phone.services.sharing;
    await setOnline(phone, false);

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Maple Street expenses 2025.csv' }),
        'text/csv',
      ),
    );
    const file = await phone.device.fileStore.readUri(shareFile.mock.calls[0][0].uri);
    expect(
      (await file.text())
        .trim()
        .split('\r\n')
        .map((line) => line.split(',')[0]),
    ).toEqual(['Date', '2025-12-31', '2025-06-15', '2025-01-01']);
  });

  it('totals 1,200 expenses, however few rows are rendered', async () => {
    await openExpenseList(
      Array.from({ length: 1200 }, (_, index) => ({ date: `2025-0${(index % 2) + 1}-01` })),
    );

    expect(await screen.findByText('$120,000.00')).toBeOnTheScreen();
  });

  it('filters by year', async () => {
    await openExpenseList([{ date: '2024-05-01', vendor: 'Earlier' }, { vendor: 'Later' }]);

    await pressButton('2025');
    await pressRadio('2024');

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
    expect(screen.queryByText('Later')).not.toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await openExpenseList([{ category: 'tax' }, { category: 'tax' }, { category: 'repair' }]);

    await pressButton('All categories');
    await pressRadio('Tax');

    expect(await screen.findByText('Total · 2 expenses')).toBeOnTheScreen();
  });

  it('filters a multifamily home by unit', async () => {
    const { home } = await openExpenseList([{}], { propertyType: 'multifamily' });
    const unitId = await home.createRecord('units', { label: 'Upstairs' });
    await addExpenses(home, [{ unitId }, { unitId }]);

    await pressButton('All units');
    await pressRadio('Upstairs');

    expect(await screen.findByText('Total · 2 expenses')).toBeOnTheScreen();
  });

  it('leaves a deleted expense out of the total', async () => {
    await openExpenseList([{ vendor: 'Northside' }, {}]);
    await pressButton(/Northside/);

    await pressButton('Delete expense');

    expect(await screen.findByText('Total · 1 expense')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  const utilityBill = { vendor: 'Capitol Gas', category: 'utility' };

  it('dates an expense from the Dashboard today and adds it to the year’s total', async () => {
    const { home } = await openDashboard();

    await pressButton('Add expense');
    await fillField('Amount', '1 418,75');
    await pressButton('Save expense');

    expect(await screen.findByLabelText('Spent this year $1,418.75')).toBeOnTheScreen();
    await waitForServerRecords(home, 'expenses', [
      { amountCents: 141_875, date: toCalendarDate(new Date()) },
    ]);
  });

  it('suggests the last category of a known vendor', async () => {
    await openDashboard([utilityBill]);
    await pressButton('Add expense');

    await fillField('Vendor', 'capitol gas');

    expect(await screen.findByRole('radio', { name: 'Utility', checked: true })).toBeOnTheScreen();
  });

  it('links the contractor whose name is the vendor', async () => {
    const { home } = await openDashboard();
    await home.createRecord('contractors', { name: 'Dane Heating' });
    await pressButton('Add expense');

    await fillField('Vendor', 'dane heating');

    expect(await screen.findByLabelText('Contractor, Dane Heating')).toBeOnTheScreen();
  });

  it('keeps the saved contractor when the vendor is edited', async () => {
    const { home } = await openExpenseList();
    const contractorId = await home.createRecord('contractors', { name: 'Dane Heating' });
    await addExpenses(home, [{ vendor: 'Dane Heating', contractorId }]);
    await pressButton(/Dane Heating/);
    await pressButton('Edit expense');

    await fillField('Vendor', 'Dane Heating Inc.');
    await pressButton('Save expense');

    await waitForServerRecords(home, 'expenses', [{ vendor: 'Dane Heating Inc.', contractorId }]);
  });

  it('opens the new expense from its snackbar', async () => {
    await openDashboard();
    await pressButton('Add expense');
    await fillField('Amount', '1,000,000');
    await pressButton('Save expense');

    await pressButton('View');

    expect(await screen.findByRole('button', { name: 'Edit expense' })).toBeOnTheScreen();
  });

  it('keeps a chosen category when a known vendor follows', async () => {
    await openDashboard([utilityBill]);
    await pressButton('Add expense');

    await pressRadio('Repair');
    await pressButton('Capitol Gas');

    expect(screen.getByRole('radio', { name: 'Repair' })).toBeChecked();
  });

  it.each([
    ['', 'Enter an amount.'],
    ['abc', 'Enter an amount, like 84.50.'],
    ['1,000,000.01', 'Enter $1,000,000 or less.'],
  ])('refuses the amount %j', async (text, expectedMessage) => {
    await openDashboard();
    await pressButton('Add expense');

    await fillField('Amount', text);
    await pressButton('Save expense');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a service with a cost', () => {
  async function fillServiceForm(expenses = []) {
    const phone = await createPhoneWithHome();
    await addExpenses(phone.home, expenses);
    await phone.home.createRecord('items', { name: 'Furnace' });
    await renderApp(phone);
    await openTab('Items');
    await pressButton(/Furnace/);
    await pressButton('Log service');
    await fillField('What was done', 'Replaced igniter');
    await fillField('Cost', '285');
    return phone;
  }

  it('adds the linked expense', async () => {
    const { home } = await fillServiceForm();
    await pressRadio('Repair');
    await openPicker('Contractor');
    await fillField('Search contractors', 'Dane Heating');
    await pressButton(/Add “Dane Heating”/);

    await pressButton('Save service');

    await waitForServerRecords(home, 'expenses', [
      {
        amountCents: 28_500,
        category: 'repair',
        vendor: 'Dane Heating',
        serviceEventId: expect.any(String),
      },
    ]);
  });

  it('links the expense that already records its bill', async () => {
    const { home } = await fillServiceForm([
      { amountCents: 28_500, date: toCalendarDate(new Date()) },
    ]);

    await pressButton('Save service');

    await waitForServerRecords(home, 'expenses', [{ serviceEventId: expect.any(String) }]);
  });

  it('adds no expense when the offer is declined', async () => {
    const { home } = await fillServiceForm();

    await fireEventAsync(screen.getByLabelText('Add as an expense'), 'valueChange', false);
    await pressButton('Save service');

    await waitForServerRecords(home, 'serviceEvents', [{ costCents: 28_500 }]);
    expect(await home.fetchRecords('expenses')).toEqual([]);
  });

  it('updates the one expense when the cost is corrected', async () => {
    const { home } = await fillServiceForm();
    await pressButton('Save service');
    await pressButton(/Replaced igniter/);
    await pressButton('Edit service');

    await fillField('Cost', '258');
    await pressButton('Save service');

    await waitForServerRecords(home, 'expenses', [{ amountCents: 25_800 }]);
  });
});
