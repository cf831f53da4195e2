import { DomainError, type ProfileUpdate } from '@gable/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import { lockAccountHomes, publishHomeChanges } from './accountHomes';
import { lockProfileRow, updateProfileRow } from './profileRows';
import { requestMagicLink } from '../auth/magicLinks';
import { countAttempt, type RateLimit } from '../auth/rateLimits';
import { type Queryable, runTransaction } from '../db/database';
import { attachInvites, detachInvites } from '../members/inviteAttachment';
import type { ServerContext } from '../serverContext';

const UNIQUE_VIOLATION_CODE = '23505';

const EMAIL_CORRECTIONS_PER_ACCOUNT: RateLimit = {
  name: 'email_correction',
  maxAttemptCount: 5,
  windowSeconds: 60 * 60,
  fieldErrors: { email: 'You can change your email 5 times an hour. Try again later.' },
};

function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === UNIQUE_VIOLATION_CODE
  );
}

/** Replaces an unconfirmed address, and mails a code to the new one. */
async function correctEmail(transaction: Queryable, userId: string, email: string): Promise<void> {
  const profile = await lockProfileRow(transaction, userId);
  if (profile.email === email) return;
  if (profile.emailVerifiedAt !== null) {
    throw new DomainError('invalid_input', 'email cannot change once it is confirmed', {
      email: 'Your email is already confirmed, so it can’t be changed.',
    });
  }
  await countAttempt(transaction, EMAIL_CORRECTIONS_PER_ACCOUNT, userId);

  try {
    await updateProfileRow(transaction, userId, { email });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new DomainError('email_taken', 'email belongs to an existing account');
  }
  await detachInvites(transaction, userId);
  await attachInvites(transaction, { id: userId, email });
  await requestMagicLink(transaction, { email, purpose: 'confirm_email' });
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  { displayName, email }: ProfileUpdate,
): Promise<void> {
  const changedHomes = await runTransaction(context.db, async (transaction) => {
    if (email !== undefined) await correctEmail(transaction, userId, email);
    if (displayName === undefined) return [];
    await updateProfileRow(transaction, userId, { displayName });
    // A new revision makes the changes feed deliver the name to the other members.
    return lockAccountHomes(transaction, userId);
  });
  await publishHomeChanges(context, changedHomes);
}
