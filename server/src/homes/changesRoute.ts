import { changesPageSchema, MAX_LONG_POLL_SECONDS } from '@gable/domain';
import { z } from 'zod';

import { idParamsSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';
import { CURSOR_PATTERN, readChanges } from './changesFeed';

const changesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(CURSOR_PATTERN, 'Pass the nextCursor of an earlier page.')
    .or(z.literal(''))
    .default(''),
  timeoutSeconds: z.coerce.number().min(0).max(MAX_LONG_POLL_SECONDS).default(0),
});

export function registerChangesRoute(server: Server, context: ServerContext): void {
  const { db, changeNotifier, authenticator } = context;

  server.get(
    '/homes/:id/changes',
    {
      schema: {
        summary: 'Get or wait for the changes after a cursor',
        params: idParamsSchema,
        querystring: changesQuerySchema,
        response: { 200: changesPageSchema },
      },
    },
    async (request, reply) => {
      const caller = { homeId: request.params.id, userId: request.session.userId };
      const { cursor, timeoutSeconds } = request.query;
      const deadline = Date.now() + timeoutSeconds * 1000;

      while (Date.now() < deadline && !changeNotifier.isStopped) {
        // The watch starts before the read, so that a change between the two is not missed.
        const watch = changeNotifier.watchHome(caller.homeId, deadline - Date.now());
        reply.raw.once('close', watch.cancelWatch);
        try {
          const page = await readChanges(db, caller, cursor);
          if (page.nextCursor !== cursor) return page;
          await watch.notification;
          // The app aborts its poll for each edit. Nobody would receive a response.
          if (request.socket.destroyed) return reply.hijack();
        } finally {
          reply.raw.off('close', watch.cancelWatch);
          watch.cancelWatch();
        }
        // The token may have been revoked during the wait. The next read checks membership.
        await authenticator.requireSession(request);
      }
      return readChanges(db, caller, cursor);
    },
  );
}
