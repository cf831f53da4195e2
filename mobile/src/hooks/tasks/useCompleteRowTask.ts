import type { Task } from '@gable/domain';
import { useContext } from 'react';

import { useCompleteTask } from './useCompleteTask';
import { PauseScreenStoreContext } from '../core/contexts';

/** Shows the check mark, and keeps the second tap of a double tap off the next row. */
const ROW_REMOVAL_DELAY_MS = 500;

/** Returns the function that completes the task of a list row, which leaves after a delay. */
export function useCompleteRowTask(): (task: Task) => void {
  const pauseScreenStore = useContext(PauseScreenStoreContext);
  const completeTask = useCompleteTask();
  return (task) => completeTask(task, () => pauseScreenStore(ROW_REMOVAL_DELAY_MS));
}
