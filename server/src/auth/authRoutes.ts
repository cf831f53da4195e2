import { credentialsSchema, loginSchema, signUpSchema } from '@gable/domain';
import { eq } from 'drizzle-orm';

import { sessions } from '../db/schema/accounts';
import { emptyResponseSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';
import { createAccount, logInWithPassword } from './passwordLogin';

export function registerAuthRoutes(server: Server, context: ServerContext): void {
  const { db } = context;

  server.post(
    '/auth/signup',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Create an account',
        body: signUpSchema,
        response: { 201: credentialsSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await createAccount(context, request.body, request.ip)),
  );

  server.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with a password',
        body: loginSchema,
        response: { 200: credentialsSchema },
      },
    },
    (request) => logInWithPassword(context, request.body, request.ip),
  );

  server.post(
    '/auth/logout',
    { schema: { summary: "Revoke the request's token", response: { 204: emptyResponseSchema } } },
    async (request, reply) => {
      await db.delete(sessions).where(eq(sessions.id, request.session.id));
      return reply.status(204).send();
    },
  );
}
