import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { createTemporaryDatabase, dropDatabase } from '@gable/dev/server/databases';
import { inviteToHome } from '@gable/dev/testing/households';
import { findFreePort } from '@gable/dev/testing/testServer';
import { TestUser } from '@gable/dev/testing/TestUser';
import { createHttpTransport } from '@gable/mobile/src/services/api/httpTransport';
import { createServerBilling } from '@gable/mobile/src/services/billing/serverBilling';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

const runProgram = promisify(execFile);
const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };

const [port, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
const transport = createHttpTransport(`http://127.0.0.1:${port}`);
const env = {
  DATABASE_URL: await createTemporaryDatabase(),
  PUBLIC_URL: 'https://gable.example',
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  MAIL_FROM: 'Gable <mail@gable.example>',
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'gable-storage-')),
  PORT: String(port),
};

const messageByRecipient = new Map();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: async (stream, { envelope }, acceptMessage) => {
    // Undoes the quoted-printable encoding of line breaks and equals signs.
    const message = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
    messageByRecipient.set(envelope.rcptTo[0].address, message);
    acceptMessage();
  },
});
let serverProcess;

beforeAll(async () => {
  await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
  await runProgram(process.execPath, ['--import=tsx', 'build.ts'], { cwd: 'server' });
  serverProcess = spawn(process.execPath, ['server/dist/main.js'], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await vi.waitFor(() => transport.sendRequest({ method: 'GET', path: '/health' }), WAIT_OPTIONS);
});

afterAll(async () => {
  if (serverProcess?.kill()) await once(serverProcess, 'exit');
  smtpServer.close();
  await dropDatabase(env.DATABASE_URL);
  await rm(env.STORAGE_DIRECTORY, { recursive: true });
});

function waitForMessage(email) {
  return vi.waitUntil(() => messageByRecipient.get(email), WAIT_OPTIONS);
}

async function signInByLink(email) {
  await transport.sendRequest({ method: 'POST', path: '/auth/magic', body: { email } });
  const [, token] = /^https:\/\/gable\.example\/sign-in\?token=(\S+)/m.exec(
    await waitForMessage(email),
  );
  const { body } = await transport.sendRequest({
    method: 'POST',
    path: '/auth/magic/redeem',
    body: { token },
  });
  return new TestUser(transport, body);
}

it('delivers a working magic link over SMTP', async () => {
  expect((await signInByLink('alex@example.com')).profile.email).toBe('alex@example.com');
});

it('delivers an invite over SMTP, with text and HTML parts', async () => {
  const owner = await signInByLink('robin@example.com');

  await inviteToHome(owner, await owner.createHome(), 'sam@example.com');

  expect((await waitForMessage('sam@example.com')).split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Gable <mail@gable.example>',
      'Subject: robin invited you to Maple Street on Gable',
      'Content-Type: text/plain; charset=utf-8',
      'Content-Type: text/html; charset=utf-8',
    ]),
  );
});

it('serves the privacy page', async () => {
  expect(await (await fetch(`${transport.baseUrl}/privacy`)).text()).toContain('ML Kit');
});

it("restores the plan that the operator's command set", async () => {
  const { api, profile } = await TestUser.signUp(transport);

  await runProgram(process.execPath, ['server/dist/setPlan.js', profile.email, 'plus'], { env });

  expect(await createServerBilling(api).restore()).toMatchObject({
    planId: 'plus',
    allowanceBytes: 200 * 1024 ** 3,
  });
});

it.each([
  [['unknown@example.com', 'plus'], 'No account has the email unknown@example.com'],
  [['alex@example.com', 'gold'], 'Usage:'],
])('refuses the plan command with the arguments %j', async (commandArguments, message) => {
  await expect(
    runProgram(process.execPath, ['server/dist/setPlan.js', ...commandArguments], { env }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
