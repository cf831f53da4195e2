import { randomUUID } from 'node:crypto';

import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { launchApp } from '@gable/dev/testing/launchApp';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { expect, it, onTestFinished, vi } from 'vitest';

import { waitUntilHomeSynced } from './waitUntilHomeSynced';

async function launchWithHome() {
  const api = new FakeApi();
  const device = new TestDevice(api);
  const { user, home } = await createOwnerWithHome(api);
  await device.storeSession(user, home.id);
  const { account } = await launchApp(device);
  await account.syncLoop.refreshAll();
  const saveProject = () =>
    account.editor.saveEdits(home.id, [
      buildCreateEdit('projects', randomUUID(), { title: 'Roof' }),
    ]);
  return { api, device, home, account, saveProject };
}

it('resolves once the server has the queued edit', async () => {
  const { home, account, saveProject } = await launchWithHome();
  await saveProject();

  await waitUntilHomeSynced(account, home.id);

  expect(await home.fetchRecords('projects')).toHaveLength(1);
});

it('rejects when an edit is queued offline', async () => {
  const { device, home, account, saveProject } = await launchWithHome();
  device.setOnline(false);
  await saveProject();

  await expect(waitUntilHomeSynced(account, home.id)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it('times out after 15 seconds of server errors', async () => {
  const { api, home, account, saveProject } = await launchWithHome();
  vi.spyOn(api, 'sendRequest').mockResolvedValue({ status: 500, body: undefined });
  await saveProject();
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  const outcome = waitUntilHomeSynced(account, home.id).catch((error) => error.reason);
  await vi.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('timeout');
});
