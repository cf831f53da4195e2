import { randomUUID } from 'node:crypto';

import {
  addCallerRole,
  buildNewHome,
  createListSchema,
  DomainError,
  type Home,
  homeCreateSchema,
  homeUpdateSchema,
  homeWithRoleSchema,
  idSchema,
  listMutationResults,
  MAX_BATCH_MUTATION_COUNT,
  mutationBatchSchema,
  mutationResultsSchema,
  mutationSchema,
} from '@gable/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { type Database, runTransaction } from '../db/database';
import { homes, memberships } from '../db/schema/homes';
import { idParamsSchema } from '../http/schemas';
import { writeEdit, writeMutations } from '../records/writeMutations';
import type { Server, ServerContext } from '../serverContext';
import { getHomeAccess, isActiveMember } from './homeAccess';

/** A replay by the home's owner returns the stored home and changes nothing. */
function insertHome(db: Database, home: Home): Promise<Home> {
  return runTransaction(db, async (transaction) => {
    const [insertedHome] = await transaction
      .insert(homes)
      .values(home)
      .onConflictDoNothing()
      .returning();
    if (insertedHome) {
      await transaction
        .insert(memberships)
        .values({ homeId: home.id, userId: home.ownerId, role: 'owner', status: 'active' });
      return insertedHome;
    }
    const [existingHome] = await transaction
      .select()
      .from(homes)
      .where(and(eq(homes.id, home.id), eq(homes.ownerId, home.ownerId)));
    if (!existingHome) throw new DomainError('duplicate_id', `home ${home.id} already exists`);
    return existingHome;
  });
}

export function registerHomeRoutes(server: Server, context: ServerContext): void {
  const { db } = context;

  server.get(
    '/homes',
    {
      schema: {
        summary: "List the caller's homes",
        response: { 200: createListSchema(homeWithRoleSchema) },
      },
    },
    async (request) => {
      const { userId } = request.session;
      const rows = await db
        .select()
        .from(homes)
        .where(isActiveMember(homes.id, userId))
        .orderBy(homes.createdAt);
      return { data: rows.map((home) => addCallerRole(home, userId)), nextCursor: null };
    },
  );

  server.post(
    '/homes',
    {
      schema: {
        summary: 'Create a property or car',
        body: homeCreateSchema.extend({ id: idSchema.optional() }),
        response: { 201: homeWithRoleSchema },
      },
    },
    async (request, reply) => {
      const { userId } = request.session;
      const { id = randomUUID(), ...fields } = request.body;
      const home = buildNewHome(id, fields, { userId, now: new Date().toISOString(), revision: 1 });
      return reply.status(201).send(addCallerRole(await insertHome(db, home), userId));
    },
  );

  server.get(
    '/homes/:id',
    {
      schema: {
        summary: 'Get a home',
        params: idParamsSchema,
        response: { 200: homeWithRoleSchema },
      },
    },
    async (request) => {
      const { userId } = request.session;
      const { home } = await getHomeAccess(db, request.params.id, userId);
      return addCallerRole(home, userId);
    },
  );

  server.patch(
    '/homes/:id',
    {
      schema: {
        summary: 'Change fields of a home',
        params: idParamsSchema,
        body: homeUpdateSchema,
        response: { 200: homeWithRoleSchema },
      },
    },
    async (request) => {
      const caller = { homeId: request.params.id, userId: request.session.userId };
      const { home } = await writeEdit(context, caller, {
        type: 'updateHome',
        fields: request.body,
      });
      return addCallerRole(home, caller.userId);
    },
  );

  server.post(
    '/homes/:id/mutations',
    {
      schema: {
        summary: 'Apply a batch of mutations in order',
        params: idParamsSchema,
        body: mutationBatchSchema,
        documentedBody: z.object({
          mutations: z.array(mutationSchema).max(MAX_BATCH_MUTATION_COUNT),
        }),
        response: { 200: mutationResultsSchema },
      },
    },
    async (request) => {
      const caller = { homeId: request.params.id, userId: request.session.userId };
      const { mutations } = request.body;
      return {
        results: listMutationResults(mutations, await writeMutations(context, caller, mutations)),
      };
    },
  );
}
