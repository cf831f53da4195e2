import type { ReactElement } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { ServerDataFallback } from '../../components/data/ServerDataFallback';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { StoragePanel } from '../../components/settings/StoragePanel';
import { UpgradeCard } from '../../components/settings/UpgradeCard';
import { ActionErrorNotice, Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { usePlan } from '../../hooks/settings/usePlan';

export function PlanScreen(): ReactElement {
  const { billing, serverData, isStorageNearlyFull, upgradePlans, restoring } = usePlan();
  const { data: entitlements, reloadData } = serverData;

  return (
    <StackScreen title="Plan and storage">
      <ScrollContent>
        <ServerDataFallback serverData={serverData} rowCount={2} />
        {entitlements && (
          <>
            <StoragePanel entitlements={entitlements} />
            {isStorageNearlyFull && (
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
            {upgradePlans.map((plan) => (
              <UpgradeCard
                key={plan.planId}
                {...plan}
                billing={billing}
                reloadEntitlements={reloadData}
              />
            ))}
            <ActionErrorNotice action={restoring} />
            <FilledButton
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
