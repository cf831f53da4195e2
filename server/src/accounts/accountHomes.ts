import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { homes, memberships } from '../db/schema/homes';
import { isActiveMember } from '../homes/homeAccess';
import type { HomeWrite } from '../homes/homeTransaction';
import type { ServerContext } from '../serverContext';

export type LockedHome = Pick<HomeWrite, 'transaction' | 'home' | 'revision' | 'now'>;

/**
 * Locks the account's homes and increments their revisions, for a change that must commit in all
 * of them or none. Lock the profile first, and call `publishHomeChanges` after the commit.
 */
export async function lockAccountHomes(
  transaction: Queryable,
  userId: string,
): Promise<LockedHome[]> {
  // The homes of pending invites are locked too, so that the account joins none meanwhile.
  const homeIds = transaction
    .select({ homeId: memberships.homeId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'revoked')));
  // Locking in id order prevents a deadlock between two accounts that share homes.
  await transaction
    .select({ id: homes.id })
    .from(homes)
    .where(inArray(homes.id, homeIds))
    .orderBy(homes.id)
    .for('no key update');

  const rows = await transaction
    .update(homes)
    .set({ revision: sql`${homes.revision} + 1` })
    .where(isActiveMember(homes.id, userId))
    .returning();
  const now = new Date().toISOString();
  return rows.map((home) => ({ transaction, home, revision: home.revision, now }));
}

export async function publishHomeChanges(
  { changeNotifier }: ServerContext,
  lockedHomes: LockedHome[],
): Promise<void> {
  for (const { home } of lockedHomes) await changeNotifier.publishChange(home.id);
}
