import { ApiClient } from '@gable/mobile/src/services/api/ApiClient';
import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';
import { postMagicLink } from '@gable/mobile/src/services/api/authApi';
import { z } from 'zod';

const sentMailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
});

export type SentMail = z.infer<typeof sentMailSchema>;

export interface MagicLinkSecrets {
  url: string;
  token: string;
  code: string;
}

/** The mail that the dev server or the fake has sent to `email`, oldest first. */
export function listSentMail(transport: ApiTransport, email: string): Promise<SentMail[]> {
  return new ApiClient(transport).fetchJson(z.array(sentMailSchema), {
    method: 'GET',
    path: '/dev/mail',
    query: { to: email },
  });
}

/** Null when `text` is not that of a sign-in mail. */
export function parseMagicLink(text: string): MagicLinkSecrets | null {
  const [url, token] = /^http\S+\/sign-in\?token=(\S+)$/m.exec(text) ?? [];
  const [code] = /^\d{6}$/m.exec(text) ?? [];
  return url && token && code ? { url, token, code } : null;
}

/** The link and code of the latest sign-in mail to `email`. */
export async function readMagicLink(
  transport: ApiTransport,
  email: string,
): Promise<MagicLinkSecrets> {
  for (const { text } of (await listSentMail(transport, email)).reverse()) {
    const secrets = parseMagicLink(text);
    if (secrets) return secrets;
  }
  throw new Error(`no magic link was sent to ${email}`);
}

export async function requestMagicLink(
  transport: ApiTransport,
  email: string,
): Promise<MagicLinkSecrets> {
  await postMagicLink(new ApiClient(transport), { email, purpose: 'sign_in' });
  return readMagicLink(transport, email);
}
