import {
  DomainError,
  EMPTY_SHARE_FIELDS,
  type ProjectShareFields,
  resolveShareLink,
  type ShareLink,
} from '@gable/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { generateToken } from '../auth/tokens';
import { projects } from '../db/schema/records';
import { type HomeWrite, runHomeTransaction } from '../homes/homeTransaction';
import { getRecordCaller } from '../records/recordQueries';
import type { ServerContext } from '../serverContext';

async function writeShareFields(
  { transaction, revision, now }: HomeWrite,
  projectId: string,
  fields: ProjectShareFields,
): Promise<void> {
  await transaction
    .update(projects)
    .set({ ...fields, revision, updatedAt: now })
    .where(eq(projects.id, projectId));
}

/** Returns the project's active link, which it creates when there is none. */
export async function createShareLink(
  context: ServerContext,
  projectId: string,
  userId: string,
): Promise<ShareLink> {
  const caller = await getRecordCaller(context.db, 'projects', projectId, userId);
  return runHomeTransaction(context, caller, async (write) => {
    const [project] = await write.transaction
      .select({ shareToken: projects.shareToken, shareExpires: projects.shareExpires })
      .from(projects)
      .where(and(eq(projects.id, projectId), isNull(projects.deletedAt)));
    if (!project) throw new DomainError('not_found', `project ${projectId} is deleted`);

    const link = resolveShareLink(project, {
      now: write.now,
      newToken: generateToken(),
      publicUrl: context.publicUrl,
    });
    await writeShareFields(write, projectId, {
      shareToken: link.token,
      shareExpires: link.expiresAt,
    });
    return link;
  });
}

export async function revokeShareLink(
  context: ServerContext,
  projectId: string,
  userId: string,
): Promise<void> {
  const caller = await getRecordCaller(context.db, 'projects', projectId, userId);
  await runHomeTransaction(context, caller, (write) =>
    writeShareFields(write, projectId, EMPTY_SHARE_FIELDS),
  );
}
