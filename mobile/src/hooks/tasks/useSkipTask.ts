import type { Task } from '@gable/domain';

import { useCloseOccurrence } from './useCloseOccurrence';
import { useActionRunner } from '../core/useActionRunner';
import { useToday } from '../core/useToday';

/** Returns the function that skips one occurrence of a recurring task. */
export function useSkipTask(): (task: Task) => void {
  const today = useToday();
  const runAction = useActionRunner();
  const closeOccurrence = useCloseOccurrence();
  return (task) =>
    runAction(() =>
      closeOccurrence(task, { type: 'skipTask', recordId: task.id, skippedOn: today }),
    );
}
