import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runQuery } from '@gable/dev/server/runQuery';
import { inviteToHome } from '@gable/dev/testing/households';
import { lockTable, terminateConnections } from '@gable/dev/testing/production/databaseFaults';
import { setUpDeployment } from '@gable/dev/testing/production/setUpDeployment';
import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { waitUntil } from '@gable/dev/testing/waitUntil';
import { buildCreateEdit } from '@gable/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

const JOB_TABLE = 'graphile_worker._private_jobs';

const { server, smtpServer, databaseUrl, storageDirectory, signInByLink } = await setUpDeployment();
let user, home, documentId;

async function startServerWithHome() {
  await server.startProcess();
  user = await signInByLink();
  home = await user.createHome();
  documentId = await home.createRecord('documents', { title: 'Deed' });
}

async function fetchPageKeys() {
  return (await home.fetchRecords('documents'))[0].pageKeys;
}

async function sendInvite() {
  const email = `${randomUUID()}@example.com`;
  await inviteToHome(user, home, email);
  return email;
}

async function killAndRestartServer() {
  await server.stopProcess('SIGKILL');
  await server.startProcess();
}

describe.each([
  ['the server is killed', killAndRestartServer],
  ['PostgreSQL drops every connection', () => terminateConnections(databaseUrl)],
])('when %s', (_name, injectFault) => {
  beforeEach(startServerWithHome);

  /** Injects the fault at the last statement before the commit: the new revision of the home. */
  async function interruptRequest(sendRequest) {
    const lock = await lockTable(databaseUrl, 'homes');
    const outcomes = Promise.allSettled([sendRequest()]);
    await lock.waitForBlockedQuery('update "homes"');
    await injectFault();
    await lock.releaseLock();
    expect(await outcomes).toMatchObject([{ status: 'rejected' }]);
  }

  it('keeps an acknowledged write, and applies the replay of an interrupted one once', async () => {
    await home.createRecord('items', { name: 'Boiler' });
    const mutation = {
      ...buildCreateEdit('items', randomUUID(), { name: 'Sofa' }),
      id: randomUUID(),
    };
    await interruptRequest(() => home.sendMutations([mutation]));

    await home.sendMutations([mutation]);

    const items = await home.fetchRecords('items');
    expect(items.map((item) => item.name).sort()).toEqual(['Boiler', 'Sofa']);
  });

  it('keeps an acknowledged page, and stores the replay of an interrupted one once', async () => {
    const firstKey = await home.addPage(documentId);
    const uploadSecondPage = () => home.addFile(documentId, 'page', SAMPLE_JPEG, 'second-page');
    await interruptRequest(uploadSecondPage);

    const secondKey = await uploadSecondPage();

    expect(await fetchPageKeys()).toEqual([firstKey, secondKey]);
    expect(await home.downloadFile(`/pages/${firstKey}`)).toEqual(SAMPLE_JPEG);
    expect(await home.downloadFile(`/pages/${secondKey}`)).toEqual(SAMPLE_JPEG);
  });
});

describe('after PostgreSQL dropped every connection', () => {
  beforeEach(startServerWithHome);

  it('wakes a long poll through a new LISTEN connection', async () => {
    const changesPath = `/homes/${home.id}/changes?cursor=${(await home.fetchChanges()).nextCursor}`;
    await terminateConnections(databaseUrl);
    const listenerQuery = `select from pg_stat_activity
      where datname = current_database() and query = 'listen home_changes' and state = 'idle'`;
    await waitUntil(async () => (await runQuery(databaseUrl, listenerQuery)).length === 1);
    // The client times out after 15 s, so only a notification ends this request in time.
    const response = user.sendRequest('GET', `${changesPath}&timeoutSeconds=25`);
    await user.sendRequest('GET', `${changesPath}&timeoutSeconds=0.1`);

    await home.createRecord('items', { name: 'Furnace' });

    expect((await response).body.records).toMatchObject({ items: [{ name: 'Furnace' }] });
  });

  it('still sends mail when a job was recording its result', async () => {
    const heldMessage = smtpServer.holdNextMessage();
    await sendInvite();
    const acceptMessage = await heldMessage;
    const lock = await lockTable(databaseUrl, JOB_TABLE);
    acceptMessage();
    await lock.waitForBlockedQuery('delete from');
    await terminateConnections(databaseUrl);
    await lock.releaseLock();

    const email = await sendInvite();

    expect(await smtpServer.waitForMessage(email)).toContain('invited you');
  });
});

describe('an acknowledged invite', () => {
  beforeEach(startServerWithHome);

  async function waitForInviteJob(email) {
    const jobQuery = `select from ${JOB_TABLE}
      where payload->>'rowId' = (select id::text from memberships where invited_email = $1)`;
    await waitUntil(async () => (await runQuery(databaseUrl, jobQuery, [email])).length === 0);
  }

  it('is mailed once after an SMTP outage', async () => {
    await smtpServer.stopListening();
    const email = await sendInvite();
    await server.waitForLogLine('ECONNREFUSED');

    await smtpServer.startListening();

    await waitForInviteJob(email);
    expect(smtpServer.listMessages(email)).toHaveLength(1);
  });

  it('is mailed 5 minutes after the server was killed while sending it', async () => {
    const heldMessage = smtpServer.holdNextMessage();
    const email = await sendInvite();
    await heldMessage;
    await server.stopProcess('SIGKILL');

    await runQuery(databaseUrl, `update ${JOB_TABLE} set locked_at = locked_at - interval '5 min'`);
    await server.startProcess();

    await waitForInviteJob(email);
    expect(smtpServer.listMessages(email)).toHaveLength(1);
  });
});

describe.each(['staging', 'homes'])('while the %s directory refuses writes', (directoryName) => {
  const directory = path.join(storageDirectory, directoryName);

  beforeAll(startServerWithHome);

  /** Root ignores file modes, but nobody can write below a regular file. */
  async function runWithoutDirectory(sendRequest) {
    await rename(directory, `${directory}.original`);
    await writeFile(directory, '');
    try {
      return await sendRequest();
    } finally {
      await rm(directory);
      await rename(`${directory}.original`, directory);
    }
  }

  it('answers an upload with 500, and stores its later replay once', async () => {
    const uploadPage = () => home.addFile(documentId, 'page', SAMPLE_JPEG, 'first-page');
    await expect(runWithoutDirectory(uploadPage)).rejects.toMatchObject({ status: 500 });

    const key = await uploadPage();

    expect(await fetchPageKeys()).toEqual([key]);
    expect(await home.downloadFile(`/pages/${key}`)).toEqual(SAMPLE_JPEG);
  });

  it('saves records', async () => {
    await runWithoutDirectory(() => home.createRecord('items', { name: 'Furnace' }));

    expect(await home.fetchRecords('items')).toMatchObject([{ name: 'Furnace' }]);
  });
});
