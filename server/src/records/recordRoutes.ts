import { randomUUID } from 'node:crypto';

import { createListSchema, idSchema, taskCompletionSchema, taskSchema } from '@gable/domain';
import { z } from 'zod';

import { getHomeAccess } from '../homes/homeAccess';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';
import { getRecordCaller, listRecords, prepareRecordReader } from './recordQueries';
import { RECORD_RESOURCES, type RecordResource } from './recordResources';
import { writeEdit } from './writeMutations';

const listQuerySchema = z.object({
  homeId: idSchema,
  cursor: idSchema.or(z.literal('')).optional(),
});
const newRecordIdsSchema = z.looseObject({ id: idSchema.optional(), homeId: idSchema });

function registerResourceRoutes(
  server: Server,
  context: ServerContext,
  resource: RecordResource,
): void {
  const { db } = context;
  const { tableName: table, path, recordSchema } = resource;
  const readRecord = prepareRecordReader(db, table);

  server.get(
    path,
    {
      schema: {
        summary: "List a home's records",
        querystring: listQuerySchema,
        response: { 200: createListSchema(recordSchema) },
      },
    },
    async (request) => {
      const { homeId, cursor } = request.query;
      await getHomeAccess(db, homeId, request.session.userId);
      return listRecords(db, table, homeId, cursor);
    },
  );

  server.post(
    path,
    {
      schema: {
        summary: 'Create a record',
        body: resource.createSchema.extend(newRecordIdsSchema.shape),
        response: { 201: recordSchema },
      },
    },
    async (request, reply) => {
      const {
        id: recordId = randomUUID(),
        homeId,
        ...fields
      } = newRecordIdsSchema.parse(request.body);
      const caller = { homeId, userId: request.session.userId };
      const { records } = await writeEdit(context, caller, {
        type: 'create',
        table,
        recordId,
        fields,
      });
      return reply.status(201).send(records[table].get(recordId));
    },
  );

  server.get(
    `${path}/:id`,
    {
      schema: { summary: 'Get a record', params: idParamsSchema, response: { 200: recordSchema } },
    },
    (request) => readRecord(request.params.id, request.session.userId),
  );

  server.patch(
    `${path}/:id`,
    {
      schema: {
        summary: 'Change fields of a record',
        params: idParamsSchema,
        body: resource.updateSchema,
        response: { 200: recordSchema },
      },
    },
    async (request) => {
      const recordId = request.params.id;
      const caller = await getRecordCaller(db, table, recordId, request.session.userId);
      const { records } = await writeEdit(context, caller, {
        type: 'update',
        table,
        recordId,
        fields: request.body,
      });
      return records[table].get(recordId);
    },
  );

  server.delete(
    `${path}/:id`,
    {
      schema: {
        summary: 'Delete a record',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      const recordId = request.params.id;
      const caller = await getRecordCaller(db, table, recordId, request.session.userId);
      await writeEdit(context, caller, { type: 'delete', table, recordId });
      return reply.status(204).send();
    },
  );
}

/** The CRUD routes. Each write builds one mutation and takes the path of a batch. */
export function registerRecordRoutes(server: Server, context: ServerContext): void {
  for (const resource of RECORD_RESOURCES) registerResourceRoutes(server, context, resource);

  server.post(
    '/tasks/:id/complete',
    {
      schema: {
        summary: 'Complete a task and create its successor',
        params: idParamsSchema,
        body: taskCompletionSchema,
        response: { 200: taskSchema },
      },
    },
    async (request) => {
      const recordId = request.params.id;
      const caller = await getRecordCaller(context.db, 'tasks', recordId, request.session.userId);
      const { records } = await writeEdit(context, caller, {
        type: 'completeTask',
        recordId,
        ...request.body,
      });
      return records.tasks.get(recordId);
    },
  );
}
