import { readdir } from 'node:fs/promises';

import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { readMagicLink } from '@gable/dev/testing/mail';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome, TestUser } from '@gable/dev/testing/TestUser';
import { getRecordName, TABLE_NAMES } from '@gable/domain';
import { beforeAll, describe, expect, it } from 'vitest';

const { transport, runQuery, storageDirectory } = await setUpTestServer();

async function runPurgeJob() {
  await runQuery("select graphile_worker.add_job('purge_expired_data')");
  await expect
    .poll(
      () =>
        runQuery(
          "select last_error from graphile_worker.jobs where task_identifier = 'purge_expired_data'",
        ),
      { timeout: 30_000 },
    )
    .toEqual([]);
}

async function createDocumentWithPage() {
  const { user, home } = await createOwnerWithHome(transport);
  const documentId = await home.createRecord('documents', { title: 'Deed', ocrText: 'Lot 7' });
  return { user, home, documentId, pageKey: await home.addPage(documentId) };
}

/** Marks every record of the home's table as deleted `dayCount` days ago. */
function setDeletionAge(home, tableName, dayCount) {
  const sqlName = tableName.replace(/[A-Z]/, (letter) => `_${letter.toLowerCase()}`);
  return runQuery(
    `update ${sqlName} set deleted_at = now() - $1 * interval '24 hours' where home_id = $2`,
    [dayCount, home.id],
  );
}

async function isFileStored(key) {
  return (await readdir(storageDirectory, { recursive: true })).some((path) => path.includes(key));
}

describe('the purge job', () => {
  it('keeps a document within the restore window', async () => {
    const { home, documentId, pageKey } = await createDocumentWithPage();
    await setDeletionAge(home, 'documents', 29.9);

    await runPurgeJob();

    expect((await home.fetchState()).records.documents.get(documentId).title).toBe('Deed');
    expect(await isFileStored(pageKey)).toBe(true);
  });

  it('replaces an expired document with a tombstone', async () => {
    const { home, documentId } = await createDocumentWithPage();
    await setDeletionAge(home, 'documents', 30.1);
    const { nextCursor } = await home.fetchChanges();

    await runPurgeJob();

    expect((await home.fetchChanges(nextCursor)).records.documents).toMatchObject([
      { id: documentId, title: 'Deleted', ocrText: '', pageKeys: [] },
    ]);
  });

  it("removes an expired document's files", async () => {
    const { home, pageKey } = await createDocumentWithPage();
    await setDeletionAge(home, 'documents', 30.1);

    await runPurgeJob();

    expect(await isFileStored(pageKey)).toBe(false);
  });

  describe('with expired records in every table', () => {
    let home;

    beforeAll(async () => {
      home = (await seedDemoHousehold(transport)).triplex;
      await home.createRecord('projects', { title: 'Roof' });
      await home.createRecord('documents', { title: 'Deed' });
      for (const tableName of TABLE_NAMES) await setDeletionAge(home, tableName, 31);
    });

    it('erases all of them', async () => {
      await runPurgeJob();

      const { records } = await home.fetchChanges();
      expect(new Set(Object.values(records).flat().map(getRecordName))).toEqual(
        new Set(['Deleted', '']),
      );
    });

    it('changes nothing in a second run', async () => {
      await runPurgeJob();
      const { nextCursor } = await home.fetchChanges();

      await runPurgeJob();

      expect((await home.fetchChanges()).nextCursor).toBe(nextCursor);
    });
  });

  it("erases an expired item's service events and photos, but not its other documents", async () => {
    const { home } = await createOwnerWithHome(transport);
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    await home.createRecord('serviceEvents', {
      itemId,
      description: 'Tune-up',
      date: '2025-03-01',
    });
    await home.createRecord('documents', { itemId, title: 'Photo', type: 'photo' });
    await home.createRecord('documents', { itemId, title: 'Receipt', type: 'receipt' });
    await setDeletionAge(home, 'items', 31);

    await runPurgeJob();

    const { records } = await home.fetchChanges();
    expect(records.serviceEvents.map(getRecordName)).toEqual(['Deleted']);
    expect(records.documents.map(getRecordName).sort()).toEqual(['Deleted', 'Receipt']);
  });

  it('removes expired sessions and links', async () => {
    const { profile } = await TestUser.signUp(transport);
    await readMagicLink(transport, profile.email);
    await runQuery("update sessions set last_used_at = '2020-01-01' where user_id = $1", [
      profile.id,
    ]);
    await runQuery("update magic_links set expires_at = '2020-01-01' where email = $1", [
      profile.email,
    ]);

    await runPurgeJob();

    expect(
      await runQuery(
        'select id from sessions where user_id = $1 union select id from magic_links where email = $2',
        [profile.id, profile.email],
      ),
    ).toEqual([]);
  });

  it('removes a file whose removal was interrupted', async () => {
    const { pageKey } = await createDocumentWithPage();
    await runQuery('update document_files set removed_at = now() where key = $1', [pageKey]);

    await runPurgeJob();

    expect(await isFileStored(pageKey)).toBe(false);
  });
});

it('removes the records and files of a deleted home', async () => {
  const { user, house } = await seedDemoHousehold(transport);
  const pageKey = await house.addPage(await house.createRecord('documents', { title: 'Deed' }));

  await user.sendRequest('DELETE', `/homes/${house.id}`, { confirmationName: house.name });

  expect(await runQuery('select id from items where home_id = $1', [house.id])).toEqual([]);
  expect(await isFileStored(pageKey)).toBe(false);
});

it('removes the homes and files of a deleted account', async () => {
  const { user, home, pageKey } = await createDocumentWithPage();

  await user.sendRequest('DELETE', '/me');

  expect(await runQuery('select id from homes where id = $1', [home.id])).toEqual([]);
  expect(await isFileStored(pageKey)).toBe(false);
});
