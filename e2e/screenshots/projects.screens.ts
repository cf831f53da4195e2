import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { toCalendarDate } from '@gable/domain';
import { postShareLink } from '@gable/mobile/src/services/api/sharesApi';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('projects with data', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('More');
  await phone.pressRow('Projects');
  await captureScreen(phone, 'project-list');
  await phone.pressRow('Insulate the attic');
  await captureScreen(phone, 'project-detail-draft');
  await phone.pressButton('Back');
  await phone.pressRow('Replace furnace blower');
  await phone.pressButton('Edit project');
  await captureScreen(phone, 'project-form');
  await phone.openPicker('Items');
  await captureScreen(phone, 'project-item-picker');
  await phone.pressDialogButton('Done');
  await phone.pressButton('Cancel');
  await phone.pressButton('Share with pro');
  await captureScreen(phone, 'project-share-dialog');

  const [sharePage] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.pressDialogButton('Share link'),
  ]);
  await sharePage.waitForLoadState();
  await captureScreen({ page: sharePage }, 'share-page');
  await sharePage.emulateMedia({ media: 'print' });
  await captureScreen({ page: sharePage }, 'share-page-print');
  await sharePage.close();

  await phone.getButton('Revoke').waitFor();
  await captureScreen(phone, 'project-detail');
  await phone.setOnline(false);
  await phone.pressButton('Revoke');
  await phone.pressDialogButton('Revoke link');
  await captureScreen(phone, 'project-detail-offline');
});

test('a project from the Dashboard to its service record', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.createRecord('projects', {
    title: 'Replace furnace blower',
    estimateCents: 86_000,
    scheduledDate: toCalendarDate(new Date()),
    itemIds: [await home.createRecord('items', { name: 'Furnace' })],
  });
  await phone.signIn(user, home.name);
  await captureScreen(phone, 'dashboard-upcoming-project');
  await phone.pressRow('Replace furnace blower');
  await phone.pressButton('Mark done');
  await captureScreen(phone, 'project-detail-done');
  await phone.pressButton('Log service');
  await phone.pressButton('Save service');
  await captureScreen(phone, 'project-detail-logged');
});

test('projects when empty, cancelled and expired', async ({ phone, transport, runQuery }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('More');
  await phone.pressRow('Projects');
  await captureScreen(phone, 'project-list-empty');

  const cancelledId = await home.createRecord('projects', {
    title: 'Add a second floor',
    estimateCents: 24_500_000,
    scheduledDate: '2025-09-22',
    status: 'cancelled',
  });
  await postShareLink(user.api, cancelledId);
  await runQuery("update projects set share_expires = '2025-09-15T12:00Z' where id = $1", [
    cancelledId,
  ]);
  // An edit sends the backdated row through the changes feed.
  await home.updateRecord('projects', cancelledId, { scope: 'Two bedrooms and a bathroom.' });
  await phone.pressRow('Add a second floor');
  await phone.getText(/^Expired/).waitFor();
  await captureScreen(phone, 'project-detail-cancelled');

  const projectId = await home.createRecord('projects', { title: 'Insulate the attic' });
  await phone.page.goto((await postShareLink(user.api, projectId)).url);
  await captureScreen(phone, 'share-page-empty');
  await home.deleteRecord('projects', projectId);
  await phone.page.reload();
  await captureScreen(phone, 'share-page-expired');
});
