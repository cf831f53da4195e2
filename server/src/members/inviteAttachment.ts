import type { Profile } from '@gable/domain';
import { and, eq } from 'drizzle-orm';

import { IS_PENDING } from './memberQueries';
import type { Queryable } from '../db/database';
import { memberships } from '../db/schema/homes';

/** Links the pending invites of the profile's address to its account. */
export async function attachInvites(
  db: Queryable,
  { id, email }: Pick<Profile, 'id' | 'email'>,
): Promise<void> {
  await db
    .update(memberships)
    .set({ userId: id })
    .where(and(eq(memberships.invitedEmail, email), IS_PENDING));
}

/** Unlinks the account's pending invites, which then wait for the next account with their address. */
export async function detachInvites(db: Queryable, userId: string): Promise<void> {
  await db
    .update(memberships)
    .set({ userId: null })
    .where(and(eq(memberships.userId, userId), IS_PENDING));
}
