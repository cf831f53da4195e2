import {
  assertOwner,
  createListSchema,
  idSchema,
  inviteInputSchema,
  inviteSchema,
  membershipSchema,
} from '@gable/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { acceptInvite, declineInvite, listReceivedInvites, sendInvite } from './invites';
import { listMemberships } from './memberQueries';
import { removeMembership, transferOwnership } from './membershipChanges';
import { memberships } from '../db/schema/homes';
import { getHomeAccess } from '../homes/homeAccess';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';

export function registerMemberRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/invites',
    {
      schema: {
        summary: 'Invite an email address to a home, or send its invite again',
        body: inviteInputSchema,
        response: { 201: membershipSchema },
      },
    },
    async ({ body, session }, reply) => {
      const caller = { homeId: body.homeId, userId: session.userId };
      return reply.status(201).send(await sendInvite(context, caller, body.email));
    },
  );

  server.get(
    '/invites',
    {
      schema: {
        summary: "List the caller's pending invites",
        response: { 200: createListSchema(inviteSchema) },
      },
    },
    async ({ session }) => ({
      data: await listReceivedInvites(context, session.userId),
      nextCursor: null,
    }),
  );

  server.post(
    '/invites/:id/accept',
    {
      schema: {
        summary: 'Accept an invite',
        params: idParamsSchema,
        response: { 200: membershipSchema },
      },
    },
    ({ params, session }) => acceptInvite(context, params.id, session.userId),
  );

  server.post(
    '/invites/:id/decline',
    {
      schema: {
        summary: 'Decline an invite',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, session }, reply) => {
      await declineInvite(context, params.id, session.userId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/members',
    {
      schema: {
        summary: "List a home's members and pending invites, for its owner",
        querystring: z.object({ homeId: idSchema }),
        response: { 200: createListSchema(membershipSchema) },
      },
    },
    async ({ query, session }) => {
      const { home } = await getHomeAccess(context.db, query.homeId, session.userId);
      assertOwner(home, session.userId);
      return {
        data: await listMemberships(context.db, eq(memberships.homeId, home.id)),
        nextCursor: null,
      };
    },
  );

  server.patch(
    '/members/:id',
    {
      schema: {
        summary: 'Transfer the home to a member',
        params: idParamsSchema,
        body: z.strictObject({ role: z.literal('owner') }),
        response: { 200: membershipSchema },
      },
    },
    ({ params, session }) => transferOwnership(context, params.id, session.userId),
  );

  server.delete(
    '/members/:id',
    {
      schema: {
        summary: 'Revoke a member, cancel an invite, or leave a home',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, session }, reply) => {
      await removeMembership(context, params.id, session.userId);
      return reply.status(204).send();
    },
  );
}
