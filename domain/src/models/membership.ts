import { z } from 'zod';

import { idSchema } from './fields';

export const ROLES = ['owner', 'member'] as const;
export const MEMBERSHIP_STATUSES = ['invited', 'active', 'revoked'] as const;

export type Role = (typeof ROLES)[number];

/** An active member of a home, as the other members see them. */
export const memberSchema = z.object({
  membershipId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
});

export type Member = z.infer<typeof memberSchema>;
