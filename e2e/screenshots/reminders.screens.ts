import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { CAR_FIELDS, createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { addDays, toCalendarDate } from '@gable/domain';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('reminder settings', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user);
  await phone.getText(/3 units/).waitFor();
  await captureScreen(phone, 'home-picker-counts');
  await phone.openHome(house.name);
  await phone.openTab('More');
  await phone.pressRow('Settings');
  await phone.pressRow('Reminders');
  await captureScreen(phone, 'reminders');
  await phone.pressRow('Time of day');
  await captureScreen(phone, 'reminders-hour');
  await phone.page.evaluate(() => (window.notifications.permission = 'blocked'));
  await phone.pressRadio('8:00 AM');
  await phone.getButton('Open phone settings').waitFor();
  await captureScreen(phone, 'reminders-denied');
});

test('a reminder for several homes', async ({ phone, transport }) => {
  const tomorrow = addDays(toCalendarDate(new Date()), 1);
  const endDate = addDays(tomorrow, 30);
  const { user, home } = await createOwnerWithHome(transport);
  const car = await user.createHome(CAR_FIELDS);
  await home.createRecord('tasks', { title: 'Clean gutters', due: tomorrow });
  await home.createRecord('items', { name: 'Dishwasher', warrantyEnd: endDate });
  await car.createRecord('tasks', { title: 'Change oil', due: tomorrow });
  await car.createRecord('documents', {
    title: 'Auto policy',
    type: 'insurance',
    expiresOn: endDate,
  });
  await phone.signIn(user, home.name);
  await phone.page.waitForFunction(() => window.notifications.pending.length > 0);
  await phone.page.evaluate(() =>
    window.notifications.tapNotification(window.notifications.pending[0]),
  );
  await captureScreen(phone, 'due-list');
});
