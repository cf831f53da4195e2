import {
  getCreatedRecord,
  homeCreateSchema,
  idSchema,
  listEditReferences,
  mutationSchema,
} from '@gable/domain';
import { z } from 'zod';

/** A queued change: a mutation, or the creation of the home that the later mutations belong to. */
export const operationSchema = z.union([
  mutationSchema,
  z.object({ id: idSchema, type: z.literal('createHome'), fields: homeCreateSchema }),
]);

export type Operation = z.infer<typeof operationSchema>;

interface HomeOperation {
  homeId: string;
  operation: Operation;
}

/**
 * Groups each operation with the later ones that need the record or home that it creates. The
 * first of a group depends on none of the others.
 */
export function groupByDependency<Value extends HomeOperation>(
  values: readonly Value[],
): [Value, ...Value[]][] {
  const groups: [Value, ...Value[]][] = [];
  const groupByCreatedId = new Map<string, [Value, ...Value[]]>();

  for (const value of values) {
    const { homeId, operation } = value;
    const isNewHome = operation.type === 'createHome';
    const requiredIds = isNewHome
      ? []
      : [homeId, ...listEditReferences(operation).map(({ id }) => id)];
    let group = requiredIds.map((id) => groupByCreatedId.get(id)).find(Boolean);
    if (group) {
      group.push(value);
    } else {
      group = [value];
      groups.push(group);
    }
    const createdId = isNewHome ? homeId : getCreatedRecord(operation)?.id;
    if (createdId) groupByCreatedId.set(createdId, group);
  }
  return groups;
}
