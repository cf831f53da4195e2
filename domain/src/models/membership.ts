import { z } from 'zod';

import { emailSchema, idSchema } from './fields';

export const ROLES = ['owner', 'member'] as const;
export const MEMBERSHIP_STATUSES = ['invited', 'active', 'revoked'] as const;

/** An active member of a home, as the other members see them. */
export const memberSchema = z.object({
  membershipId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
});

export type Member = z.infer<typeof memberSchema>;

/** A member or a pending invite, as the owner sees them. */
export const membershipSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  /** Null until the invited address has an account. */
  userId: idSchema.nullable(),
  role: z.enum(ROLES),
  status: z.enum(MEMBERSHIP_STATUSES),
  invitedEmail: z.string().nullable(),
  /** The member's address, or the invited one. */
  email: z.string(),
  /** Null until the invite is accepted. */
  displayName: z.string().nullable(),
});

export const inviteInputSchema = z.strictObject({ homeId: idSchema, email: emailSchema });

/** A pending invite, as its recipient sees it. The home is null until their address is confirmed. */
export const inviteSchema = z.object({
  id: idSchema,
  homeId: idSchema.nullable(),
  homeName: z.string().nullable(),
  inviterName: z.string(),
});

/** The link with which an emailed invite's page opens the app's Home Picker. */
export const INVITES_APP_URL = 'gable://invites';

export type Membership = z.infer<typeof membershipSchema>;
export type InviteInput = z.infer<typeof inviteInputSchema>;
export type Invite = z.infer<typeof inviteSchema>;
