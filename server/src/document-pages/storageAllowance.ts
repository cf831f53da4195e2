import { DomainError, type PlanId } from '@gable/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { profiles } from '../db/schema/accounts';
import { documentFiles } from '../db/schema/documentFiles';
import { homes } from '../db/schema/homes';

export type AllowanceBytesByPlan = Record<PlanId, number>;

export const GIGABYTE = 1024 ** 3;
export const DEFAULT_ALLOWANCE_BYTES: AllowanceBytesByPlan = {
  free: 20 * GIGABYTE,
  plus: 200 * GIGABYTE,
};

interface StorageUsage {
  planId: PlanId;
  usedBytes: number;
  allowanceBytes: number;
}

/** Covers every home that `ownerId` owns. A deleted document counts until it is purged. */
export async function getStorageUsage(
  db: Queryable,
  allowanceBytesByPlan: AllowanceBytesByPlan,
  ownerId: string,
): Promise<StorageUsage> {
  const [usage] = await db
    .select({
      planId: profiles.planId,
      usedBytes: sql`coalesce(sum(${documentFiles.byteCount}), 0)`.mapWith(Number),
    })
    .from(profiles)
    .leftJoin(homes, eq(homes.ownerId, profiles.id))
    .leftJoin(
      documentFiles,
      and(eq(documentFiles.homeId, homes.id), isNull(documentFiles.removedAt)),
    )
    .where(eq(profiles.id, ownerId))
    .groupBy(profiles.id);
  if (!usage) throw new DomainError('not_found', `profile ${ownerId} does not exist`);
  return { ...usage, allowanceBytes: allowanceBytesByPlan[usage.planId] };
}

/** Call after inserting the new files' rows. The lock serializes uploads to the owner's homes. */
export async function assertWithinAllowance(
  transaction: Queryable,
  allowanceBytesByPlan: AllowanceBytesByPlan,
  ownerId: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`storage:${ownerId}`}, 0))`,
  );
  const usage = await getStorageUsage(transaction, allowanceBytesByPlan, ownerId);
  if (usage.usedBytes <= usage.allowanceBytes) return;
  throw new DomainError(
    'storage_allowance_exceeded',
    `upload exceeds the home owner's allowance of ${usage.allowanceBytes} bytes`,
  );
}
