import { randomBytes } from 'node:crypto';

import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';

import { sendPdf } from './sendPdf';

async function startPdfServer(drawPages) {
  const server = Fastify({ forceCloseConnections: true });
  server.get('/', (_request, reply) =>
    sendPdf(reply, { title: 'Test', fileName: 'test.pdf' }, drawPages),
  );
  onTestFinished(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

it('stops drawing when the client disconnects', async () => {
  const drawPages = vi.fn(async ({ document, addPage }) => {
    for (;;) {
      await addPage();
      document.addContent(`% ${randomBytes(10_000).toString('hex')}`);
    }
  });
  const response = await fetch(await startPdfServer(drawPages));
  await vi.waitFor(() => expect(drawPages).toHaveBeenCalled(), { timeout: 15_000 });

  await response.body.cancel();

  await expect(drawPages.mock.results[0].value).rejects.toThrow('aborted');
});

it('aborts the response when drawing fails, so that no partial file looks complete', async () => {
  const url = await startPdfServer(async ({ addPage }) => {
    await addPage();
    throw new Error('drawing failed');
  });

  await expect(fetch(url).then((response) => response.arrayBuffer())).rejects.toThrow();
});
