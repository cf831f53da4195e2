import Fastify from 'fastify';
import { expect, it } from 'vitest';

import { registerSecurityHeaders } from './securityHeaders';

it('sets the security headers on an error response too', async () => {
  const server = Fastify();
  registerSecurityHeaders(server);

  expect((await server.inject('/missing')).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
});
