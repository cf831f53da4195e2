import { assertOwner, DomainError, type Membership } from '@gable/domain';
import { and, eq } from 'drizzle-orm';

import { getMembership } from './memberQueries';
import type { LockedHome } from '../accounts/accountHomes';
import { homes, memberships } from '../db/schema/homes';
import { tasks } from '../db/schema/records';
import { type HomeWrite, runHomeTransaction } from '../homes/homeTransaction';
import type { ServerContext } from '../serverContext';
import { clearShareLinks } from '../shares/clearShareLinks';

/** Runs `writeChanges` in the membership's home, with the membership as it is under the home's lock. */
async function runMembershipTransaction<Result>(
  context: ServerContext,
  membershipId: string,
  userId: string,
  writeChanges: (write: HomeWrite, membership: Membership) => Promise<Result>,
): Promise<Result> {
  const { homeId } = await getMembership(context.db, membershipId, userId);
  return runHomeTransaction(context, { homeId, userId }, async (write) =>
    writeChanges(write, await getMembership(write.transaction, membershipId, userId)),
  );
}

/** Ends the membership, unassigns the member's open tasks, and clears the home's share links. */
export async function revokeMember(lockedHome: LockedHome, userId: string): Promise<void> {
  const { transaction, home, revision, now } = lockedHome;
  await transaction
    .update(memberships)
    .set({ status: 'revoked' })
    .where(and(eq(memberships.homeId, home.id), eq(memberships.userId, userId)));
  await transaction
    .update(tasks)
    .set({ assigneeId: null, revision, updatedAt: now })
    .where(and(eq(tasks.homeId, home.id), eq(tasks.assigneeId, userId), eq(tasks.status, 'open')));
  await clearShareLinks(lockedHome);
}

/** The owner revokes a member or cancels an invite; a member leaves. */
export function removeMembership(
  context: ServerContext,
  membershipId: string,
  userId: string,
): Promise<void> {
  return runMembershipTransaction(context, membershipId, userId, async (write, membership) => {
    if (membership.userId !== userId) assertOwner(write.home, userId);
    if (membership.role === 'owner') {
      throw new DomainError('owner_cannot_leave', `membership ${membershipId} has the role owner`);
    }
    if (membership.status === 'active' && membership.userId !== null) {
      await revokeMember(write, membership.userId);
    } else {
      await write.transaction.delete(memberships).where(eq(memberships.id, membershipId));
    }
  });
}

/** Makes an active member the owner. The previous owner stays as a member. */
export function transferOwnership(
  context: ServerContext,
  membershipId: string,
  userId: string,
): Promise<Membership> {
  return runMembershipTransaction(context, membershipId, userId, async (write, membership) => {
    const { transaction, home } = write;
    assertOwner(home, userId);
    if (membership.status !== 'active' || membership.userId === null) {
      throw new DomainError('invite_pending', `membership ${membershipId} has the status invited`);
    }
    await transaction
      .update(memberships)
      .set({ role: 'member' })
      .where(and(eq(memberships.homeId, home.id), eq(memberships.role, 'owner')));
    await transaction
      .update(memberships)
      .set({ role: 'owner' })
      .where(eq(memberships.id, membershipId));
    await transaction
      .update(homes)
      .set({ ownerId: membership.userId })
      .where(eq(homes.id, home.id));
    return { ...membership, role: 'owner' };
  });
}
