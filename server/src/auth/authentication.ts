import { DomainError } from '@gable/domain';
import DataLoader from 'dataloader';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { generateToken, hashToken } from './tokens';
import { NOW } from '../db/columns';
import type { Database, Queryable } from '../db/database';
import { sessions } from '../db/schema/accounts';

export interface Session {
  id: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opts a route out of authentication. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

const SESSION_IDLE_DAYS = 90;

export const IS_SESSION_LIVE = gt(
  sessions.lastUsedAt,
  sql`now() - make_interval(days => ${SESSION_IDLE_DAYS})`,
);

export function readBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export interface Authenticator {
  /** The session of the request's bearer token, or null. */
  findSession: (request: FastifyRequest) => Promise<Session | null>;
  /** The same, but throws `unauthorized` in place of null. */
  requireSession: (request: FastifyRequest) => Promise<Session>;
}

/** Returns the new session's token, which the database holds only as a hash. */
export async function createSession(
  db: Queryable,
  userId: string,
  deviceName = '',
): Promise<string> {
  const token = generateToken();
  await db.insert(sessions).values({ userId, deviceName, tokenHash: hashToken(token) });
  return token;
}

export function createAuthenticator(db: Database): Authenticator {
  const sessionQuery = db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      tokenHash: sessions.tokenHash,
      // Recording use at most hourly keeps reads from writing.
      isLastUseStale: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
    })
    .from(sessions)
    .where(
      and(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`, IS_SESSION_LIVE),
    )
    .prepare('find_sessions');

  // The requests of one event loop turn share a query. It starts after they all arrived, and
  // nothing is cached, so a revoked token is refused at once.
  const sessionLoader = new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await sessionQuery.execute({ tokenHashes });
      const rowByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowByTokenHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  async function findSession(request: FastifyRequest): Promise<Session | null> {
    const token = readBearerToken(request);
    if (!token) return null;
    const session = await sessionLoader.load(hashToken(token));
    if (session?.isLastUseStale) {
      await db.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.id, session.id));
    }
    return session ?? null;
  }

  async function requireSession(request: FastifyRequest): Promise<Session> {
    const session = await findSession(request);
    if (!session) {
      throw new DomainError('unauthorized', 'bearer token is missing, expired or revoked');
    }
    return session;
  }

  return { findSession, requireSession };
}

export function registerAuthentication(
  server: FastifyInstance,
  authenticator: Authenticator,
): void {
  server.decorateRequest('session');
  // preParsing follows every onRequest hook and precedes reading the body.
  server.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.session = await authenticator.requireSession(request);
  });
  // The client decides how long its body takes to arrive, and the token can be revoked meanwhile.
  server.addHook('preValidation', async (request) => {
    if (request.session && request.body !== undefined) await authenticator.requireSession(request);
  });
}
