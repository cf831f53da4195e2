import { PLAN_LABELS, type PlanId } from '@gable/domain';
import type { ReactElement } from 'react';

import { usePurchase } from '../../hooks/settings/usePurchase';
import type { BillingService } from '../../services/billing/billingService';
import { formatByteCount } from '../../utils/formatByteCount';
import { FilledButton } from '../buttons/FilledButton';
import { PromptCard } from '../data/PromptCard';
import { ActionErrorNotice, Notice } from '../ui/Notice';

interface UpgradeCardProps {
  billing: BillingService;
  planId: PlanId;
  allowanceBytes: number;
  reloadEntitlements: () => Promise<void>;
}

export function UpgradeCard({
  billing,
  planId,
  allowanceBytes,
  reloadEntitlements,
}: UpgradeCardProps): ReactElement {
  const purchase = usePurchase(billing, planId, reloadEntitlements);

  return (
    <PromptCard
      icon="star-four-points"
      tone="purple"
      title={`Gable ${PLAN_LABELS[planId]}`}
      message={`${formatByteCount(allowanceBytes)} for documents and photos`}
    >
      {purchase.isSlow && (
        <Notice
          icon="clock-outline"
          tone="info"
          message="Still waiting for the store. Your plan will update when it answers."
        />
      )}
      <ActionErrorNotice action={purchase} />
      <FilledButton
        label={`Upgrade to ${PLAN_LABELS[planId]}`}
        isPending={purchase.isPending}
        onPress={purchase.startAction}
      />
    </PromptCard>
  );
}
