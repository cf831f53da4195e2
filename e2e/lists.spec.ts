import { randomUUID } from 'node:crypto';

import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.saveEdits(
    Array.from({ length: 100 }, (_, index) =>
      buildCreateEdit('items', randomUUID(), { name: `Chair ${index + 1}` }),
    ),
  );
  await phone.signIn(user, home.name);
  await phone.openTab('Items');
});

test('a long list fills the screen before any scroll', async ({ phone }) => {
  await expect(phone.getText('Chair 8')).toBeInViewport();
});

test('a long list scrolls to its last row', async ({ phone }) => {
  await phone.getText('Chair 8').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.getText('Chair 100')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
