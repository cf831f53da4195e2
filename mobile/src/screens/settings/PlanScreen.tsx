import { PLAN_LABELS } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/buttons/Button';
import { ServerDataFallback } from '../../components/data/ServerDataFallback';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { StoragePanel } from '../../components/settings/StoragePanel';
import { UpgradeCard } from '../../components/settings/UpgradeCard';
import { ActionErrorNotice, Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAccount, useFeedback, useServices } from '../../hooks/core/contexts';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import { useServerData } from '../../hooks/core/useServerData';

const NEARLY_FULL_FRACTION = 0.9;

export function PlanScreen(): ReactElement {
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

  return (
    <StackScreen title="Plan and storage">
      <ScrollContent>
        <ServerDataFallback serverData={serverData} rowCount={2} />
        {entitlements && (
          <>
            <StoragePanel entitlements={entitlements} />
            {entitlements.usedBytes >= entitlements.allowanceBytes * NEARLY_FULL_FRACTION && (
              <Notice
                icon="alert-outline"
                tone="warning"
                message="You’re running out of storage. A page that doesn’t fit stays on your phone, under Not synced."
              />
            )}
            <Text variant="detail" tone="muted">
              Every plan has all of Gable’s features. Storage counts the documents and photos of the
              homes and cars that you own, including recently deleted ones.
              {!billing.canPurchase && ' To change your plan, ask whoever runs your Gable server.'}
            </Text>
            {billing.canPurchase &&
              entitlements.plans
                .filter((plan) => plan.allowanceBytes > entitlements.allowanceBytes)
                .map((plan) => (
                  <UpgradeCard
                    key={plan.planId}
                    {...plan}
                    billing={billing}
                    reloadEntitlements={reloadData}
                  />
                ))}
            <ActionErrorNotice action={restoring} />
            <Button
              variant="secondary"
              icon="refresh"
              label={billing.canPurchase ? 'Restore purchases' : 'Check my plan again'}
              isPending={restoring.isPending}
              onPress={restoring.startAction}
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
