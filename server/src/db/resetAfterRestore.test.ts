import { randomUUID } from 'node:crypto';

import {
  copyDatabase,
  createEmptyDatabase,
  createTemporaryDatabase,
  dropDatabase,
} from '@gable/dev/server/databases';
import { runQuery } from '@gable/dev/server/runQuery';
import { launchApp } from '@gable/dev/testing/launchApp';
import { requestMagicLink } from '@gable/dev/testing/mail';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { TestHome } from '@gable/dev/testing/TestHome';
import { startTestServer } from '@gable/dev/testing/testServer';
import { createOwnerWithHome, TEST_PASSWORD, TestUser } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { postLogin } from '@gable/mobile/src/services/api/authApi';
import { expect, it, onTestFinished, vi } from 'vitest';

import { resetAfterRestore } from './resetAfterRestore';

const { transport, databaseUrl } = await setUpTestServer();

async function addDelayedJob(jobName) {
  await runQuery(
    databaseUrl,
    "select graphile_worker.add_job($1, run_at => now() + interval '1 day')",
    [jobName],
  );
}

async function listJobNames() {
  const jobs = await runQuery(databaseUrl, 'select task_identifier from graphile_worker.jobs');
  return jobs.map((job) => job.task_identifier);
}

/** A server that clients reach through one transport, before and after a restore. */
async function startRestorableServer() {
  const originalUrl = await createTemporaryDatabase();
  let server = await startTestServer({ databaseUrl: originalUrl });
  let backupUrl;
  onTestFinished(async () => {
    await server.stopServer();
    await dropDatabase(originalUrl);
    if (backupUrl) await dropDatabase(backupUrl);
  });

  return {
    transport: {
      baseUrl: server.url,
      sendRequest: (request) => server.transport.sendRequest(request),
    },
    createBackup: async () => {
      await server.stopServer();
      backupUrl = await copyDatabase(originalUrl);
      server = await startTestServer({ databaseUrl: originalUrl });
    },
    restoreBackup: async () => {
      await server.stopServer();
      await resetAfterRestore(backupUrl);
      server = await startTestServer({ databaseUrl: backupUrl });
    },
  };
}

it('makes a client that was ahead of the backup pull from the start and keep its unsent edit', async () => {
  const server = await startRestorableServer();
  const { user, home } = await createOwnerWithHome(server.transport);
  const login = { email: user.profile.email, password: TEST_PASSWORD };
  await home.createRecord('items', { name: 'Before the backup' });
  await server.createBackup();
  await home.createRecord('items', { name: 'After the backup' });
  const device = new TestDevice(server.transport);
  await device.storeSession(user, home.id);
  const { account, sessionManager } = await launchApp(device);
  await account.syncLoop.refreshAll();
  device.setOnline(false);
  await account.editor.saveEdits(home.id, [
    buildCreateEdit('items', randomUUID(), { name: 'Unsent' }),
  ]);

  await server.restoreBackup();
  device.setOnline(true);
  await vi.waitUntil(() => sessionManager.store.getState().status === 'signedOut', 30_000);
  await sessionManager.signIn(login);
  const { store, syncLoop } = sessionManager.getAccount();
  await syncLoop.refreshAll();

  const { homes, unsentCountByHomeId } = store.getState();
  const items = [...homes.get(home.id).records.items.values()];
  expect(items.map((item) => item.name).sort()).toEqual(['Before the backup', 'Unsent']);
  expect(unsentCountByHomeId.size).toBe(0);
});

it('resets a cursor from before the restore', async () => {
  const { user, home } = await createOwnerWithHome(transport);
  const { nextCursor } = await home.fetchChanges();

  await resetAfterRestore(databaseUrl);

  const login = { email: user.profile.email, password: TEST_PASSWORD };
  const { api } = new TestUser(transport, await postLogin(user.api, login));
  const page = await new TestHome(api, home.id, home.name).fetchChanges(nextCursor);
  expect(page.isReset).toBe(true);
});

it('revokes sessions', async () => {
  const user = await TestUser.signUp(transport);

  await resetAfterRestore(databaseUrl);

  expect((await user.sendRequest('GET', '/me')).status).toBe(401);
});

it('revokes sign-in links', async () => {
  const { token } = await requestMagicLink(transport, 'alex@example.com');

  await resetAfterRestore(databaseUrl);

  expect(
    await transport.sendRequest({ method: 'POST', path: '/auth/magic/redeem', body: { token } }),
  ).toMatchObject({ status: 410 });
});

it('revokes share links', async () => {
  const { user, home } = await createOwnerWithHome(transport);
  const projectId = await home.createRecord('projects', { title: 'New roof' });
  const { body: link } = await user.sendRequest('POST', `/projects/${projectId}/share`);

  await resetAfterRestore(databaseUrl);

  expect((await fetch(link.url)).status).toBe(410);
});

it.each(['send_magic_link', 'send_invite'])('removes a queued %s job', async (jobName) => {
  await addDelayedJob(jobName);

  await resetAfterRestore(databaseUrl);

  expect(await listJobNames()).not.toContain(jobName);
});

it('removes a mail job that was running during the backup', async () => {
  await addDelayedJob('send_invite');
  await runQuery(
    databaseUrl,
    "update graphile_worker._private_jobs set locked_by = 'stopped-worker', locked_at = now()",
  );

  await resetAfterRestore(databaseUrl);

  expect(await listJobNames()).not.toContain('send_invite');
});

it('keeps a queued file removal', async () => {
  await addDelayedJob('remove_home_files');

  await resetAfterRestore(databaseUrl);

  expect(await listJobNames()).toContain('remove_home_files');
});

it('refuses a database into which nothing was restored', async () => {
  const emptyUrl = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(emptyUrl));

  await expect(resetAfterRestore(emptyUrl)).rejects.toThrow('run pg_restore first');
});
