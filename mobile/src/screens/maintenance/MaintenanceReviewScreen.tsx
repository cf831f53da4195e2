import type { ReactElement } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { EmptyState } from '../../components/data/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { PlannedEntryCard } from '../../components/maintenance/PlannedEntryCard';
import { ActionErrorNotice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useMaintenanceReview } from '../../hooks/maintenance/useMaintenanceReview';
import type { RouteProps } from '../../navigation/routes';

export function MaintenanceReviewScreen({
  route: { params },
}: RouteProps<'MaintenanceReview'>): ReactElement {
  const { plan, excludedTitles, toggleTask, summary, submission } = useMaintenanceReview(params);
  const headerProps = { title: 'Review schedule', isModal: 'itemId' in params };

  if (plan.length === 0) {
    return (
      <StackScreen {...headerProps}>
        <ScrollContent>
          <EmptyState
            icon="check-all"
            title="Nothing to add"
            message="Someone just added these tasks or deleted the item."
          />
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      {...headerProps}
      footer={
        <>
          <ActionErrorNotice action={submission} />
          <FilledButton
            label={`Add ${summary || 'tasks'}`}
            isDisabled={summary === ''}
            isPending={submission.isPending}
            onPress={submission.startAction}
          />
        </>
      }
    >
      <ScrollContent>
        <Text tone="muted">
          Each task shows when it’s first due. Uncheck any that you don’t need.
        </Text>
        {plan.map((plannedEntry) => (
          <PlannedEntryCard
            key={plannedEntry.entry.name}
            plannedEntry={plannedEntry}
            excludedTitles={excludedTitles}
            onToggleTask={toggleTask}
          />
        ))}
        <Text variant="detail" tone="muted">
          These are typical intervals. If your manual gives another, edit the task after adding it.
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
