import { z } from 'zod';

import { emailSchema } from './fields';
import { credentialsSchema, deviceNameSchema } from './profile';

export const MAGIC_LINK_LIFETIME_MINUTES = 15;
export const MAGIC_CODE_LENGTH = 6;
export const MAX_WRONG_CODE_COUNT = 5;
/** How long after redeeming a link its session can set a password without the current one. */
export const PASSWORD_RESET_WINDOW_MINUTES = 15;

/** Every link signs in and confirms the address. The purpose selects the wording and next screen. */
export const MAGIC_LINK_PURPOSES = ['sign_in', 'confirm_email', 'reset_password'] as const;

const CODE_MESSAGE = `Enter the ${MAGIC_CODE_LENGTH} digits from the email.`;

export const magicCodeSchema = z
  .string(CODE_MESSAGE)
  .trim()
  .regex(new RegExp(`^\\d{${MAGIC_CODE_LENGTH}}$`), CODE_MESSAGE);

export const magicLinkRequestSchema = z.strictObject({
  email: emailSchema,
  purpose: z.enum(MAGIC_LINK_PURPOSES).default('sign_in'),
});

export const redemptionInputSchema = z.union(
  [
    z.strictObject({ token: z.string().min(1).max(256), deviceName: deviceNameSchema }),
    z.strictObject({ email: emailSchema, code: magicCodeSchema, deviceName: deviceNameSchema }),
  ],
  'Pass token, or email and code.',
);

export const redemptionSchema = credentialsSchema.extend({
  purpose: z.enum(MAGIC_LINK_PURPOSES),
  /** The account was unconfirmed, so its password and other sessions were removed. */
  isPasswordRemoved: z.boolean(),
});

export type MagicLinkPurpose = (typeof MAGIC_LINK_PURPOSES)[number];
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;
export type RedemptionInput = z.infer<typeof redemptionInputSchema>;
export type Redemption = z.infer<typeof redemptionSchema>;

const SIGN_IN_APP_URL = 'gable://sign-in?token=';

/** The link with which the emailed link's page opens the app. */
export function buildSignInAppUrl(token: string): string {
  return SIGN_IN_APP_URL + token;
}

/** The token of a `buildSignInAppUrl` link, or null for any other URL. */
export function parseSignInAppUrl(url: string): string | null {
  return url.startsWith(SIGN_IN_APP_URL) ? url.slice(SIGN_IN_APP_URL.length) || null : null;
}
