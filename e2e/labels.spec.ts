import { readFile } from 'node:fs/promises';

import { CAR_FIELDS, createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';

test('finds an item by a spec and shares its label', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.createRecord('items', { name: 'Furnace', specs: { filter_size: '16x25x1' } });
  await phone.signIn(user, home.name);
  await phone.pressButton('Search');
  await phone.fillField('Search Maple Street', '16x25');
  await phone.pressRow('Furnace');
  await phone.pressButton('Print QR label');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Share PDF'),
  ]);

  expect(download.suggestedFilename()).toBe('Maple Street labels.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test("a label's web page opens its item in another home", async ({
  phone,
  secondPhone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  const car = await user.createHome(CAR_FIELDS);
  const itemId = await car.createRecord('items', { name: 'Battery', serial: 'B-7731' });
  await phone.signIn(user, home.name);
  await secondPhone.page.goto(`${transport.baseUrl}/label/${itemId}`);
  const appLink = await secondPhone.page
    .getByRole('link', { name: 'Open in Gable' })
    .getAttribute('href');

  await phone.page.goto(`${process.env.E2E_PREVIEW_URL}#link=${appLink}`);

  await expect(phone.getText('B-7731')).toBeVisible();
});
