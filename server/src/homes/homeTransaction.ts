import type { Home, Member } from '@gable/domain';
import { and, eq } from 'drizzle-orm';

import { type Queryable, runTransaction } from '../db/database';
import { homes } from '../db/schema/homes';
import type { ServerContext } from '../serverContext';
import { createHomeNotFoundError, getHomeAccess, isActiveMember } from './homeAccess';

export interface HomeCaller {
  homeId: string;
  userId: string;
}

export interface HomeWrite {
  transaction: Queryable;
  home: Home;
  members: Member[];
  /** Stamp this on every changed record, or the changes feed misses it. */
  revision: number;
  now: string;
  /** Declares that no record changed, so the home keeps its revision. */
  markUnchanged: () => void;
}

/**
 * The path of every write to a home: locks its row, checks membership, runs `writeChanges`,
 * increments the revision, commits, and wakes the waiting changes requests.
 */
export async function runHomeTransaction<Result>(
  { db, changeNotifier }: ServerContext,
  { homeId, userId }: HomeCaller,
  writeChanges: (write: HomeWrite) => Promise<Result>,
): Promise<Result> {
  let hasChanges = true;
  const result = await runTransaction(db, async (transaction) => {
    const [lockedHome] = await transaction
      .select({ id: homes.id })
      .from(homes)
      .where(and(eq(homes.id, homeId), isActiveMember(homes.id, userId)))
      .for('no key update');
    if (!lockedHome) throw createHomeNotFoundError(homeId);

    // A second statement sees a revocation that committed while the first waited for the lock.
    const { home, members } = await getHomeAccess(transaction, homeId, userId);
    const revision = home.revision + 1;
    const writeResult = await writeChanges({
      transaction,
      home,
      members,
      revision,
      now: new Date().toISOString(),
      markUnchanged: () => {
        hasChanges = false;
      },
    });
    if (hasChanges) await transaction.update(homes).set({ revision }).where(eq(homes.id, homeId));
    return writeResult;
  });
  if (hasChanges) await changeNotifier.publishChange(homeId);
  return result;
}
