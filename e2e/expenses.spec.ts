import { readFile } from 'node:fs/promises';

import { createOwnerWithHome, HOUSE_FIELDS } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';

async function exportCsvLines(phone) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Export CSV'),
  ]);
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
}

test('acceptance 5: the cost basis adds improvements and omits repairs', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport, {
    ...HOUSE_FIELDS,
    purchasePriceCents: 30_000_000,
  });
  await phone.signIn(user, home.name);
  await phone.setOnline(false);
  for (const [amount, category] of [
    ['10,000', 'Capital improvement'],
    ['5,000', 'Capital improvement'],
    ['200', 'Repair'],
  ]) {
    await phone.pressButton('Add expense');
    await phone.fillField('Amount', amount);
    await phone.pressRadio(category);
    await phone.pressButton('Save expense');
  }

  await phone.pressButton('Spent this year $15,200.00');
  await phone.pressSegment('Cost basis');

  await expect(phone.getText('$315,000.00')).toBeVisible();
});

test('acceptance 11: the export holds a header and the three expenses of the open home', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  const otherHome = await user.createHome({ ...HOUSE_FIELDS, name: 'Lake cabin' });
  await otherHome.createRecord('expenses', { date: '2025-07-07', amountCents: 100 });
  for (const date of ['2024-12-31', '2025-01-01', '2025-06-15', '2025-12-31']) {
    await home.createRecord('expenses', { date, amountCents: 100 });
  }
  await phone.signIn(user, otherHome.name);
  await phone.pressButton(/switch home or car/);
  await phone.openHome(home.name);
  await phone.openTab('More');
  await phone.pressRow('Expenses');

  const lines = await exportCsvLines(phone);

  expect(lines.map((line) => line.split(',')[0])).toEqual([
    '\ufeffDate',
    '2025-12-31',
    '2025-06-15',
    '2025-01-01',
  ]);
});

test.describe('on a French-Canadian phone in Honolulu', () => {
  test.use({ locale: 'fr-CA', timezoneId: 'Pacific/Honolulu' });

  test('January 1 is listed and exported as it is everywhere', async ({ phone, transport }) => {
    const { user, home } = await createOwnerWithHome(transport);
    const expenseId = await home.createRecord('expenses', {
      date: '2025-01-01',
      amountCents: 2307,
      vendor: 'Gagnon, Côté et "Fils"',
    });
    await phone.signIn(user, home.name);

    await phone.pressButton(/^Spent this year/);

    await expect(phone.getText('Jan 1, 2025 · Other')).toBeVisible();
    expect((await exportCsvLines(phone))[1]).toBe(
      `2025-01-01,"Gagnon, Côté et ""Fils""",Other,23.07,USD,,,,,,${expenseId}`,
    );
  });
});
