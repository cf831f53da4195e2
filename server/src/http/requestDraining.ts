import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

export const DRAIN_TIMEOUT_MS = 20_000;

function trackOpenSockets(server: FastifyInstance): ReadonlySet<Socket> {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

/** The pending results of the handlers of the routes that are registered after this call. */
function trackRunningHandlers(server: FastifyInstance): ReadonlySet<Promise<unknown>> {
  const pendingResults = new Set<Promise<unknown>>();
  server.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function runHandler(request, reply): unknown {
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) {
        const removeResult = (): boolean => pendingResults.delete(result);
        pendingResults.add(result);
        result.then(removeResult, removeResult);
      }
      return result;
    };
  });
  return pendingResults;
}

/**
 * Makes closing the server wait for its requests, for up to DRAIN_TIMEOUT_MS. The onClose hooks
 * that were added before this call run after the wait.
 */
export function registerRequestDraining(server: FastifyInstance): void {
  const httpServer = server.server;
  const openSockets = trackOpenSockets(server);
  const pendingResults = trackRunningHandlers(server);
  let drainTimer: ReturnType<typeof setTimeout> | undefined;
  let drainTimeout = Promise.resolve();

  server.addHook('preClose', (done) => {
    // Clients open connections ahead of need, and Node never counts an unused one as idle.
    for (const socket of openSockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
    drainTimeout = new Promise<void>((resolve) => {
      drainTimer = setTimeout(resolve, DRAIN_TIMEOUT_MS);
    }).then(() => {
      server.log.warn(`closing all connections after DRAIN_TIMEOUT_MS ${DRAIN_TIMEOUT_MS}`);
      httpServer.closeAllConnections();
    });
    done();
  });
  server.addHook('onResponse', (_request, _reply, done) => {
    // Node closes only the connections that are idle at the start, and keeps the others alive.
    if (drainTimer) httpServer.closeIdleConnections();
    done();
  });
  server.addHook('onClose', async () => {
    // Fastify waits for connections only, and a handler outlives that of an aborted request.
    await Promise.race([Promise.allSettled(pendingResults), drainTimeout]);
    clearTimeout(drainTimer);
  });
}
