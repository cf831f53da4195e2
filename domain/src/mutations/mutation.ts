import { z } from 'zod';

import { errorBodySchema } from '../errors';
import { MAX_BATCH_MUTATION_COUNT } from '../limits';
import { calendarDateSchema, idSchema } from '../models/fields';
import { type FieldsByTable, TABLE_NAMES, type TableName } from '../models/tables';
import { taskCompletionSchema } from '../models/task';

/**
 * `applyMutation` validates the fields against the schema of their table. Undefined values are
 * dropped here as JSON drops them, so that the phone and the server apply the same fields.
 */
const fieldsSchema = z
  .record(z.string(), z.unknown())
  .overwrite((fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
  );
const targetShape = { table: z.enum(TABLE_NAMES), recordId: idSchema };

const editSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create'), ...targetShape, fields: fieldsSchema }),
  z.object({ type: z.literal('update'), ...targetShape, fields: fieldsSchema }),
  z.object({ type: z.literal('delete'), ...targetShape }),
  z.object({ type: z.literal('restore'), ...targetShape }),
  z.object({ type: z.literal('completeTask'), recordId: idSchema, ...taskCompletionSchema.shape }),
  z.object({ type: z.literal('skipTask'), recordId: idSchema, skippedOn: calendarDateSchema }),
  z.object({ type: z.literal('updateHome'), fields: fieldsSchema }),
]);

export const mutationSchema = z.object({ id: idSchema }).and(editSchema);

/** One change to a home. */
export type Edit = z.infer<typeof editSchema>;
export type EditOfType<Type extends Edit['type']> = Extract<Edit, { type: Type }>;
/** An edit with the id that makes its replay idempotent. */
export type Mutation = z.infer<typeof mutationSchema>;

/** Only the ids are checked here, so that one malformed mutation does not fail its batch. */
export const mutationBatchSchema = z.object({
  mutations: z
    .array(z.looseObject({ id: idSchema }))
    .max(MAX_BATCH_MUTATION_COUNT, `A batch holds up to ${MAX_BATCH_MUTATION_COUNT} mutations.`),
});

const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('applied') }),
  z.object({ id: idSchema, status: z.literal('rejected'), error: errorBodySchema }),
]);

export const mutationResultsSchema = z.object({ results: z.array(mutationResultSchema) });

export type MutationResult = z.infer<typeof mutationResultSchema>;

/** Who applies a mutation and when, and the revision to stamp on the changed records. */
export interface MutationContext {
  userId: string;
  now: string;
  revision: number;
}

export function buildCreateEdit<Table extends TableName>(
  table: Table,
  recordId: string,
  fields: Partial<FieldsByTable[Table]>,
): Edit {
  return { type: 'create', table, recordId, fields };
}

export function buildUpdateEdit<Table extends TableName>(
  table: Table,
  recordId: string,
  fields: Partial<FieldsByTable[Table]>,
): Edit {
  return { type: 'update', table, recordId, fields };
}
