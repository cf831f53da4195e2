import { randomUUID } from 'node:crypto';

import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { removeFakeApiFiles } from '@gable/dev/fake-api/FakeFileStorage';
import { launchApp } from '@gable/dev/testing/launchApp';
import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { waitUntil } from '@gable/dev/testing/waitUntil';
import { buildCreateEdit, buildUpdateEdit } from '@gable/domain';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { selectRejectedCount } from '../../stores/accountStore';
import { StorageWriteError } from '../storage/keyValueStorage';

let home, device, account, sessionManager, itemIds, documentId;

afterAll(removeFakeApiFiles);

/** An offline phone that has pulled a home with ten items and a document. */
async function setUpPhone() {
  const api = new FakeApi();
  const owner = await createOwnerWithHome(api);
  home = owner.home;
  itemIds = Array.from({ length: 10 }, () => randomUUID());
  await home.saveEdits(itemIds.map((id) => buildCreateEdit('items', id, { name: 'Chair' })));
  documentId = await home.createRecord('documents', { title: 'Deed', ocrText: 'Lot 7' });
  device = new TestDevice(api);
  await device.storeSession(owner.user, home.id);
  ({ account, sessionManager } = await launchApp(device));
  await account.syncLoop.refreshAll();
  device.setOnline(false);
}

async function restartAppOffline() {
  await sessionManager.suspendSession();
  device.storage.remainingChangeCount = Infinity;
  device.setOnline(false);
  ({ account, sessionManager } = await launchApp(device));
  await account.syncLoop.refreshAll();
}

function getVisibleState() {
  return account.store.getState().homes.get(home.id);
}

async function saveRecord(table, fields) {
  const recordId = randomUUID();
  await account.editor.saveEdits(home.id, [buildCreateEdit(table, recordId, fields)]);
  return recordId;
}

async function savePage(targetId = documentId) {
  const target = { homeId: home.id, documentId: targetId };
  const uri = device.fileStore.addExternalFile(SAMPLE_JPEG);
  return (await account.files.pageEditor.addPages(target, [uri]))[0];
}

function isAppStopped() {
  return device.storage.remainingChangeCount === 0;
}

async function reconnectAndSync() {
  device.setOnline(true);
  await account.syncLoop.refreshAll();
  const hasFailed = (upload) => upload.status === 'failed';
  await waitUntil(() => isAppStopped() || account.store.getState().uploads.every(hasFailed));
}

async function fetchPageKeys() {
  return (await home.fetchRecords('documents')).flatMap((document) => document.pageKeys);
}

describe('an app that is stopped between any two storage writes', () => {
  /** Stops `runScenario` after 0 writes, then after 1, and so on, until one run gets to its end. */
  async function stopAtEveryWrite(runScenario, checkAfterRestart) {
    for (let writeCount = 0, wasStopped = true; wasStopped; writeCount++) {
      await setUpPhone();
      const { fileStore, storage } = device;
      const deleteFile = fileStore.deleteFile.bind(fileStore);
      // A stopped app cannot clean up after the failed write.
      vi.spyOn(fileStore, 'deleteFile').mockImplementation(async (path) => {
        if (!isAppStopped()) await deleteFile(path);
      });
      storage.remainingChangeCount = writeCount;
      const savedIds = [];
      await runScenario(savedIds).catch((error) => {
        if (!isAppStopped()) throw error;
      });
      wasStopped = isAppStopped();

      await restartAppOffline();
      await checkAfterRestart(savedIds);
      expect(selectRejectedCount(account.store.getState())).toBe(0);
    }
  }

  async function saveAndSyncTasks(savedIds) {
    savedIds.push(await saveRecord('tasks', { title: 'Mow' }));
    savedIds.push(await saveRecord('tasks', { title: 'Rake' }));
    await reconnectAndSync();
  }

  it('shows each saved edit offline', async () => {
    await stopAtEveryWrite(saveAndSyncTasks, (savedIds) => {
      expect([...getVisibleState().records.tasks.keys()]).toEqual(savedIds);
    });
  });

  it('sends each saved edit once', async () => {
    await stopAtEveryWrite(saveAndSyncTasks, async (savedIds) => {
      await reconnectAndSync();

      expect((await home.fetchRecords('tasks')).map((task) => task.id)).toEqual(savedIds);
    });
  });

  it('ends with a cache that equals the server, after a pull that splits a shard', async () => {
    async function pullLongNotes() {
      const fields = { notes: 'x'.repeat(10_000) };
      await home.saveEdits(itemIds.map((id) => buildUpdateEdit('items', id, fields)));
      await home.updateRecord('documents', documentId, { ocrText: 'Lot 8' });
      await reconnectAndSync();
    }

    await stopAtEveryWrite(pullLongNotes, async () => {
      expect(getVisibleState().records.items.size).toBe(itemIds.length);
      await reconnectAndSync();
      await restartAppOffline();

      expect(getVisibleState()).toEqual(await home.fetchState());
    });
  });

  it('uploads each saved page once and in order', async () => {
    async function saveAndUploadPages(savedKeys) {
      const receiptId = await saveRecord('documents', { title: 'Receipt' });
      savedKeys.push(await savePage(receiptId));
      savedKeys.push(await savePage(receiptId));
      await reconnectAndSync();
    }

    await stopAtEveryWrite(saveAndUploadPages, async (savedKeys) => {
      await reconnectAndSync();

      expect(await fetchPageKeys()).toEqual(savedKeys);
    });
  });
});

