import { DomainError, type Membership } from '@gable/domain';
import { and, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { profiles } from '../db/schema/accounts';
import { homes, memberships } from '../db/schema/homes';
import { isActiveMember } from '../homes/homeAccess';

export const IS_PENDING = eq(memberships.status, 'invited');
const IS_ACTIVE = eq(memberships.status, 'active');

interface PendingInvite {
  id: string;
  homeId: string;
  homeName: string;
  ownerId: string;
  invitedEmail: string | null;
  inviterName: string;
}

export function createMembershipNotFoundError(membershipId: string): DomainError {
  return new DomainError('not_found', `membership ${membershipId} does not exist`);
}

/** The active and pending memberships that match. An invitee's name is private until they accept. */
export function listMemberships(db: Queryable, ...conditions: SQL[]): Promise<Membership[]> {
  return db
    .select({
      ...getTableColumns(memberships),
      displayName: profiles.displayName,
      email: sql<string>`coalesce(${profiles.email}, ${memberships.invitedEmail})`,
    })
    .from(memberships)
    .leftJoin(profiles, and(eq(profiles.id, memberships.userId), IS_ACTIVE))
    .where(and(ne(memberships.status, 'revoked'), ...conditions))
    .orderBy(memberships.role, memberships.createdAt);
}

/** Throws `not_found` unless `userId` is an active member of the membership's home. */
export async function getMembership(
  db: Queryable,
  membershipId: string,
  userId: string,
): Promise<Membership> {
  const [membership] = await listMemberships(
    db,
    eq(memberships.id, membershipId),
    isActiveMember(memberships.homeId, userId),
  );
  if (!membership) throw createMembershipNotFoundError(membershipId);
  return membership;
}

/** `inviterName` falls back to the owner's when the inviter's account was deleted. */
export function listPendingInvites(db: Queryable, ...conditions: SQL[]): Promise<PendingInvite[]> {
  return db
    .select({
      id: memberships.id,
      homeId: homes.id,
      homeName: homes.name,
      ownerId: homes.ownerId,
      invitedEmail: memberships.invitedEmail,
      inviterName: profiles.displayName,
    })
    .from(memberships)
    .innerJoin(homes, eq(homes.id, memberships.homeId))
    .innerJoin(profiles, eq(profiles.id, sql`coalesce(${memberships.inviterId}, ${homes.ownerId})`))
    .where(and(IS_PENDING, ...conditions))
    .orderBy(memberships.createdAt);
}
