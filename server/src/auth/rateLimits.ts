import { DomainError } from '@gable/domain';
import { eq, sql } from 'drizzle-orm';

import { hashToken } from './tokens';
import type { Queryable } from '../db/database';
import { rateLimits } from '../db/schema/accounts';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowSeconds: number;
  /** Names the limit to the user. */
  fieldErrors?: Record<string, string>;
}

/** Hashed, so that the table holds no email or IP address as text. */
function buildKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${hashToken(subject)}`;
}

/** Counts one attempt by `subject`, and throws `rate_limited` when it is past the limit. */
export async function countAttempt(
  db: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const windowEnd = sql`now() + make_interval(secs => ${limit.windowSeconds})`;
  const isExpired = sql`${rateLimits.expiresAt} <= now()`;
  const [counter] = await db
    .insert(rateLimits)
    .values({ key: buildKey(limit, subject), attemptCount: 1, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${rateLimits.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${windowEnd} else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.attemptCount > limit.maxAttemptCount) {
    throw new DomainError(
      'rate_limited',
      `${limit.name} allows ${limit.maxAttemptCount} attempts in ${limit.windowSeconds} s; retry after ${counter.expiresAt}`,
      limit.fieldErrors,
    );
  }
}

/** Call when a counted attempt succeeds. Counting first keeps concurrent attempts within the limit. */
export async function decrementAttemptCount(
  db: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db
    .update(rateLimits)
    .set({ attemptCount: sql`greatest(${rateLimits.attemptCount} - 1, 0)` })
    .where(eq(rateLimits.key, buildKey(limit, subject)));
}
