import type { Entitlements, PlanId } from '@gable/domain';
import type { ApiClient } from '@gable/mobile/src/services/api/ApiClient';
import type {
  BillingService,
  PurchaseOutcome,
} from '@gable/mobile/src/services/billing/billingService';
import { createServerBilling } from '@gable/mobile/src/services/billing/serverBilling';

/** Simulates an app store. Storage use comes from the API, whose own plan it never changes. */
export class FakeBilling {
  /** Overrides the API's plan. */
  planId: PlanId | null = null;
  purchaseOutcome: PurchaseOutcome = 'purchased';
  purchaseDelayMs = 0;

  readonly createService = (api: ApiClient): BillingService => ({
    canPurchase: true,
    getEntitlements: () => this.getEntitlements(api),
    purchase: (planId) => this.purchasePlan(planId),
    restore: () => this.getEntitlements(api),
  });

  private async getEntitlements(api: ApiClient): Promise<Entitlements> {
    const entitlements = await createServerBilling(api).getEntitlements();
    return { ...entitlements, ...entitlements.plans.find(({ planId }) => planId === this.planId) };
  }

  private async purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    await new Promise((resolve) => setTimeout(resolve, this.purchaseDelayMs));
    if (this.purchaseOutcome === 'purchased') this.planId = planId;
    return this.purchaseOutcome;
  }
}
