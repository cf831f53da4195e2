import { randomUUID } from 'node:crypto';

import {
  assertEmailConfirmed,
  assertOwner,
  DomainError,
  type Invite,
  type Membership,
} from '@gable/domain';
import { and, eq, or } from 'drizzle-orm';

import {
  createMembershipNotFoundError,
  getMembership,
  IS_PENDING,
  listPendingInvites,
} from './memberQueries';
import { getProfileRow } from '../accounts/profileRows';
import { countAttempt, type RateLimit } from '../auth/rateLimits';
import { profiles } from '../db/schema/accounts';
import { memberships } from '../db/schema/homes';
import { type HomeCaller, runHomeTransaction } from '../homes/homeTransaction';
import { enqueueJob } from '../jobs/enqueueJob';
import type { ServerContext } from '../serverContext';

const INVITES_PER_SENDER: RateLimit = {
  name: 'invite_sender',
  maxAttemptCount: 20,
  windowSeconds: 60 * 60,
  fieldErrors: { email: 'You can send 20 invites an hour. Try again later.' },
};
const SENDS_PER_INVITE: RateLimit = {
  name: 'invite_recipient',
  maxAttemptCount: 5,
  windowSeconds: 60 * 60,
  fieldErrors: { email: 'You can send the same invite 5 times an hour. Try again later.' },
};

/** Invites `email`, or sends its pending invite again. */
export function sendInvite(
  context: ServerContext,
  caller: HomeCaller,
  email: string,
): Promise<Membership> {
  const { homeId, userId } = caller;
  return runHomeTransaction(context, caller, async ({ transaction, home, now }) => {
    assertOwner(home, userId);
    assertEmailConfirmed(await getProfileRow(transaction, userId));

    const [invitee] = await transaction.select().from(profiles).where(eq(profiles.email, email));
    const [existingMembership] = await transaction
      .select()
      .from(memberships)
      .where(
        and(
          eq(memberships.homeId, homeId),
          or(eq(memberships.invitedEmail, email), invitee && eq(memberships.userId, invitee.id)),
        ),
      );
    if (existingMembership?.status === 'active') {
      throw new DomainError('already_member', `email belongs to a member of home ${homeId}`, {
        email: 'This person is already a member.',
      });
    }
    await countAttempt(transaction, INVITES_PER_SENDER, userId);
    await countAttempt(transaction, SENDS_PER_INVITE, `${homeId}:${email}`);

    const invite: typeof memberships.$inferSelect = {
      id: existingMembership?.id ?? randomUUID(),
      homeId,
      userId: invitee?.id ?? null,
      role: 'member',
      status: 'invited',
      invitedEmail: email,
      inviterId: userId,
      createdAt: now,
    };
    await transaction
      .insert(memberships)
      .values(invite)
      .onConflictDoUpdate({ target: memberships.id, set: invite });
    await enqueueJob(transaction, 'send_invite', invite.id);
    return getMembership(transaction, invite.id, userId);
  });
}

/** Until the account's address is confirmed, an invite does not say which home it is for. */
export async function listReceivedInvites(
  { db }: ServerContext,
  userId: string,
): Promise<Invite[]> {
  const profile = await getProfileRow(db, userId);
  const invites = await listPendingInvites(db, eq(memberships.invitedEmail, profile.email));
  if (profile.emailVerifiedAt !== null) return invites;
  return invites.map(({ id, inviterName }) => ({ id, inviterName, homeId: null, homeName: null }));
}

/** Accepting again returns the membership, so that a request whose response was lost can be repeated. */
export async function acceptInvite(
  context: ServerContext,
  inviteId: string,
  userId: string,
): Promise<Membership> {
  const profile = await getProfileRow(context.db, userId);
  const [invite] = await listPendingInvites(
    context.db,
    eq(memberships.id, inviteId),
    eq(memberships.invitedEmail, profile.email),
  );
  if (!invite) {
    const membership = await getMembership(context.db, inviteId, userId);
    if (membership.userId !== userId) throw createMembershipNotFoundError(inviteId);
    return membership;
  }
  assertEmailConfirmed(profile);

  // The invitee has no access yet, so the write runs as the owner.
  const owner = { homeId: invite.homeId, userId: invite.ownerId };
  return runHomeTransaction(context, owner, async ({ transaction }) => {
    await transaction
      .update(memberships)
      .set({ userId, status: 'active' })
      .where(and(eq(memberships.id, inviteId), IS_PENDING));
    return getMembership(transaction, inviteId, userId);
  });
}

export async function declineInvite(
  { db }: ServerContext,
  inviteId: string,
  userId: string,
): Promise<void> {
  const { email } = await getProfileRow(db, userId);
  const { rowCount } = await db
    .delete(memberships)
    .where(and(eq(memberships.id, inviteId), eq(memberships.invitedEmail, email), IS_PENDING));
  if (rowCount === 0) throw createMembershipNotFoundError(inviteId);
}
