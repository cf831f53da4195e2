import { and, eq, isNotNull } from 'drizzle-orm';

import { projects } from '../db/schema/records';
import type { HomeWrite } from '../homes/homeTransaction';

/** Call when someone loses access: their phone holds the share tokens, which need no membership. */
export async function clearShareLinks({
  transaction,
  home,
  revision,
  now,
}: HomeWrite): Promise<void> {
  await transaction
    .update(projects)
    .set({ shareToken: null, shareExpires: null, revision, updatedAt: now })
    .where(and(eq(projects.homeId, home.id), isNotNull(projects.shareToken)));
}
