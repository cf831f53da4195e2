import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { scanSample } from '../support/scanning';

test('a page that exceeds the storage allowance', async ({ phone, transport, runQuery }) => {
  const { user, home } = await createOwnerWithHome(transport);
  const archiveId = await home.createRecord('documents', { title: 'Archive' });
  await runQuery(
    `insert into document_files (key, home_id, document_id, kind, byte_count)
     select gen_random_uuid(), $1, $2, 'page', 2 ^ 30 from generate_series(1, 20)`,
    [home.id, archiveId],
  );
  await phone.signIn(user, home.name);
  await phone.pressButton('Scan');
  await scanSample(phone, 'Receipt');
  await phone.pressButton('Confirm and save');
  await phone.pressButton('Review');
  await captureScreen(phone, 'upload-not-synced');

  await phone.pressButton(/^Discard /);
  await captureScreen(phone, 'upload-discard');
});

test('a scan whose second page is uploading', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  // The later handler runs first, so the first upload passes and the second gets no answer.
  await phone.page.route('**/documents/*/pages', () => {});
  await phone.page.route('**/documents/*/pages', (route) => route.continue(), { times: 1 });
  await phone.pressButton('Scan');
  await scanSample(phone, 'Receipt');
  await phone.getText('Review scan').waitFor();
  await phone.pressButton('Add page');
  await scanSample(phone, 'Receipt');
  await phone.pressButton('Confirm and save');
  await phone.pressButton('View');
  await phone.getText('Uploading 2 of 2').waitFor();
  await captureScreen(phone, 'upload-progress');
});
