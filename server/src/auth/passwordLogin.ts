import { type Credentials, DomainError, type LoginInput, type SignUpInput } from '@gable/domain';
import { eq } from 'drizzle-orm';

import { runTransaction } from '../db/database';
import { profiles } from '../db/schema/accounts';
import type { ServerContext } from '../serverContext';
import { createSession } from './authentication';
import { hashPassword, verifyPassword } from './passwords';
import { countAttempt, type RateLimit, refundAttempt } from './rateLimits';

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

export async function createAccount(
  { db }: ServerContext,
  input: SignUpInput,
): Promise<Credentials> {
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
    return { profile, token: await createSession(transaction, profile.id, input.deviceName) };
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
  if (!profile || !isCorrectPassword) {
    throw new DomainError('invalid_credentials', 'email or password is incorrect');
  }

  await refundAttempt(db, FAILED_LOGINS_PER_IP, ipAddress);
  await refundAttempt(db, FAILED_LOGINS_PER_EMAIL, input.email);
  return { profile, token: await createSession(db, profile.id, input.deviceName) };
}
