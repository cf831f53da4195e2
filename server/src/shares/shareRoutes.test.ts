import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';

const logLines = [];
const { server, transport, runQuery } = await setUpTestServer({
  log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
});
const { user, home } = await createOwnerWithHome(transport);

async function shareProject(fields = {}) {
  const projectId = await home.createRecord('projects', { title: 'Replace blower', ...fields });
  const { body } = await user.sendRequest('POST', `/projects/${projectId}/share`);
  return { projectId, token: body.token };
}

function fetchShare(token, accept = 'text/html') {
  return server.inject({ url: `/share/${token}`, headers: { accept } });
}

function backdateLink(projectId, interval) {
  return runQuery(
    'update projects set share_expires = share_expires - $2::interval where id = $1',
    [projectId, interval],
  );
}

describe('an active link', () => {
  it('works for just under 30 days', async () => {
    const { projectId, token } = await shareProject();

    await backdateLink(projectId, '719 hours');

    expect((await fetchShare(token)).statusCode).toBe(200);
  });

  it('shows later edits of the project', async () => {
    const { projectId, token } = await shareProject();

    await home.updateRecord('projects', projectId, { estimateCents: 86_000 });

    expect((await fetchShare(token)).body).toContain('$860.00');
  });

  it.each(['text/html', 'application/json'])('sets the security headers for %s', async (accept) => {
    const { token } = await shareProject();

    expect((await fetchShare(token, accept)).headers).toMatchObject({
      'content-type': `${accept}; charset=utf-8`,
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

  it('shows markup as text', async () => {
    const markup = '</title><script>alert(1)</script>';
    const { token } = await shareProject({ title: markup, scope: markup });

    const { body } = await fetchShare(token);

    expect(body).not.toContain('<script');
    expect(body).toContain('&lt;script&gt;alert(1)');
  });

  it('keeps its token out of the logs', async () => {
    const { token } = await shareProject();

    for (const suffix of ['', '/missing', '%zz', 'x'.repeat(100)]) await fetchShare(token + suffix);
    await server.inject({ method: 'POST', url: `/share/${token}` });

    expect(logLines.join('')).toContain('/share/:token');
    expect(logLines.join('')).not.toContain(token);
  });
});

describe.each([
  ['is older than 30 days', (projectId) => backdateLink(projectId, '720 hours')],
  ['was revoked', (projectId) => user.sendRequest('DELETE', `/projects/${projectId}/share`)],
  ['belongs to a deleted project', (projectId) => home.deleteRecord('projects', projectId)],
  [
    'belongs to a deleted and then restored project',
    async (projectId) => {
      await home.deleteRecord('projects', projectId);
      await home.saveEdits([{ type: 'restore', table: 'projects', recordId: projectId }]);
    },
  ],
  [
    'belongs to a project deleted and restored in one batch',
    (projectId) =>
      home.saveEdits([
        { type: 'delete', table: 'projects', recordId: projectId },
        { type: 'restore', table: 'projects', recordId: projectId },
      ]),
  ],
])('a link that %s', async (_name, invalidateLink) => {
  const { projectId, token } = await shareProject();
  await invalidateLink(projectId);

  it('gets the expired page', async () => {
    expect(await fetchShare(token)).toMatchObject({
      statusCode: 410,
      body: expect.stringContaining('This link has expired'),
    });
  });

  it('gets a JSON error', async () => {
    expect(await transport.sendRequest({ method: 'GET', path: `/share/${token}` })).toMatchObject({
      status: 410,
      body: { code: 'share_expired' },
    });
  });

  it('stays expired when the project is shared again', async () => {
    await user.sendRequest('POST', `/projects/${projectId}/share`);

    expect((await fetchShare(token)).statusCode).toBe(410);
  });
});

it.each(['unknown', 'null', '%00', ''])('answers 410 for the unknown token %j', async (token) => {
  expect((await fetchShare(token)).statusCode).toBe(410);
});
