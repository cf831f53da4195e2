import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Used in place of @fastify/helmet, which builds the middleware again for every request. */
export function registerSecurityHeaders(server: FastifyInstance): void {
  const setHelmetHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) => {
    // The phones' HTTP stacks cache on disk whatever a response does not forbid.
    reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
