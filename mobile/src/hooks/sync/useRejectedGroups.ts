import { formatCount, joinParts, RECORD_NOUNS } from '@gable/domain';
import { useMemo } from 'react';

import type { RejectedChange } from '../../services/sync/MutationQueue';
import { groupByDependency, type Operation } from '../../services/sync/operations';
import { describeErrorCode } from '../../utils/errorMessages';
import { useAccount, useAccountState, useFeedback } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';

/** An entry of "Not synced": a rejected change together with the changes that depend on it. */
export interface RejectedGroup {
  id: string;
  title: string;
  summary: string;
  reason: string;
  /** Absent when the home is no longer on this phone. */
  onRetry?: () => void;
  onDiscard: () => void;
}

const VERB_BY_EDIT_TYPE = {
  create: 'New',
  update: 'Edited',
  delete: 'Deleted',
  restore: 'Restored',
};

function describeOperation(operation: Operation): string {
  switch (operation.type) {
    case 'createHome':
      return 'New home or car';
    case 'updateHome':
      return 'Edited details';
    case 'completeTask':
      return 'Completed task';
    case 'skipTask':
      return 'Skipped task';
    default:
      return `${VERB_BY_EDIT_TYPE[operation.type]} ${RECORD_NOUNS[operation.table]}`;
  }
}

export function useRejectedGroups(): RejectedGroup[] {
  const { editor } = useAccount();
  const { requestConfirmation } = useFeedback();
  const runAction = useActionRunner();
  const homes = useAccountState((state) => state.homes);
  const rejectedChanges = useAccountState((state) => state.rejectedChanges);
  const groups = useMemo(() => groupByDependency(rejectedChanges), [rejectedChanges]);

  async function confirmAndDiscard(homeId: string, changes: RejectedChange[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: changes.length === 1 ? 'Discard this change?' : `Discard ${changes.length} changes?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await editor.discardRejectedChanges(homeId, changes);
  }

  return groups.map((changes) => {
    const [{ homeId, homeName, recordName, operation, errorCode }, ...dependents] = changes;
    const canRetry = homes.has(homeId) || operation.type === 'createHome';
    return {
      id: operation.id,
      title: recordName || describeOperation(operation),
      summary: joinParts([
        describeOperation(operation),
        homeName,
        dependents.length > 0 && formatCount(dependents.length, 'related change'),
      ]),
      reason: describeErrorCode(errorCode),
      onRetry: canRetry
        ? () => runAction(() => editor.retryRejectedChanges(homeId, changes))
        : undefined,
      onDiscard: () => runAction(() => confirmAndDiscard(homeId, changes)),
    };
  });
}
