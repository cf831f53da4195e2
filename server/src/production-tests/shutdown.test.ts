import { lockTable } from '@gable/dev/testing/production/databaseFaults';
import { setUpDeployment } from '@gable/dev/testing/production/setUpDeployment';
import { MAX_LONG_POLL_SECONDS } from '@gable/domain';
import { fetchChanges } from '@gable/mobile/src/services/api/homesApi';
import { beforeEach, expect, it } from 'vitest';

const WARN_LEVEL = 40;

const { server, databaseUrl, signInByLink } = await setUpDeployment();
let user, home;

beforeEach(async () => {
  await server.startProcess();
  user = await signInByLink();
  home = await user.createHome();
});

async function startLongPoll(signal) {
  const { nextCursor: cursor } = await home.fetchChanges();
  const options = { cursor, timeoutSeconds: MAX_LONG_POLL_SECONDS, signal };
  const outcomes = Promise.allSettled([fetchChanges(user.api, home.id, options)]);
  // By the time that a later poll has timed out, the first one is waiting.
  await home.fetchChanges(cursor, 0.1);
  return { outcomes };
}

async function terminateServer() {
  const exitCode = await server.stopProcess('SIGTERM');
  const warnings = server.logLines.filter((line) => JSON.parse(line).level >= WARN_LEVEL);
  return { exitCode, warnings };
}

it('finishes a write that is in progress, then exits', async () => {
  const lock = await lockTable(databaseUrl, 'homes');
  const response = user.sendRequest('POST', '/items', { homeId: home.id, name: 'Furnace' });
  await lock.waitForBlockedQuery('update "homes"');

  const termination = terminateServer();
  await server.waitForLogLine('shutting down');
  await lock.releaseLock();

  expect((await response).status).toBe(201);
  expect(await termination).toEqual({ exitCode: 0, warnings: [] });
});

it('exits without a warning after a client aborted its write', async () => {
  const controller = new AbortController();
  const lock = await lockTable(databaseUrl, 'homes');
  const request = { method: 'POST', path: '/items', body: { homeId: home.id, name: 'Furnace' } };
  const outcomes = Promise.allSettled([
    user.api.sendRequest({ ...request, signal: controller.signal }),
  ]);
  await lock.waitForBlockedQuery('update "homes"');
  controller.abort();
  await outcomes;

  const termination = terminateServer();
  await server.waitForLogLine('shutting down');
  await lock.releaseLock();

  expect(await termination).toEqual({ exitCode: 0, warnings: [] });
});

it('answers a waiting long poll, then exits', async () => {
  const { outcomes } = await startLongPoll();

  expect(await terminateServer()).toEqual({ exitCode: 0, warnings: [] });
  expect(await outcomes).toMatchObject([{ status: 'fulfilled' }]);
});

it('exits without a warning after a client aborted its long poll', async () => {
  const controller = new AbortController();
  const { outcomes } = await startLongPoll(controller.signal);
  controller.abort();
  await outcomes;

  expect(await terminateServer()).toEqual({ exitCode: 0, warnings: [] });
});
