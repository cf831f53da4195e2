import cors from '@fastify/cors';
import { buildServer, type ServerOptions } from '@gable/server/buildServer';
import type { Server } from '@gable/server/serverContext';

/** The production server, plus CORS for the browser preview. */
export async function buildDevServer(options: ServerOptions): Promise<Server> {
  const server = await buildServer(options);
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 3600,
  });
  return server;
}
