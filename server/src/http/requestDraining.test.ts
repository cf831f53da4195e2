import { once } from 'node:events';

import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';

import { DRAIN_TIMEOUT_MS, registerRequestDraining } from './requestDraining';

it('closes the connection of a request that outlasts DRAIN_TIMEOUT_MS', async () => {
  const server = Fastify();
  registerRequestDraining(server);
  server.get('/', () => new Promise(() => {}));
  const outcomes = Promise.allSettled([fetch(await server.listen({ host: '127.0.0.1', port: 0 }))]);
  await once(server.server, 'request');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  await Promise.all([server.close(), vi.advanceTimersByTimeAsync(DRAIN_TIMEOUT_MS)]);

  expect(await outcomes).toMatchObject([{ status: 'rejected' }]);
});
