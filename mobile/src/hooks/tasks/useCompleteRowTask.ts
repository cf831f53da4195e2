import type { Task } from '@gable/domain';

import { useCompleteTask } from './useCompleteTask';
import type { Account } from '../../services/session/Account';
import { useAccount } from '../core/contexts';

const DOUBLE_TAP_WINDOW_MS = 400;

/** Shared by all rows, because the second tap of a double tap lands on the row that moved up. */
const lastTapByAccount = new WeakMap<Account, { taskId: string; timeMs: number }>();

/** Returns the function that completes the task of a list row, and ignores a double tap. */
export function useCompleteRowTask(): (task: Task) => void {
  const account = useAccount();
  const completeTask = useCompleteTask();

  return (task) => {
    const timeMs = performance.now();
    const lastTap = lastTapByAccount.get(account);
    if (lastTap && lastTap.taskId !== task.id && timeMs - lastTap.timeMs < DOUBLE_TAP_WINDOW_MS) {
      return;
    }
    lastTapByAccount.set(account, { taskId: task.id, timeMs });
    completeTask(task);
  };
}
