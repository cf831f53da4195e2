import type { FastifyInstance } from 'fastify';

export const DRAIN_TIMEOUT_MS = 20_000;

/** While the server closes, ends each connection after its response, or at the timeout. */
export function registerConnectionDraining(server: FastifyInstance): void {
  const httpServer = server.server;
  let drainTimer: ReturnType<typeof setTimeout> | undefined;

  server.addHook('preClose', (done) => {
    drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    done();
  });
  server.addHook('onResponse', (_request, _reply, done) => {
    // Node closes only the connections that are idle at the start, and keeps the others alive.
    if (drainTimer) httpServer.closeIdleConnections();
    done();
  });
  server.addHook('onClose', (_server, done) => {
    clearTimeout(drainTimer);
    done();
  });
}
