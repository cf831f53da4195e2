import { DomainError, PASSWORD_RESET_WINDOW_MINUTES, type PasswordChange } from '@gable/domain';
import { and, eq, ne, sql } from 'drizzle-orm';

import { lockProfileRow, updateProfileRow } from './profileRows';
import type { Session } from '../auth/authentication';
import { deleteMagicLinks } from '../auth/magicLinks';
import { hashPassword, verifyPassword } from '../auth/passwords';
import { countAttempt, type RateLimit } from '../auth/rateLimits';
import { type Queryable, runTransaction } from '../db/database';
import { sessions } from '../db/schema/accounts';
import type { ServerContext } from '../serverContext';

const PASSWORD_CHANGES_PER_SESSION: RateLimit = {
  name: 'password_change',
  maxAttemptCount: 10,
  windowSeconds: 15 * 60,
};

/** Throws `unauthorized` when the session was revoked while the request waited for the profile lock. */
async function isInResetWindow(transaction: Queryable, sessionId: string): Promise<boolean> {
  const [session] = await transaction
    .select({ isInWindow: sql<boolean>`(${sessions.passwordResetExpiresAt} > now()) is true` })
    .from(sessions)
    .where(eq(sessions.id, sessionId));
  if (!session) throw new DomainError('unauthorized', `session ${sessionId} was revoked`);
  return session.isInWindow;
}

/** Sets the password and signs out the account's other devices. */
export async function changePassword(
  { db }: ServerContext,
  session: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await countAttempt(db, PASSWORD_CHANGES_PER_SESSION, session.id);
  const passwordHash = await hashPassword(newPassword);

  await runTransaction(db, async (transaction) => {
    const profile = await lockProfileRow(transaction, session.userId);
    const canReset = await isInResetWindow(transaction, session.id);
    if (currentPassword === undefined && !canReset) {
      throw new DomainError(
        'password_reset_expired',
        `currentPassword is required unless the session redeemed a magic link in the last ${PASSWORD_RESET_WINDOW_MINUTES} minutes`,
      );
    }
    if (
      currentPassword !== undefined &&
      !(await verifyPassword(profile.passwordHash, currentPassword))
    ) {
      throw new DomainError('invalid_input', 'currentPassword is incorrect', {
        currentPassword: 'That isn’t your current password.',
      });
    }

    await updateProfileRow(transaction, profile.id, { passwordHash });
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, profile.id), ne(sessions.id, session.id)));
    // An unconfirmed account still needs the link that confirms it.
    if (profile.emailVerifiedAt !== null) await deleteMagicLinks(transaction, profile.email);
  });
}
