import { type Entitlements, entitlementsSchema } from '@gable/domain';

import type { BillingService } from './billingService';
import type { ApiClient } from '../api/ApiClient';

/** Reads the plan that the server's operator has set. It sells nothing. */
export function createServerBilling(api: ApiClient): BillingService {
  function fetchEntitlements(): Promise<Entitlements> {
    return api.fetchJson(entitlementsSchema, { method: 'GET', path: '/me/entitlements' });
  }

  return {
    canPurchase: false,
    getEntitlements: fetchEntitlements,
    purchase: () => Promise.resolve('unavailable'),
    restore: fetchEntitlements,
  };
}
