import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { copyOcrAssets } from '../commands/copyOcrAssets';
import { runExpo } from '../commands/expoCli';

interface PreviewServer {
  /** Opens the preview against the API at `apiUrl`. */
  url: string;
  stopServer: () => Promise<void>;
}

/** Serves a release build of the preview. `SKIP_PREVIEW_BUILD=1` reuses the last build. */
export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  if (!process.env.SKIP_PREVIEW_BUILD) {
    await copyOcrAssets();
    await runExpo('dev', ['export', '--platform', 'web']);
  }
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.resolve('dev/dist') });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url: `${origin}/?apiPort=${new URL(apiUrl).port}`, stopServer: () => server.close() };
}
