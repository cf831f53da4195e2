import { randomInt, randomUUID } from 'node:crypto';

import {
  MAGIC_CODE_LENGTH,
  MAGIC_LINK_LIFETIME_MINUTES,
  type MagicLinkRequest,
  MAX_WRONG_CODE_COUNT,
  type RedemptionInput,
} from '@gable/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { countAttempt, type RateLimit } from './rateLimits';
import { generateToken, hashToken } from './tokens';
import { NOW } from '../db/columns';
import type { Queryable } from '../db/database';
import { magicLinks } from '../db/schema/accounts';
import { enqueueJob } from '../jobs/enqueueJob';

type MagicLink = typeof magicLinks.$inferSelect;

const MAGIC_LINKS_PER_EMAIL: RateLimit = {
  name: 'magic_link_email',
  maxAttemptCount: 5,
  windowSeconds: 60 * 60,
  fieldErrors: { email: 'An address can get 5 emails an hour. Use the latest one, or try later.' },
};

const IS_LINK_LIVE = gt(magicLinks.expiresAt, NOW);

/** Stores an inactive link and enqueues the job that activates and mails it. */
export async function requestMagicLink(
  transaction: Queryable,
  request: MagicLinkRequest,
): Promise<void> {
  await countAttempt(transaction, MAGIC_LINKS_PER_EMAIL, request.email);
  const id = randomUUID();
  await transaction.insert(magicLinks).values({ ...request, id });
  await enqueueJob(transaction, 'send_magic_link', id);
}

/**
 * Generates the link's secrets and starts its lifetime. Each delivery attempt calls this, so mail
 * that an SMTP outage delayed still arrives with a working link.
 */
export async function activateMagicLink(
  db: Queryable,
  magicLinkId: string,
): Promise<(MagicLink & { token: string; code: string }) | undefined> {
  const token = generateToken();
  const code = String(randomInt(10 ** MAGIC_CODE_LENGTH)).padStart(MAGIC_CODE_LENGTH, '0');
  const [link] = await db
    .update(magicLinks)
    .set({
      tokenHash: hashToken(token),
      codeHash: hashToken(code),
      expiresAt: sql`now() + make_interval(mins => ${MAGIC_LINK_LIFETIME_MINUTES})`,
    })
    .where(eq(magicLinks.id, magicLinkId))
    .returning();
  return link && { ...link, token, code };
}

export async function findLinkByToken(
  db: Queryable,
  token: string,
): Promise<MagicLink | undefined> {
  const [link] = await db
    .select()
    .from(magicLinks)
    .where(and(eq(magicLinks.tokenHash, hashToken(token)), IS_LINK_LIVE));
  return link;
}

/**
 * Counts the attempt against every live code of `email` before comparing, which keeps concurrent
 * guesses within the limit. Tokens stay valid, so guessing cannot lock the recipient out.
 */
async function attemptCode(
  db: Queryable,
  email: string,
  code: string,
): Promise<MagicLink | undefined> {
  const links = await db
    .update(magicLinks)
    .set({ codeAttemptCount: sql`${magicLinks.codeAttemptCount} + 1` })
    .where(
      and(
        eq(magicLinks.email, email),
        lt(magicLinks.codeAttemptCount, MAX_WRONG_CODE_COUNT),
        IS_LINK_LIVE,
      ),
    )
    .returning();
  return links.find((link) => link.codeHash === hashToken(code));
}

/** Call outside a transaction: a rollback would undo the count of a wrong code. */
export function matchMagicLink(
  db: Queryable,
  input: RedemptionInput,
): Promise<MagicLink | undefined> {
  return 'token' in input
    ? findLinkByToken(db, input.token)
    : attemptCode(db, input.email, input.code);
}

/** Returns the ids of the deleted links. */
export async function deleteMagicLinks(db: Queryable, email: string): Promise<string[]> {
  const links = await db.delete(magicLinks).where(eq(magicLinks.email, email)).returning();
  return links.map((link) => link.id);
}
