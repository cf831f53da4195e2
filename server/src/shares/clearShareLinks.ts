import { EMPTY_SHARE_FIELDS } from '@gable/domain';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { LockedHome } from '../accounts/accountHomes';
import { projects } from '../db/schema/records';

/** Call when someone loses access: their phone holds the share tokens, which need no membership. */
export async function clearShareLinks({
  transaction,
  home,
  revision,
  now,
}: LockedHome): Promise<void> {
  await transaction
    .update(projects)
    .set({ ...EMPTY_SHARE_FIELDS, revision, updatedAt: now })
    .where(and(eq(projects.homeId, home.id), isNotNull(projects.shareToken)));
}
