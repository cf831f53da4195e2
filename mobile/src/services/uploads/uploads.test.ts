import { randomUUID } from 'node:crypto';

import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { removeFakeApiFiles } from '@gable/dev/fake-api/FakeFileStorage';
import { launchApp } from '@gable/dev/testing/launchApp';
import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome, TEST_PASSWORD } from '@gable/dev/testing/TestUser';
import { buildCreateEdit, buildUpdateEdit, MAX_PAGE_COUNT } from '@gable/domain';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { listVisiblePageKeys } from './uploads';
import { selectRejectedCount, selectUnsentCount } from '../../stores/accountStore';

const OVERSIZED_JPEG = Buffer.concat([SAMPLE_JPEG], 11 * 1024 * 1024);
let api, user, home, device, account, sessionManager, target;

beforeEach(async () => {
  api = new FakeApi();
  ({ user, home } = await createOwnerWithHome(api));
  target = { homeId: home.id, documentId: await home.createRecord('documents', { title: 'Deed' }) };
  device = new TestDevice(api);
  await device.storeSession(user, home.id);
  ({ account, sessionManager } = await launchApp(device));
  await account.syncLoop.refreshAll();
});

afterEach(() => expect(device.reportedErrors).toEqual([]));
afterAll(removeFakeApiFiles);

function getState() {
  return account.store.getState();
}

function addPages(...jpegs) {
  const uris = jpegs.map((jpeg) => device.fileStore.addExternalFile(jpeg));
  return account.files.pageEditor.addPages(target, uris);
}

function listVisibleKeys() {
  const document = getState().homes.get(home.id).records.documents.get(target.documentId);
  return listVisiblePageKeys(document, getState().uploads);
}

async function fetchServerDocument() {
  return (await home.fetchState()).records.documents.get(target.documentId);
}

function waitForStatuses(expectedStatuses) {
  return vi.waitFor(
    () => expect(getState().uploads.map((upload) => upload.status)).toEqual(expectedStatuses),
    { timeout: 10_000, interval: 5 },
  );
}

/** Makes the next upload get `response` without reaching the API. */
function interceptNextUpload(response) {
  const spy = vi.spyOn(api, 'sendRequest').mockImplementation(async (request) => {
    if (!request.file) return FakeApi.prototype.sendRequest.call(api, request);
    spy.mockRestore();
    return response;
  });
}

it('uploads the pages of a document made offline once and in order, after a restart', async () => {
  device.setOnline(false);
  target.documentId = randomUUID();
  await account.editor.saveEdits(home.id, [
    buildCreateEdit('documents', target.documentId, { title: 'Receipt' }),
  ]);
  const keys = await addPages(SAMPLE_JPEG, SAMPLE_JPEG, SAMPLE_JPEG);
  expect(selectUnsentCount(getState())).toBe(4);

  await sessionManager.suspendSession();
  device.setOnline(true);
  ({ account } = await launchApp(device));
  await waitForStatuses([]);

  expect((await fetchServerDocument()).pageKeys).toEqual(keys);
  expect(await device.fileStore.listDirectory('documents/uploads')).toEqual([]);
});

it('stores a page once when its response is lost', async () => {
  const countUploads = () => device.sentRequests.filter((request) => request.file).length;
  device.shouldLoseResponse = (request) => request.file && countUploads() === 1;

  const keys = await addPages(SAMPLE_JPEG);
  await waitForStatuses([]);

  expect(countUploads()).toBe(2);
  expect((await fetchServerDocument()).pageKeys).toEqual(keys);
});

it('keeps the page order when the first page gets a 503', async () => {
  interceptNextUpload({ status: 503 });

  const keys = await addPages(SAMPLE_JPEG, SAMPLE_JPEG);
  await waitForStatuses([]);

  expect((await fetchServerDocument()).pageKeys).toEqual(keys);
});

it('shows the same pages at every step of their upload', async () => {
  const keys = await addPages(SAMPLE_JPEG, SAMPLE_JPEG);
  const seenOrders = new Set();
  account.store.subscribe(() => seenOrders.add(listVisibleKeys().join()));

  await waitForStatuses([]);

  expect([...seenOrders]).toEqual([keys.join()]);
});

it('applies offline additions, removals and a new order in sequence', async () => {
  const removedKey = await home.addPage(target.documentId);
  const keptKey = await home.addPage(target.documentId);
  await account.syncLoop.refreshAll();
  device.setOnline(false);

  const [newKey, removedNewKey] = await addPages(SAMPLE_JPEG, SAMPLE_JPEG);
  await account.files.pageEditor.removePage(target, removedKey);
  await account.files.pageEditor.removePage(target, removedNewKey);
  await account.files.pageEditor.reorderPages(target, [newKey, keptKey]);
  expect(listVisibleKeys()).toEqual([newKey, keptKey]);
  device.setOnline(true);
  await waitForStatuses([]);

  expect((await fetchServerDocument()).pageKeys).toEqual([newKey, keptKey]);
});

it('uploads a PDF', async () => {
  const uri = device.fileStore.addExternalFile('%PDF-1.7 /Type /Page');

  await account.files.pageEditor.addPdf(target, uri);
  await waitForStatuses([]);

  expect(listVisibleKeys()).toHaveLength(1);
});

