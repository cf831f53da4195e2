import { DomainError, isSharedByOwner } from '@gable/domain';
import { eq } from 'drizzle-orm';

import { lockProfileRow } from './profileRows';
import { deleteMagicLinks } from '../auth/magicLinks';
import { runTransaction } from '../db/database';
import { profiles } from '../db/schema/accounts';
import { deleteHome } from '../homes/deleteHome';
import { getHomeAccess, type HomeAccess } from '../homes/homeAccess';
import { detachInvites } from '../members/inviteAttachment';
import { listActiveMemberships } from '../members/memberQueries';
import { removeMembership } from '../members/membershipChanges';
import type { ServerContext } from '../serverContext';

function assertNotShared(access: Pick<HomeAccess, 'home' | 'members'>, userId: string): void {
  if (isSharedByOwner(access, userId)) {
    throw new DomainError(
      'shared_homes_remain',
      `home ${access.home.id} has other members; transfer or delete it first`,
    );
  }
}

/**
 * Deletes the account's own homes, leaves the others, and deletes the profile. The profile goes
 * last, so an interrupted request can be repeated.
 */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { db } = context;
  const memberships = await listActiveMemberships(db, userId);
  for (const { homeId } of memberships)
    assertNotShared(await getHomeAccess(db, homeId, userId), userId);

  for (const { id, homeId, role } of memberships) {
    if (role === 'member') await removeMembership(context, id, userId);
    // Checked again under the home's lock, because an invite can be accepted at any time.
    else await deleteHome(context, { homeId, userId }, (write) => assertNotShared(write, userId));
  }

  await runTransaction(db, async (transaction) => {
    const profile = await lockProfileRow(transaction, userId);
    // The invites of an unconfirmed address may be meant for someone else.
    if (profile.emailVerifiedAt === null) await detachInvites(transaction, userId);
    await deleteMagicLinks(transaction, profile.email);
    await transaction.delete(profiles).where(eq(profiles.id, userId));
  });
}
