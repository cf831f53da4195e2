import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { removeDocumentFiles, removeOrphanedFiles } from './fileRemoval';
import { PageStorage } from './PageStorage';
import { DEFAULT_ALLOWANCE_BYTES, getStorageUsage } from './storageAllowance';
import { openDatabase } from '../db/database';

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

it("removes a document's files and their usage", async () => {
  await removeDocumentFiles({ db, pageStorage }, [documentId]);

  expect(await pageStorage.listKeys(home.id)).toEqual([]);
  expect((await getStorageUsage(db, DEFAULT_ALLOWANCE_BYTES, user.profile.id)).usedBytes).toBe(0);
});

it('removes a file that has no row, and keeps the others', async () => {
  await writeFile(pageStorage.getFilePath(home.id, randomUUID(), 'page'), 'orphan');

  await removeOrphanedFiles({ db, pageStorage });

  expect(await pageStorage.listKeys(home.id)).toEqual([pageKey]);
});

it('removes the directory of a home that no longer exists', async () => {
  await runQuery('delete from homes where id = $1', [home.id]);

  await removeOrphanedFiles({ db, pageStorage });

  expect(await pageStorage.listHomeIds()).not.toContain(home.id);
});

it('removes an old staged file, and keeps that of an upload in progress', async () => {
  const stagingDirectory = path.join(storageDirectory, 'staging');
  const recentName = `${Date.now()}-recent`;
  await writeFile(path.join(stagingDirectory, '1000-old'), '');
  await writeFile(path.join(stagingDirectory, recentName), '');

  await removeOrphanedFiles({ db, pageStorage });

  expect(await readdir(stagingDirectory)).toEqual([recentName]);
});
