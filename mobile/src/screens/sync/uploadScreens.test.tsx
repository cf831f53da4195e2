import { enqueuePageOffline } from '@gable/dev/testing/enqueuePageOffline';
import { pressButton } from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { formatSequence, getQueuePrefix } from '../../services/storage/storageKeys';

/** An offline phone on which the app was quit with one page in its queue. */
async function createPhoneWithQueuedPage() {
  const phone = await createPhoneWithHome();
  await enqueuePageOffline(phone.device, phone.home);
  return phone;
}

it('counts a queued page in the Offline banner', async () => {
  await renderApp(await createPhoneWithQueuedPage());

  expect(await screen.findByText(/1 change waiting to sync/)).toBeOnTheScreen();
});

it('uploads a page that exceeded the allowance when it is retried from Not synced', async () => {
  const phone = await createPhoneWithQueuedPage();
  phone.api.state.files.isAllowanceExceeded = true;
  phone.device.setOnline(true);
  await renderApp(phone);
  await pressButton('Review');
  await screen.findByText(/The storage for this home is full/);

  phone.api.state.files.isAllowanceExceeded = false;
  await pressButton('Retry Deed');

  await waitFor(async () => {
    const [document] = await phone.home.fetchRecords('documents');
    expect(document.pageKeys).toHaveLength(1);
  });
});

it('reports a corrupt queue entry at launch', async () => {
  const phone = await createPhoneWithHome();
  phone.device.storage.values.set(getQueuePrefix(phone.user.profile.id) + formatSequence(0), '{');

  await renderApp(phone);

  expect(await screen.findByText('1 change couldn’t be read')).toBeOnTheScreen();
});
