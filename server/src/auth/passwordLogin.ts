import { type Credentials, DomainError, type LoginInput, type SignUpInput } from '@gable/domain';
import { eq } from 'drizzle-orm';

import { createSession } from './authentication';
import { requestMagicLink } from './magicLinks';
import { hashPassword, verifyPassword } from './passwords';
import { countAttempt, type RateLimit, decrementAttemptCount } from './rateLimits';
import { lockProfileRow, toProfile } from '../accounts/profileRows';
import { runTransaction } from '../db/database';
import { profiles } from '../db/schema/accounts';
import { attachInvites } from '../members/inviteAttachment';
import type { ServerContext } from '../serverContext';

const FAILED_LOGINS_PER_EMAIL: RateLimit = {
  name: 'login_email',
  maxAttemptCount: 10,
  windowSeconds: 15 * 60,
};
const FAILED_LOGINS_PER_IP: RateLimit = {
  name: 'login_ip',
  maxAttemptCount: 100,
  windowSeconds: 15 * 60,
};

const SIGN_UPS_PER_IP: RateLimit = {
  name: 'signup_ip',
  maxAttemptCount: 500,
  windowSeconds: 60 * 60,
};

function createInvalidCredentialsError(): DomainError {
  return new DomainError('invalid_credentials', 'email or password is incorrect');
}

export async function createAccount(
  { db }: ServerContext,
  input: SignUpInput,
  ipAddress: string,
): Promise<Credentials> {
  await countAttempt(db, SIGN_UPS_PER_IP, ipAddress);
  const passwordHash = await hashPassword(input.password);
  return runTransaction(db, async (transaction) => {
    const [profile] = await transaction
      .insert(profiles)
      .values({ email: input.email, displayName: input.displayName, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (!profile) {
      throw new DomainError('email_taken', 'email belongs to an existing account', {
        email: 'This email already has an account. Sign in instead.',
      });
    }
    await attachInvites(transaction, profile);
    await requestMagicLink(transaction, { email: profile.email, purpose: 'confirm_email' });
    const token = await createSession(transaction, profile.id, input.deviceName);
    return { token, profile: toProfile(profile) };
  });
}

export async function logInWithPassword(
  { db }: ServerContext,
  input: LoginInput,
  ipAddress: string,
): Promise<Credentials> {
  await countAttempt(db, FAILED_LOGINS_PER_IP, ipAddress);
  await countAttempt(db, FAILED_LOGINS_PER_EMAIL, input.email);

  const [profile] = await db.select().from(profiles).where(eq(profiles.email, input.email));
  const isCorrectPassword = await verifyPassword(profile?.passwordHash ?? null, input.password);
  if (!profile || !isCorrectPassword) throw createInvalidCredentialsError();

  await decrementAttemptCount(db, FAILED_LOGINS_PER_IP, ipAddress);
  await decrementAttemptCount(db, FAILED_LOGINS_PER_EMAIL, input.email);
  return runTransaction(db, async (transaction) => {
    // A password that was replaced or removed during its verification must not create a session.
    const { passwordHash } = await lockProfileRow(transaction, profile.id);
    if (passwordHash !== profile.passwordHash) throw createInvalidCredentialsError();
    const token = await createSession(transaction, profile.id, input.deviceName);
    return { token, profile: toProfile(profile) };
  });
}
