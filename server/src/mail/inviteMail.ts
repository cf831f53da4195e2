import { eq } from 'drizzle-orm';

import { renderMail } from './renderMail';
import { memberships } from '../db/schema/homes';
import { listPendingInvites } from '../members/memberQueries';
import type { ServerContext } from '../serverContext';

/** Sends nothing when the invite was answered or cancelled while its job waited. */
export async function sendInviteMail(
  { db, mailer, publicUrl }: ServerContext,
  membershipId: string,
): Promise<void> {
  const [invite] = await listPendingInvites(db, eq(memberships.id, membershipId));
  if (!invite?.invitedEmail) return;

  const { invitedEmail, inviterName, homeName } = invite;
  await mailer.sendMail(
    renderMail(invitedEmail, {
      subject: `${inviterName} invited you to ${homeName} on Gable`,
      introduction: `Gable keeps a household’s records in one place. Join ${homeName} to see and edit its items, tasks, documents and expenses.`,
      action: { label: 'See the invite', url: `${publicUrl}/join` },
      instructions: `Sign in to the Gable app, or create an account, with ${invitedEmail}. The invite is waiting under Homes and cars.`,
      footnote: 'If you don’t know the sender, you can ignore this email.',
    }),
  );
}
