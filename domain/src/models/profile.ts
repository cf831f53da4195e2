import { z } from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { emailSchema, idSchema, shortTextSchema, timestampSchema } from './fields';

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  emailVerifiedAt: timestampSchema.nullable(),
  hasPassword: z.boolean(),
  createdAt: timestampSchema,
});

const passwordTextSchema = z
  .string('Enter a password.')
  .max(MAX_PASSWORD_LENGTH, `Use up to ${MAX_PASSWORD_LENGTH} characters.`);
const currentPasswordSchema = passwordTextSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
const displayNameSchema = shortTextSchema.min(1, 'Enter your name.');

/** Names the session in the list of signed-in devices. */
export const deviceNameSchema = shortTextSchema.optional();

export const signUpSchema = z.strictObject({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  deviceName: deviceNameSchema,
});

export const loginSchema = z.strictObject({
  email: emailSchema,
  password: currentPasswordSchema,
  deviceName: deviceNameSchema,
});

export const credentialsSchema = z.object({ token: z.string(), profile: profileSchema });

/** `email` can change only until it is confirmed. */
export const profileUpdateSchema = z
  .strictObject({ displayName: displayNameSchema, email: emailSchema })
  .partial();

export const passwordChangeSchema = z.strictObject({
  /** Not needed shortly after the session redeemed a magic link. */
  currentPassword: currentPasswordSchema.optional(),
  newPassword: newPasswordSchema,
});

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: timestampSchema,
  /** Accurate to an hour. */
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type LoginInput = z.infer<typeof loginSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
