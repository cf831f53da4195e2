import { type Entitlements, PLAN_LABELS } from '@gable/domain';
import { useMemo } from 'react';

import type { BillingService } from '../../services/billing/billingService';
import { useAccount, useFeedback, useServices } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { type ServerData, useServerData } from '../core/useServerData';

const NEARLY_FULL_FRACTION = 0.9;

interface PlanOverview {
  billing: BillingService;
  serverData: ServerData<Entitlements>;
  isStorageNearlyFull: boolean;
  /** The purchasable plans with a larger allowance than the current one. */
  upgradePlans: Entitlements['plans'];
  restoring: PendingAction;
}

export function usePlan(): PlanOverview {
  const { createBilling } = useServices();
  const { api } = useAccount();
  const { showSnackbar } = useFeedback();
  const billing = useMemo(() => createBilling(api), [api, createBilling]);
  const serverData = useServerData(billing.getEntitlements);
  const { data: entitlements, reloadData } = serverData;

  const restoring = usePendingAction(async () => {
    const { planId } = await billing.restore();
    await reloadData();
    showSnackbar(`You’re on ${PLAN_LABELS[planId]}`);
  });

  return {
    billing,
    serverData,
    isStorageNearlyFull:
      entitlements !== undefined &&
      entitlements.usedBytes >= entitlements.allowanceBytes * NEARLY_FULL_FRACTION,
    upgradePlans:
      entitlements && billing.canPurchase
        ? entitlements.plans.filter((plan) => plan.allowanceBytes > entitlements.allowanceBytes)
        : [],
    restoring,
  };
}