it('counts queued pages toward MAX_PAGE_COUNT', async () => {
  device.setOnline(false);
  await addPages(...Array(MAX_PAGE_COUNT).fill(SAMPLE_JPEG));

  await expect(addPages(SAMPLE_JPEG)).rejects.toMatchObject({ code: 'page_count_exceeded' });
});

describe('replacing a page of a full document', () => {
  let oldKeys;

  beforeEach(async () => {
    oldKeys = await addPages(...Array(MAX_PAGE_COUNT).fill(SAMPLE_JPEG));
    await waitForStatuses([]);
  });

  function replaceFirstPage() {
    const uri = device.fileStore.addExternalFile(SAMPLE_JPEG);
    return account.files.pageEditor.addPages(target, [uri], [oldKeys[0]]);
  }

  it('uploads the new page after the removal', async () => {
    const [newKey] = await replaceFirstPage();
    await waitForStatuses([]);

    expect((await fetchServerDocument()).pageKeys).toEqual([...oldKeys.slice(1), newKey]);
  });

  it('keeps the old page when the new one cannot be stored', async () => {
    device.fileStore.isFull = true;

    await expect(replaceFirstPage()).rejects.toMatchObject({ name: 'StorageWriteError' });

    expect(listVisibleKeys()).toEqual(oldKeys);
  });
});

it('resolves a replacement that is queued, although its cleanup fails', async () => {
  device.setOnline(false);
  const oldKeys = await addPages(SAMPLE_JPEG);
  const error = new Error('multiRemove failed');
  vi.spyOn(device.storage, 'multiRemove').mockRejectedValueOnce(error);
  const uri = device.fileStore.addExternalFile(SAMPLE_JPEG);

  const newKeys = await account.files.pageEditor.addPages(target, [uri], oldKeys);

  expect(listVisibleKeys()).toEqual(newKeys);
  expect(device.reportedErrors.splice(0)).toEqual([error]);
});

it('leaves no file when the queue cannot be stored', async () => {
  device.storage.isFull = true;

  await expect(addPages(SAMPLE_JPEG)).rejects.toMatchObject({ name: 'StorageWriteError' });

  expect(await device.fileStore.listPaths()).toEqual([]);
});

it("keeps queued pages after a 401 for the same account's next sign-in", async () => {
  device.setOnline(false);
  const keys = await addPages(SAMPLE_JPEG);
  await user.sendRequest('POST', '/auth/logout');
  device.setOnline(true);
  await vi.waitFor(() => expect(device.token).toBeNull());

  await sessionManager.signIn({ email: user.profile.email, password: TEST_PASSWORD });
  account = sessionManager.getAccount();
  await waitForStatuses([]);

  expect(listVisibleKeys()).toEqual(keys);
});

describe('a refused upload', () => {
  it('holds back neither a later page nor an edit when it is 11 MB', async () => {
    const [, secondKey] = await addPages(OVERSIZED_JPEG, SAMPLE_JPEG);
    await account.editor.saveEdits(home.id, [
      buildUpdateEdit('documents', target.documentId, { title: 'Renamed' }),
    ]);
    await waitForStatuses(['failed']);

    expect(getState().uploads).toMatchObject([{ errorCode: 'page_too_large' }]);
    expect(await fetchServerDocument()).toMatchObject({ title: 'Renamed', pageKeys: [secondKey] });
  });

  it("stays too large after a proxy's 413 and a restart", async () => {
    interceptNextUpload({ status: 413 });
    await addPages(SAMPLE_JPEG);
    await waitForStatuses(['failed']);

    await sessionManager.suspendSession();
    ({ account } = await launchApp(device));
    await account.syncLoop.refreshAll();

    expect(getState().uploads).toMatchObject([{ errorCode: 'page_too_large' }]);
    expect(selectRejectedCount(getState())).toBe(1);
  });

  it('returns to its index when it is retried', async () => {
    interceptNextUpload({ status: 413, body: { code: 'storage_allowance_exceeded', message: '' } });
    const keys = await addPages(SAMPLE_JPEG, SAMPLE_JPEG);
    await waitForStatuses(['failed']);

    await account.files.pageEditor.retryFailedUploads(target);
    await waitForStatuses([]);

    expect((await fetchServerDocument()).pageKeys).toEqual(keys);
  });

  it('stays at the index that the user moves it to', async () => {
    const [failedKey, uploadedKey] = await addPages(OVERSIZED_JPEG, SAMPLE_JPEG);
    await waitForStatuses(['failed']);

    await account.files.pageEditor.reorderPages(target, [uploadedKey, failedKey]);
    await waitForStatuses(['failed']);

    expect(listVisibleKeys()).toEqual([uploadedKey, failedKey]);
  });

  it('leaves no file when it is discarded', async () => {
    await addPages(OVERSIZED_JPEG);
    await waitForStatuses(['failed']);

    await account.files.pageEditor.discardFailedUploads(target);

    expect(await device.fileStore.listPaths()).toEqual([]);
  });

  it('is the result of losing access to the home', async () => {
    device.setOnline(false);
    await addPages(SAMPLE_JPEG);
    api.state.commitHome({ ...api.state.homes.get(home.id), members: [] });

    device.setOnline(true);
    await waitForStatuses(['failed']);

    expect(getState().uploads).toMatchObject([{ errorCode: 'access_lost', documentTitle: 'Deed' }]);
  });
});
