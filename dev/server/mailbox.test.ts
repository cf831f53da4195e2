import { expect, it, vi } from 'vitest';

import { consoleMailer } from './mailbox';
import { requestMagicLink } from '../testing/mail';
import { setUpTestServer } from '../testing/setUpTestServer';

const { server, transport } = await setUpTestServer({ mailer: consoleMailer });

it('prints the link and the code to the console', async () => {
  const logSpy = vi.spyOn(console, 'log').mockImplementation(() => {});

  const { url, code } = await requestMagicLink(transport, 'alex@example.com');

  expect(logSpy.mock.lastCall[0].split(/\s+/)).toEqual(expect.arrayContaining([url, code]));
});

it('hides the mailbox from a caller that is not on loopback', async () => {
  const response = await server.inject({
    url: '/dev/mail?to=alex@example.com',
    remoteAddress: '192.0.2.1',
  });

  expect(response.statusCode).toBe(404);
});
