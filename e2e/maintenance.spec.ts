import { CAR_FIELDS, createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { getMonth } from '@gable/domain';

import { expect, test } from './support/fixtures';

const ITEM_NAMES = [
  'Air conditioner',
  'Dishwasher',
  'Dryer',
  'Furnace',
  'Garage door',
  'Refrigerator',
  'Roof',
  'Smoke alarms',
  'Washer',
  'Water heater',
];

test('the checklist sets up ten items and their tasks in under 15 taps', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });

  await phone.pressButton('Start checklist');
  for (const name of ITEM_NAMES) {
    await phone.page.getByRole('checkbox', { name, exact: true }).click();
  }
  await phone.pressButton('Review 10 selected');
  await phone.pressButton('Add 10 items and 14 tasks');

  await expect(phone.getText('Added 10 items and 14 tasks')).toBeVisible();
  expect(await phone.page.evaluate(() => window.tapCount)).toBe(13);
  await expect.poll(() => home.fetchRecords('tasks')).toHaveLength(14);
  const [items, tasks] = [await home.fetchRecords('items'), await home.fetchRecords('tasks')];
  expect(items.map((item) => item.name).sort()).toEqual(ITEM_NAMES);
  expect(new Set(tasks.map((task) => task.itemId))).toEqual(new Set(items.map((item) => item.id)));
  expect(getMonth(tasks.find((task) => task.title === 'Tune up furnace').due)).toBe(9);
});

test('completing a mileage task advances the odometer, the schedule and the history', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport, { ...CAR_FIELDS, odometer: 60_000 });
  await phone.signIn(user, home.name);
  await phone.pressButton('Add task');
  await phone.fillField('Title', 'Change the oil');
  await phone.pressRadio('Monthly');
  await phone.fillField('Every', '6');
  await phone.fillField('Repeat by distance', '5,000');
  await phone.pressButton('Save task');
  await phone.pressButton('Update odometer');
  await phone.fillField('Odometer', '65,100');
  await phone.pressDialogButton('Save');
  await expect(phone.getText('100 mi over')).toBeVisible();

  await phone.pressButton('Complete Change the oil');
  await phone.fillField('Odometer', '65,200');
  await phone.pressDialogButton('Complete');
  await phone.pressButton('Log service');
  await phone.pressButton('Save service');

  await expect(phone.getText('65,200 mi')).toBeVisible();
  await expect
    .poll(() => home.fetchRecords('serviceEvents'))
    .toMatchObject([{ description: 'Change the oil', odometer: 65_200 }]);
  const openTasks = (await home.fetchRecords('tasks')).filter((task) => task.status === 'open');
  expect(openTasks).toMatchObject([{ dueOdometer: 70_200 }]);
});
