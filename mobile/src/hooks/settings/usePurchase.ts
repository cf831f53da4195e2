import { PLAN_LABELS, type PlanId } from '@gable/domain';
import { useState } from 'react';

import type { BillingService, PurchaseOutcome } from '../../services/billing/billingService';
import { useFeedback } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

const SLOW_PURCHASE_MS = 3_000;

const FAILURE_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  failed: 'The purchase didn’t go through. Your plan hasn’t changed.',
  unavailable: 'Purchases aren’t available right now.',
};

interface Purchase extends PendingAction {
  /** A slow purchase gets no timeout or Retry, either of which could charge twice. */
  isSlow: boolean;
}

export function usePurchase(
  billing: BillingService,
  planId: PlanId,
  reloadEntitlements: () => Promise<void>,
): Purchase {
  const { showSnackbar } = useFeedback();
  const [isSlow, setIsSlow] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  const action = usePendingAction(async () => {
    setFailureMessage(undefined);
    const timer = setTimeout(() => setIsSlow(true), SLOW_PURCHASE_MS);
    const outcome = await billing.purchase(planId).finally(() => {
      clearTimeout(timer);
      setIsSlow(false);
    });
    setFailureMessage(FAILURE_MESSAGES[outcome]);
    if (outcome === 'cancelled') showSnackbar('Purchase canceled');
    if (outcome !== 'purchased') return;
    await reloadEntitlements();
    showSnackbar(`You’re on ${PLAN_LABELS[planId]}`);
  });

  return { ...action, isSlow, errorMessage: failureMessage ?? action.errorMessage };
}
