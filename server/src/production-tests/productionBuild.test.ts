import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { inviteToHome } from '@gable/dev/testing/households';
import { setUpDeployment } from '@gable/dev/testing/production/setUpDeployment';
import { TestUser } from '@gable/dev/testing/TestUser';
import { createServerBilling } from '@gable/mobile/src/services/billing/serverBilling';
import { beforeAll, expect, it } from 'vitest';

const runProgram = promisify(execFile);
const { env, server, smtpServer, signInByLink } = await setUpDeployment({ FREE_STORAGE_GB: '3' });
const { transport } = server;

beforeAll(() => server.startProcess());

it('delivers a working magic link over SMTP', async () => {
  expect((await signInByLink('alex@example.com')).profile.email).toBe('alex@example.com');
});

it('delivers an invite over SMTP, with text and HTML parts', async () => {
  const owner = await signInByLink('robin@example.com');

  await inviteToHome(owner, await owner.createHome(), 'sam@example.com');

  expect((await smtpServer.waitForMessage('sam@example.com')).split('\r\n')).toEqual(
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

it('applies the storage allowance that the operator set', async () => {
  const { api } = await signInByLink();

  expect((await createServerBilling(api).restore()).allowanceBytes).toBe(3 * 1024 ** 3);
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

it("revokes sessions with the operator's after-restore command", async () => {
  const user = await TestUser.signUp(transport);

  await runProgram(process.execPath, ['server/dist/afterRestore.js'], { env });

  expect((await user.sendRequest('GET', '/me')).status).toBe(401);
});
