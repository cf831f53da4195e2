import {
  DomainError,
  MAX_NAME_LENGTH,
  PASSWORD_RESET_WINDOW_MINUTES,
  type Redemption,
  type RedemptionInput,
} from '@gable/domain';
import { eq, sql } from 'drizzle-orm';

import { createSession } from './authentication';
import { deleteMagicLinks, matchMagicLink } from './magicLinks';
import { hashToken } from './tokens';
import { lockAccountHomes } from '../accounts/accountHomes';
import { type ProfileRow, toProfile, updateProfileRow } from '../accounts/profileRows';
import { type Queryable, runTransaction } from '../db/database';
import { profiles, sessions } from '../db/schema/accounts';
import { attachInvites } from '../members/inviteAttachment';
import type { ServerContext } from '../serverContext';
import { clearShareLinks } from '../shares/clearShareLinks';

/** The valid bearer token that came with the request, and its account. */
interface Bearer {
  token: string;
  userId: string;
}

function createRedemptionError(input: RedemptionInput): DomainError {
  return 'token' in input
    ? new DomainError('sign_in_link_expired', 'token is unknown, used or expired')
    : new DomainError(
        'invalid_code',
        'code is incorrect, used, expired or past MAX_WRONG_CODE_COUNT',
      );
}

/** Returns the locked profile of `email`. A new one is named after the address's local part. */
async function upsertProfile(transaction: Queryable, email: string): Promise<ProfileRow> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
  const [profile] = await transaction
    .insert(profiles)
    .values({ email, displayName })
    // Setting a column that is not a key takes the same lock as `lockProfileRow`.
    .onConflictDoUpdate({ target: profiles.email, set: { displayName: profiles.displayName } })
    .returning();
  if (!profile) throw new Error('upsert into profiles returned no row');
  return profile;
}

/** Revokes the sessions and share links of an unconfirmed account, whose homes have no other member. */
async function revokeTokens(transaction: Queryable, userId: string): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
  for (const lockedHome of await lockAccountHomes(transaction, userId)) {
    await clearShareLinks(lockedHome);
  }
}

/** Signs in as the link's address, creating and confirming its account as needed. */
export async function redeemMagicLink(
  { db }: ServerContext,
  input: RedemptionInput,
  bearer: Bearer | null,
): Promise<Redemption> {
  const link = await matchMagicLink(db, input);
  if (!link) throw createRedemptionError(input);

  return runTransaction(db, async (transaction) => {
    const profile = await upsertProfile(transaction, link.email);
    const deletedLinkIds = await deleteMagicLinks(transaction, link.email);
    // A concurrent request redeemed the link first.
    if (!deletedLinkIds.includes(link.id)) throw createRedemptionError(input);

    const ownToken = bearer?.userId === profile.id ? bearer.token : null;
    // Anyone can register an address, so what was set up before its confirmation is not trusted.
    const hasUntrustedCredentials = profile.emailVerifiedAt === null && ownToken === null;
    if (hasUntrustedCredentials) await revokeTokens(transaction, profile.id);
    const confirmedProfile = await updateProfileRow(transaction, profile.id, {
      emailVerifiedAt: profile.emailVerifiedAt ?? new Date().toISOString(),
      passwordHash: hasUntrustedCredentials ? null : profile.passwordHash,
    });
    await attachInvites(transaction, confirmedProfile);

    const token = ownToken ?? (await createSession(transaction, profile.id, input.deviceName));
    await transaction
      .update(sessions)
      .set({
        passwordResetExpiresAt: sql`now() + make_interval(mins => ${PASSWORD_RESET_WINDOW_MINUTES})`,
      })
      .where(eq(sessions.tokenHash, hashToken(token)));
    return {
      token,
      profile: toProfile(confirmedProfile),
      purpose: link.purpose,
      isPasswordRemoved: hasUntrustedCredentials && profile.passwordHash !== null,
    };
  });
}
