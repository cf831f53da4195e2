import { runQuery } from '@gable/dev/server/runQuery';
import { setUpDeployment } from '@gable/dev/testing/production/setUpDeployment';
import { TEST_PASSWORD, TestUser } from '@gable/dev/testing/TestUser';
import { beforeAll, expect, it } from 'vitest';

const EMAIL = 'alex@example.com';
const DOCUMENT_TEXT = 'Safe combination';

const { server, databaseUrl, requestMagicLink } = await setUpDeployment();
const { transport } = server;
let link, user, share;

function postJson(path, body) {
  return transport.sendRequest({ method: 'POST', path, body });
}

/** The error of a violated constraint quotes the query's parameters and the row. */
function addConstraint(tableName, condition) {
  return runQuery(databaseUrl, `alter table ${tableName} add check (${condition}) not valid`);
}

beforeAll(async () => {
  await server.startProcess();
  link = await requestMagicLink(EMAIL);
  await transport.sendRequest({ method: 'GET', path: `/sign-in?token=${link.token}` });
  const redemption = await postJson('/auth/magic/redeem', { email: EMAIL, code: link.code });
  user = new TestUser(transport, redemption.body);
  await user.sendRequest('PUT', '/me/password', { newPassword: TEST_PASSWORD });

  const home = await user.createHome();
  const projectId = await home.createRecord('projects', { title: 'Roof' });
  share = (await user.sendRequest('POST', `/projects/${projectId}/share`)).body;
  for (const suffix of ['', '/missing', '%zz']) {
    await user.sendRequest('GET', `/share/${share.token}${suffix}`);
  }

  const document = { homeId: home.id, title: DOCUMENT_TEXT, ocrText: DOCUMENT_TEXT };
  await user.sendRequest('POST', '/documents', document);
  await addConstraint('documents', 'false');
  await user.sendRequest('POST', '/documents', document);

  await addConstraint('magic_links', 'code_hash is null');
  await postJson('/auth/magic', { email: EMAIL });
  await server.waitForLogLine('Failed task');
  await server.stopProcess('SIGTERM');
});

it('writes each line as JSON with a level, a time and a message', () => {
  for (const line of server.logLines) {
    expect(Object.keys(JSON.parse(line))).toEqual(expect.arrayContaining(['level', 'time', 'msg']));
  }
});

it('names the cause of a failed request', () => {
  expect(server.logLines.find((line) => line.includes('request failed'))).toContain(
    'violates check constraint',
  );
});

it.each([
  ['bearer token', () => user.token],
  ['sign-in token', () => link.token],
  ['share token', () => share.token],
  ['sign-in code', () => new RegExp(`(?<![\\d.]|"pid":)${link.code}(?!\\d)`)],
  ['hash of a code', () => /params:/],
  ['password', () => TEST_PASSWORD],
  ['email address', () => EMAIL],
  ['document text', () => DOCUMENT_TEXT],
])('logs no %s', (_name, getPattern) => {
  expect(server.logLines.join('\n')).not.toMatch(getPattern());
});
