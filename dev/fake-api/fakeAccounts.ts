import { randomUUID } from 'node:crypto';

import type { DeviceSession, MagicLinkRequest } from '@gable/domain';

import type { SentMail } from '../testing/mail';

interface FakeSession extends Omit<DeviceSession, 'isCurrent'> {
  canResetPassword: boolean;
}

interface FakeMagicLink extends MagicLinkRequest {
  token: string;
  code: string;
}

export interface FakeInvite {
  id: string;
  homeId: string;
  email: string;
  inviterName: string;
}

/** The fake's sessions, links, invites and mail. Nothing here expires or is rate-limited. */
export class FakeAccounts {
  readonly sessionByToken = new Map<string, FakeSession>();
  readonly inviteById = new Map<string, FakeInvite>();
  readonly sentMail: SentMail[] = [];
  magicLinks: FakeMagicLink[] = [];

  sendMail(to: string, subject: string, text: string): void {
    this.sentMail.push({ to, subject, text, html: text });
  }

  sendMagicLink(request: MagicLinkRequest): void {
    const token = randomUUID();
    const code = String(100_000 + this.sentMail.length);
    this.magicLinks.push({ ...request, token, code });
    this.sendMail(
      request.email,
      request.purpose,
      `https://gable.test/sign-in?token=${token}\n${code}`,
    );
  }

  deleteMagicLinks(email: string): void {
    this.magicLinks = this.magicLinks.filter((link) => link.email !== email);
  }
}
