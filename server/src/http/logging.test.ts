import { PassThrough } from 'node:stream';

import compress from '@fastify/compress';
import { waitUntil } from '@gable/dev/testing/waitUntil';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { buildLoggerOptions, RequestLogController } from './logging';

async function startServer(handleRequest) {
  const entries = [];
  const stream = { write: (line) => entries.push(JSON.parse(line)) };
  const server = Fastify({
    logger: buildLoggerOptions({ level: 'info', stream }),
    logController: new RequestLogController(),
    forceCloseConnections: true,
  });
  await server.register(compress);
  server.get('/share/:token', handleRequest);
  onTestFinished(() => server.close());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function waitForRequestEntries() {
    await waitUntil(() => entries.some((entry) => entry.reqId));
    return entries.filter((entry) => entry.reqId);
  }
  return { url, waitForRequestEntries };
}

it('logs one line for a completed request', async () => {
  const { url, waitForRequestEntries } = await startServer(() => 'ok');

  await fetch(`${url}/share/secret`);

  expect(await waitForRequestEntries()).toMatchObject([
    { msg: 'request completed', request: { route: '/share/:token' }, res: { statusCode: 200 } },
  ]);
});

it('logs an aborted request with its address', async () => {
  const controller = new AbortController();
  const { url, waitForRequestEntries } = await startServer(() => controller.abort());

  await expect(fetch(`${url}/share/secret`, { signal: controller.signal })).rejects.toThrow();

  expect(await waitForRequestEntries()).toMatchObject([
    { msg: 'request aborted', request: { remoteAddress: '127.0.0.1' } },
  ]);
});

it('logs no error when the client disconnects during a compressed response', async () => {
  const body = new PassThrough();
  body.write('x'.repeat(100_000));
  const { url, waitForRequestEntries } = await startServer((_request, reply) =>
    reply.type('text/plain').send(body),
  );
  const response = await fetch(`${url}/share/secret`, { headers: { 'accept-encoding': 'gzip' } });

  await response.body.cancel();
  await waitUntil(() => body.destroyed);

  expect((await waitForRequestEntries()).filter((entry) => entry.level >= 50)).toEqual([]);
});
