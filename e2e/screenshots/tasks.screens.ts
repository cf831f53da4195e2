import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('tasks with data', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('Tasks');
  await captureScreen(phone, 'task-list');
  await phone.pressSegment('Done');
  await captureScreen(phone, 'task-list-done');
  await phone.pressSegment(/^Open/);
  await phone.pressRow('Replace furnace filter');
  await captureScreen(phone, 'task-detail');
  await phone.pressButton('Edit task');
  await captureScreen(phone, 'task-form');
  await phone.pressButton('Cancel');
  await phone.pressButton('Mark done');
  await captureScreen(phone, 'task-undo');
});

test('no tasks', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('Tasks');
  await captureScreen(phone, 'task-list-empty');
});
