import type { Task } from '@gable/domain';

import { useCompleteTask } from './useCompleteTask';
import { isTaskDone } from '../../stores/accountStore';
import { useAccount, useScreenStoreControls } from '../core/contexts';

/** Longer than the interval between taps on successive tasks, so that no row moves between them. */
const ROW_REMOVAL_DELAY_MS = 1_500;

/** Returns the function that completes the task of a list row, and delays the row's removal. */
export function useCompleteRowTask(): (task: Task) => void {
  const { store } = useAccount();
  const { pauseUpdates } = useScreenStoreControls();
  const completeTask = useCompleteTask();

  return (task) => {
    if (isTaskDone(store.getState(), task)) return;
    completeTask(task, () => pauseUpdates(ROW_REMOVAL_DELAY_MS));
  };
}
