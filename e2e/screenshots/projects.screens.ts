import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { postShareLink } from '@gable/mobile/src/services/api/sharesApi';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('projects with data', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('More');
  await captureScreen(phone, 'more-money-and-work');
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

test('projects when empty', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('More');
  await phone.pressRow('Projects');
  await captureScreen(phone, 'project-list-empty');

  const projectId = await home.createRecord('projects', { title: 'Insulate the attic' });
  await phone.page.goto((await postShareLink(user.api, projectId)).url);
  await captureScreen(phone, 'share-page-empty');
  await home.deleteRecord('projects', projectId);
  await phone.page.reload();
  await captureScreen(phone, 'share-page-expired');
});
