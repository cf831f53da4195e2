import {
  createListSchema,
  deviceSessionSchema,
  DomainError,
  passwordChangeSchema,
  profileSchema,
  profileUpdateSchema,
} from '@gable/domain';
import { and, desc, eq } from 'drizzle-orm';

import { changePassword } from './changePassword';
import { deleteAccount } from './deleteAccount';
import { getProfileRow, toProfile } from './profileRows';
import { updateProfile } from './updateProfile';
import { IS_SESSION_LIVE } from '../auth/authentication';
import { sessions } from '../db/schema/accounts';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';

export function registerAccountRoutes(server: Server, context: ServerContext): void {
  const { db } = context;

  server.get(
    '/me',
    { schema: { summary: "Get the caller's profile", response: { 200: profileSchema } } },
    async (request) => toProfile(await getProfileRow(db, request.session.userId)),
  );

  server.patch(
    '/me',
    {
      schema: {
        summary: "Change the caller's name, or correct an unconfirmed email address",
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      await updateProfile(context, request.session.userId, request.body);
      return toProfile(await getProfileRow(db, request.session.userId));
    },
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: "Delete the caller's account and the homes that it owns",
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, request.session.userId);
      return reply.status(204).send();
    },
  );

  server.put(
    '/me/password',
    {
      schema: {
        summary: 'Set the password and sign out the other devices',
        body: passwordChangeSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await changePassword(context, request.session, request.body);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/sessions',
    {
      schema: {
        summary: "List the caller's signed-in devices",
        response: { 200: createListSchema(deviceSessionSchema) },
      },
    },
    async ({ session }) => {
      const rows = await db
        .select()
        .from(sessions)
        .where(and(eq(sessions.userId, session.userId), IS_SESSION_LIVE))
        .orderBy(desc(eq(sessions.id, session.id)), desc(sessions.lastUsedAt));
      return {
        data: rows.map((row) => ({ ...row, isCurrent: row.id === session.id })),
        nextCursor: null,
      };
    },
  );

  server.delete(
    '/me/sessions/:id',
    {
      schema: {
        summary: 'Sign out a device',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, session }, reply) => {
      const { rowCount } = await db
        .delete(sessions)
        .where(and(eq(sessions.id, params.id), eq(sessions.userId, session.userId)));
      if (rowCount === 0) throw new DomainError('not_found', `session ${params.id} does not exist`);
      return reply.status(204).send();
    },
  );
}
