import { DomainError, isSharedByOwner } from '@gable/domain';
import { eq } from 'drizzle-orm';

import { lockAccountHomes, type LockedHome, publishHomeChanges } from './accountHomes';
import { lockProfileRow } from './profileRows';
import { deleteMagicLinks } from '../auth/magicLinks';
import { runTransaction } from '../db/database';
import { profiles } from '../db/schema/accounts';
import { removeHomeFiles } from '../document-pages/fileRemoval';
import { deleteHomeRow } from '../homes/deleteHome';
import { getHomeAccess } from '../homes/homeAccess';
import { detachInvites } from '../members/inviteAttachment';
import { revokeMember } from '../members/membershipChanges';
import type { ServerContext } from '../serverContext';

async function deleteUnsharedHome({ transaction, home }: LockedHome): Promise<void> {
  if (isSharedByOwner(await getHomeAccess(transaction, home.id, home.ownerId), home.ownerId)) {
    throw new DomainError(
      'shared_homes_remain',
      `home ${home.id} has other members; transfer or delete it first`,
    );
  }
  await deleteHomeRow(transaction, home.id);
}

/** Deletes the account's own homes, leaves the others, and deletes the profile, in one transaction. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const changedHomes = await runTransaction(context.db, async (transaction) => {
    const profile = await lockProfileRow(transaction, userId);
    const lockedHomes = await lockAccountHomes(transaction, userId);
    for (const lockedHome of lockedHomes) {
      if (lockedHome.home.ownerId === userId) await deleteUnsharedHome(lockedHome);
      else await revokeMember(lockedHome, userId);
    }

    // The invites of an unconfirmed address may be meant for someone else.
    if (profile.emailVerifiedAt === null) await detachInvites(transaction, userId);
    await deleteMagicLinks(transaction, profile.email);
    await transaction.delete(profiles).where(eq(profiles.id, userId));
    return lockedHomes;
  });

  await publishHomeChanges(context, changedHomes);
  for (const { home } of changedHomes) {
    if (home.ownerId === userId) await removeHomeFiles(context, home.id);
  }
}
