import { magicLinkRequestSchema, redemptionInputSchema, redemptionSchema } from '@gable/domain';

import { readBearerToken } from './authentication';
import { requestMagicLink } from './magicLinks';
import { countAttempt, type RateLimit } from './rateLimits';
import { redeemMagicLink } from './redeemMagicLink';
import { runTransaction } from '../db/database';
import { emptyResponseSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';

const MAGIC_LINKS_PER_IP: RateLimit = {
  name: 'magic_link_ip',
  maxAttemptCount: 100,
  windowSeconds: 15 * 60,
};

export function registerMagicLinkRoutes(server: Server, context: ServerContext): void {
  const { db, authenticator } = context;

  server.post(
    '/auth/magic',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Email a sign-in link and code',
        body: magicLinkRequestSchema,
        response: { 202: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await countAttempt(db, MAGIC_LINKS_PER_IP, request.ip);
      await runTransaction(db, (transaction) => requestMagicLink(transaction, request.body));
      return reply.status(202).send();
    },
  );

  server.post(
    '/auth/magic/redeem',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with an emailed token or code, and confirm the address',
        body: redemptionInputSchema,
        response: { 200: redemptionSchema },
      },
    },
    async (request) => {
      const token = readBearerToken(request);
      const session = await authenticator.findSession(request);
      const bearer = token && session ? { token, userId: session.userId } : null;
      return redeemMagicLink(context, request.body, bearer);
    },
  );
}