describe('with an edit and a page queued', () => {
  let pageKey;

  beforeEach(async () => {
    await setUpPhone();
    await saveRecord('tasks', { title: 'Mow' });
    pageKey = await savePage();
  });

  describe('and full storage', () => {
    function setStorageFull(isFull) {
      device.storage.isFull = isFull;
      device.fileStore.isFull = isFull;
    }

    beforeEach(async () => {
      setStorageFull(true);
      await restartAppOffline();
    });

    it('refuses another edit', async () => {
      await expect(saveRecord('tasks', { title: 'Rake' })).rejects.toThrow(StorageWriteError);
    });

    it('refuses another page', async () => {
      await expect(savePage()).rejects.toThrow(StorageWriteError);
    });

    it('still sends the edit', async () => {
      device.setOnline(true);
      await account.syncLoop.refreshAll();

      expect(await home.fetchRecords('tasks')).toMatchObject([{ title: 'Mow' }]);
    });

    it('stores what it sent and pulled once there is space again', async () => {
      device.setOnline(true);
      await waitUntil(async () => (await fetchPageKeys()).length > 0);

      setStorageFull(false);
      await reconnectAndSync();
      await restartAppOffline();

      expect(await fetchPageKeys()).toEqual([pageKey]);
      expect(getVisibleState()).toEqual(await home.fetchState());
    });
  });

  describe.each([':queue:', ':upload:'])('and a corrupt %s entry', (keyPart) => {
    let corruptKey;

    beforeEach(async () => {
      corruptKey = [...device.storage.values.keys()].find((key) => key.includes(keyPart));
      device.storage.values.set(corruptKey, '{"id":');
      await restartAppOffline();
    });

    it('counts it as unreadable', () => {
      expect(account.store.getState().unreadableChangeCount).toBe(1);
    });

    it('does not count it again once it is reported', async () => {
      account.markUnreadableChangesReported();
      await restartAppOffline();

      expect(account.store.getState().unreadableChangeCount).toBe(0);
    });

    it('keeps its value after later saves', async () => {
      account.markUnreadableChangesReported();
      await saveRecord('tasks', { title: 'Rake' });
      await savePage();

      expect(device.storage.values.get(corruptKey)).toBe('{"id":');
    });
  });

  describe.each([':manifest', ':items:0', ':documents:0', ':ocrText:0'])(
    'and a corrupt %s',
    (keySuffix) => {
      it.each(['[{"id":', 'null', '[1]'])(
        'sends both and restores the cache from %s',
        async (value) => {
          const { values } = device.storage;
          values.set(
            [...values.keys()].find((key) => key.endsWith(keySuffix)),
            value,
          );
          await restartAppOffline();

          await reconnectAndSync();
          await restartAppOffline();

          expect(await home.fetchRecords('tasks')).toMatchObject([{ title: 'Mow' }]);
          expect(await fetchPageKeys()).toEqual([pageKey]);
          expect(getVisibleState()).toEqual(await home.fetchState());
        },
      );
    },
  );
});
