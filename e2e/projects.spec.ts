import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { postShareLink } from '@gable/mobile/src/services/api/sharesApi';

import { expect, test } from './support/fixtures';

test('acceptance 7: a signed-out pro reads the project and its two service events', async ({
  phone,
  secondPhone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  const itemId = await home.createRecord('items', { name: 'Furnace' });
  await home.createRecord('serviceEvents', { itemId, date: '2025-01-06', description: 'Igniter' });
  await home.createRecord('serviceEvents', { itemId, date: '2025-09-18', description: 'Tune-up' });
  await phone.signIn(user, home.name);
  await phone.openTab('More');
  await phone.pressRow('Projects');
  await phone.pressButton('Add project');
  await phone.fillField('Title', 'Replace blower');
  await phone.fillField('Estimate', '860');
  await phone.openPicker('Items');
  await phone.page.getByRole('checkbox', { name: 'Furnace' }).click();
  await phone.pressDialogButton('Done');
  await phone.pressButton('Save project');

  await phone.pressButton('Share with pro');
  const [sharedTab] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.pressDialogButton('Share link'),
  ]);
  await sharedTab.waitForURL(/\/share\//);
  const { page } = secondPhone;
  await page.goto(sharedTab.url());

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Replace blower');
  await expect(page.getByText('$860.00')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Tune-up/, /Igniter/]);
  await expect(page.locator('a, button, input, textarea, select, form, script')).toHaveCount(0);
});

test('acceptance 8: a link older than 30 days says that it has expired', async ({
  page,
  transport,
  runQuery,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  const projectId = await home.createRecord('projects', { title: 'Replace blower' });
  const { url } = await postShareLink(user.api, projectId);
  await runQuery(
    "update projects set share_expires = share_expires - interval '31 days' where id = $1",
    [projectId],
  );

  const response = await page.goto(url);

  expect(response.status()).toBe(410);
  await expect(page.getByRole('heading')).toHaveText('This link has expired');
});

test('the share page loads both weights of the app’s typeface', async ({ page, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  const projectId = await home.createRecord('projects', { title: 'Replace blower' });

  await page.goto((await postShareLink(user.api, projectId)).url);

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map((font) => font.status)))
    .toEqual(['loaded', 'loaded']);
});
