import { DomainError, type Profile } from '@gable/domain';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { profiles } from '../db/schema/accounts';

export type ProfileRow = typeof profiles.$inferSelect;

export function toProfile({ passwordHash, ...row }: ProfileRow): Profile {
  return { ...row, hasPassword: passwordHash !== null };
}

function requireRow(row: ProfileRow | undefined): ProfileRow {
  if (!row) throw new DomainError('unauthorized', 'account was deleted');
  return row;
}

export async function getProfileRow(db: Queryable, userId: string): Promise<ProfileRow> {
  const [row] = await db.select().from(profiles).where(eq(profiles.id, userId));
  return requireRow(row);
}

/** Serializes the changes to one account's credentials. */
export async function lockProfileRow(transaction: Queryable, userId: string): Promise<ProfileRow> {
  const [row] = await transaction
    .select()
    .from(profiles)
    .where(eq(profiles.id, userId))
    .for('no key update');
  return requireRow(row);
}

export async function updateProfileRow(
  db: Queryable,
  userId: string,
  values: Partial<ProfileRow>,
): Promise<ProfileRow> {
  const [row] = await db.update(profiles).set(values).where(eq(profiles.id, userId)).returning();
  return requireRow(row);
}
