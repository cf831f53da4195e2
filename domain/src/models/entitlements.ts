import { z } from 'zod';

import { PLAN_IDS, type PlanId } from './plan';

export const PLAN_LABELS: Record<PlanId, string> = { free: 'Free', plus: 'Plus' };

const planSchema = z.object({ planId: z.enum(PLAN_IDS), allowanceBytes: z.number() });

export const entitlementsSchema = planSchema.extend({
  /** The files of every home that the account owns. */
  usedBytes: z.number(),
  /** Every plan that the server has, the current one included. */
  plans: z.array(planSchema),
});

export type Entitlements = z.infer<typeof entitlementsSchema>;
