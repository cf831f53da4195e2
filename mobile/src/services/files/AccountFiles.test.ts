import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { removeFakeApiFiles } from '@gable/dev/fake-api/FakeFileStorage';
import { launchApp } from '@gable/dev/testing/launchApp';
import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

const api = new FakeApi();
let user, home, device, account, sessionManager, page;

beforeEach(async () => {
  ({ user, home } = await createOwnerWithHome(api));
  const documentId = await home.createRecord('documents', { title: 'Deed' });
  page = { homeId: home.id, documentId, key: await home.addPage(documentId), variant: 'page' };
  device = new TestDevice(api);
  await device.storeSession(user, home.id);
  ({ account, sessionManager } = await launchApp(device));
  await account.syncLoop.refreshAll();
});

afterAll(removeFakeApiFiles);

function loadFile(file, signal) {
  return account.files.pageCache.loadFile(file, signal);
}

function addPage() {
  return account.files.pageEditor.addPages(page, [device.fileStore.addExternalFile(SAMPLE_JPEG)]);
}

function countDownloads() {
  return device.sentRequests.filter((request) => request.onChunk).length;
}

function waitForEmptyFileStore() {
  return vi.waitFor(async () => expect(await device.fileStore.listPaths()).toEqual([]));
}

it('opens a page that was viewed once, offline after a restart', async () => {
  await loadFile(page);
  await sessionManager.suspendSession();
  device.setOnline(false);

  ({ account } = await launchApp(device));

  expect(await loadFile(page)).toMatchObject({ byteCount: SAMPLE_JPEG.length });
});

it('downloads a page once for two callers', async () => {
  await Promise.all([loadFile(page), loadFile(page)]);

  expect(countDownloads()).toBe(1);
});

it('skips a download whose caller has aborted', async () => {
  await expect(loadFile(page, AbortSignal.abort())).rejects.toMatchObject({ reason: 'aborted' });

  expect(countDownloads()).toBe(0);
});

it('keeps no part of an interrupted download', async () => {
  device.shouldLoseResponse = (request) => Boolean(request.onChunk);

  await expect(loadFile(page)).rejects.toMatchObject({ name: 'NetworkError' });

  expect(await device.fileStore.listPaths()).toEqual([]);
});

it('downloads neither a page that it has uploaded nor its thumbnail', async () => {
  const [key] = await addPage();
  await vi.waitFor(() => expect(account.store.getState().uploads).toEqual([]));

  await loadFile({ ...page, key });
  await loadFile({ ...page, key, variant: 'thumbnail' });

  expect(countDownloads()).toBe(0);
});

it('deletes a cached page that another phone has removed', async () => {
  await loadFile(page);

  await user.sendRequest('DELETE', `/pages/${page.key}`);

  await waitForEmptyFileStore();
});

it('deletes the cached pages of a lost home', async () => {
  await loadFile(page);

  api.state.commitHome({ ...api.state.homes.get(home.id), members: [] });
  await account.syncLoop.refreshAll();

  await waitForEmptyFileStore();
});

it('deletes the cached pages after a 401', async () => {
  await loadFile(page);

  await user.sendRequest('POST', '/auth/logout');
  await account.syncLoop.refreshAll();

  await waitForEmptyFileStore();
});

it('leaves no cached, queued or temporary file after sign-out', async () => {
  await loadFile(page);
  device.setOnline(false);
  await addPage();
  await account.files.temporaryFiles.writeText('Expenses.csv', 'Date,Amount');

  await sessionManager.signOut();

  expect(await device.fileStore.listPaths()).toEqual([]);
});

it('leaves no file of a download that is running at sign-out', async () => {
  await Promise.allSettled([loadFile(page), sessionManager.signOut()]);

  expect(await device.fileStore.listPaths()).toEqual([]);
});

it("removes path separators from a temporary file's name", async () => {
  const file = await account.files.temporaryFiles.writeText('../Côté 1/2.csv', '');

  expect(file.name).toBe('Côté 1 2.csv');
});
