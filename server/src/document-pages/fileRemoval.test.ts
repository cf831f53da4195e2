import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { removeDocumentFiles, removeHomeFiles, removeOrphanedFiles } from './fileRemoval';
import { PageStorage } from './PageStorage';
import { DEFAULT_ALLOWANCE_BYTES, getStorageUsage } from './storageAllowance';
import { openDatabase } from '../db/database';
import { enqueueJob } from '../jobs/enqueueJob';

const { server, transport, databaseUrl, storageDirectory, runQuery } = await setUpTestServer();
const db = openDatabase(databaseUrl, server.log);
const pageStorage = new PageStorage(storageDirectory);
let user, home, documentId, pageKey;

afterAll(() => db.$client.end());

beforeEach(async () => {
  ({ user, home } = await createOwnerWithHome(transport));
  documentId = await home.createRecord('documents', { title: 'Deed' });
  pageKey = await home.addPage(documentId);
});

function isPageStored() {
  return existsSync(pageStorage.getFilePath(home.id, pageKey, 'page'));
}

it("removes a document's files and their usage", async () => {
  await removeDocumentFiles({ db, pageStorage }, [documentId]);

  expect(isPageStored()).toBe(false);
  expect((await getStorageUsage(db, DEFAULT_ALLOWANCE_BYTES, user.profile.id)).usedBytes).toBe(0);
});

it('keeps a file that the database has no row for', async () => {
  await runQuery('delete from document_files where key = $1', [pageKey]);

  await removeOrphanedFiles({ db, pageStorage });

  expect(isPageStored()).toBe(true);
});

it('keeps the files of a home that the database has no row for', async () => {
  await runQuery('delete from homes where id = $1', [home.id]);

  await removeOrphanedFiles({ db, pageStorage });

  expect(isPageStored()).toBe(true);
});

it('finishes an interrupted removal of a page', async () => {
  await runQuery('update document_files set removed_at = now() where key = $1', [pageKey]);

  await removeOrphanedFiles({ db, pageStorage });

  expect(isPageStored()).toBe(false);
});

it('finishes an interrupted deletion of a home in a job', async () => {
  await runQuery('delete from homes where id = $1', [home.id]);

  await enqueueJob(db, 'remove_home_files', home.id);

  await expect.poll(isPageStored, { timeout: 10_000 }).toBe(false);
});

it('keeps the files of a home that exists when its removal runs', async () => {
  await removeHomeFiles({ db, pageStorage }, home.id);

  expect(isPageStored()).toBe(true);
});

it('removes an old staged file, and keeps that of an upload in progress', async () => {
  const stagingDirectory = path.join(storageDirectory, 'staging');
  const recentName = `${Date.now()}-recent`;
  await writeFile(path.join(stagingDirectory, '1000-old'), '');
  await writeFile(path.join(stagingDirectory, recentName), '');

  await removeOrphanedFiles({ db, pageStorage });

  expect(await readdir(stagingDirectory)).toEqual([recentName]);
});
