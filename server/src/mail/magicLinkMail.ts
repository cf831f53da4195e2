import { MAGIC_LINK_LIFETIME_MINUTES, type MagicLinkPurpose } from '@gable/domain';

import { renderMail } from './renderMail';
import { activateMagicLink } from '../auth/magicLinks';
import type { ServerContext } from '../serverContext';

interface MailTemplate {
  subject: string;
  goal: string;
  actionLabel: string;
}

const TEMPLATE_BY_PURPOSE: Record<MagicLinkPurpose, MailTemplate> = {
  sign_in: { subject: 'Sign in to Gable', goal: 'sign in', actionLabel: 'Sign in' },
  confirm_email: {
    subject: 'Confirm your email for Gable',
    goal: 'confirm your email',
    actionLabel: 'Confirm email',
  },
  reset_password: {
    subject: 'Reset your Gable password',
    goal: 'choose a new password',
    actionLabel: 'Reset password',
  },
};

/** Sends nothing when the link was deleted while its job waited. */
export async function sendMagicLinkMail(
  { db, mailer, publicUrl }: ServerContext,
  magicLinkId: string,
): Promise<void> {
  const link = await activateMagicLink(db, magicLinkId);
  if (!link) return;

  const { subject, goal, actionLabel } = TEMPLATE_BY_PURPOSE[link.purpose];
  await mailer.sendMail(
    renderMail(link.email, {
      subject,
      introduction: `To ${goal}, open this link on the phone that has Gable.`,
      action: { label: actionLabel, url: `${publicUrl}/sign-in?token=${link.token}` },
      instructions: 'Reading this on another device? Enter this code in the app instead.',
      code: link.code,
      footnote: `The link and the code work once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. Don’t share them with anyone. If you didn’t ask for this email, you can ignore it.`,
    }),
  );
}
