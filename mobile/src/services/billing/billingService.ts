import type { Entitlements, PlanId } from '@gable/domain';

/** Only `purchased` changes the entitlements. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed' | 'unavailable';

/** The plan of one signed-in account. */
export interface BillingService {
  /** False when every purchase would be `unavailable`. */
  canPurchase: boolean;
  getEntitlements: () => Promise<Entitlements>;
  purchase: (planId: PlanId) => Promise<PurchaseOutcome>;
  /** Looks again for a plan that was obtained elsewhere. */
  restore: () => Promise<Entitlements>;
}
