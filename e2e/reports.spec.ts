import { readFile } from 'node:fs/promises';

import { readPdfPages } from '@gable/dev/testing/downloads';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';
import { pickCsv } from './support/pickCsv';

async function openReports(phone, transport) {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('More');
  await phone.pressRow('Reports and export');
}

test('a spreadsheet imported offline appears in the tax report', async ({ phone, transport }) => {
  await openReports(phone, transport);
  await phone.setOnline(false);
  await phone.pressRow('Import a spreadsheet');
  await pickCsv(phone, 'dev/samples/csv/spreadsheet-expenses.csv');
  await phone.pressButton('Preview');
  await phone.pressButton(/^Import \d+ expenses$/);
  await phone.getText(/^Imported \d+ expenses$/).waitFor();
  await phone.setOnline(true);

  const download = phone.page.waitForEvent('download');
  await phone.pressRow('Tax year');
  await phone.pressRow('2025');

  const [page] = await readPdfPages(await readFile(await (await download).path()));
  expect(page.text).toContain(
    'Apr 18, 2025 Côté Roofing New roof Capital improvement — $12,400.00',
  );
});

test('canceling an export aborts its request', async ({ phone, transport }) => {
  await openReports(phone, transport);
  await phone.page.route('**/export', () => {});
  const request = phone.page.waitForRequest('**/export');
  await phone.pressRow('Export everything');
  await request;

  await phone.pressDialogButton('Cancel');

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect.poll(async () => (await request).failure()?.errorText).toBe('net::ERR_ABORTED');
});
