import { DomainError, type Home, type Member, memoizeByIdentity } from '@gable/domain';
import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Queryable } from '../db/database';
import { homes } from '../db/schema/homes';

/** The condition that `userId` is an active member of the home in `homeIdColumn`. */
export function isActiveMember(homeIdColumn: AnyPgColumn, userId: string | Placeholder): SQL {
  return sql`${homeIdColumn} in (
    select home_id from memberships where user_id = ${userId} and status = 'active'
  )`;
}

/** A home that belongs to other people answers like one that does not exist. */
export function createHomeNotFoundError(homeId: string): DomainError {
  return new DomainError('not_found', `home ${homeId} does not exist`);
}

export interface HomeAccess {
  home: Home;
  members: Member[];
  syncEpoch: string;
}

const activeMembersJson = sql<Member[]>`(
  select json_agg(
    json_build_object(
      'membershipId', memberships.id, 'userId', profiles.id,
      'displayName', profiles.display_name, 'role', memberships.role
    )
    order by memberships.created_at
  )
  from memberships join profiles on profiles.id = memberships.user_id
  where memberships.home_id = homes.id and memberships.status = 'active'
)`;

const getHomeAccessQuery = memoizeByIdentity((db: Queryable) =>
  db
    .select({
      home: homes,
      members: activeMembersJson,
      syncEpoch: sql<string>`(select epoch from sync_epoch)`,
    })
    .from(homes)
    .where(
      and(
        eq(homes.id, sql.placeholder('homeId')),
        isActiveMember(homes.id, sql.placeholder('userId')),
      ),
    )
    .prepare('get_home_access'),
);

/** Reads a home with its members. Throws `not_found` unless `userId` is an active member. */
export async function getHomeAccess(
  db: Queryable,
  homeId: string,
  userId: string,
): Promise<HomeAccess> {
  const [access] = await getHomeAccessQuery(db).execute({ homeId, userId });
  if (!access) throw createHomeNotFoundError(homeId);
  return access;
}
