import { sql } from 'drizzle-orm';

import { emptyResponseSchema } from './schemas';
import type { Server, ServerContext } from '../serverContext';

export function registerHealthRoute(server: Server, { db }: ServerContext): void {
  server.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'warn',
      schema: {
        summary: 'Answer 204 when the database does',
        response: { 204: emptyResponseSchema },
      },
    },
    async (_request, reply) => {
      await db.execute(sql`select 1`);
      return reply.status(204).send();
    },
  );
}
