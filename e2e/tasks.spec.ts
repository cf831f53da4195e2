import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';

test('acceptance 2: completing a monthly task creates the next one', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('Tasks');
  await phone.pressButton('Add task');
  await phone.fillField('Title', 'Test alarms');
  await phone.pickDate('Due date', '2025-03-10');
  await phone.pressRadio('Monthly');
  await phone.pressButton('Save task');

  await phone.pressButton('Complete Test alarms');

  await expect(phone.getText('Test alarms done. Next: Apr 10, 2025')).toBeVisible();
  await phone.pressSegment('Done');
  await expect(phone.getText('Test alarms')).toBeVisible();
  await expect
    .poll(async () =>
      (await home.fetchRecords('tasks')).map(({ status, due }) => `${status} ${due}`).sort(),
    )
    .toEqual(['done 2025-03-10', 'open 2025-04-10']);
});

test.describe('swiping a task', () => {
  test.beforeEach(async ({ phone, transport }) => {
    const { user, home } = await createOwnerWithHome(transport);
    await home.createRecord('tasks', { title: 'Clean gutters' });
    await phone.signIn(user, home.name);
    await phone.openTab('Tasks');
  });

  async function getTitleX(phone) {
    return (await phone.getText('Clean gutters').boundingBox()).x;
  }

  /** Returns the title's horizontal position before the drag. */
  async function dragTitle(phone, distanceX) {
    await phone.getText('Clean gutters').hover();
    const { x, y } = await phone.getText('Clean gutters').boundingBox();
    await phone.page.mouse.move(x + 100, y + 5);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x + 100 + distanceX, y + 5, { steps: 12 });
    await phone.page.mouse.up();
    return x;
  }

  test('completes it after 200 dp to the right', async ({ phone }) => {
    await dragTitle(phone, 200);

    await expect(phone.getText('Clean gutters done')).toBeVisible();
    await expect(phone.getText('No open tasks')).toBeVisible();
  });

  for (const distanceX of [30, -120]) {
    test(`resets its row's position after ${distanceX} dp`, async ({ phone }) => {
      const startX = await dragTitle(phone, distanceX);

      await expect.poll(() => getTitleX(phone)).toBe(startX);
    });

    test(`does not complete it after ${distanceX} dp`, async ({ phone }) => {
      const startX = await dragTitle(phone, distanceX);
      await expect.poll(() => getTitleX(phone)).toBe(startX);

      await phone.pressSegment('Done');
      await expect(phone.getText('Nothing done yet')).toBeVisible();
    });
  }
});
