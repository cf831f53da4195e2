import {
  type CalendarDate,
  deriveSuccessorId,
  formatDistance,
  formatShortDate,
  type HomeState,
  joinParts,
  type Task,
} from '@gable/domain';

import type { UndoFunction } from '../../services/sync/HomeEditor';
import { useAccount, useFeedback, useServices } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useToday } from '../core/useToday';

function describeCompletion(task: Task, state: HomeState | undefined, today: CalendarDate): string {
  const successor = state?.records.tasks.get(deriveSuccessorId(task.id));
  if (!state || !successor) return `${task.title} done`;
  const nextSchedule = joinParts(
    [
      successor.due && formatShortDate(successor.due, today),
      successor.dueOdometer !== null && formatDistance(successor.dueOdometer, state.home),
    ],
    ' or ',
  );
  return joinParts([`${task.title} done`, nextSchedule], '. Next: ');
}

/** Returns the function that completes a task and offers Undo for five seconds. */
export function useCompleteTask(): (task: Task) => void {
  const { editor, store } = useAccount();
  const { haptics, reportError } = useServices();
  const { showSnackbar } = useFeedback();
  const runAction = useActionRunner();
  const today = useToday();

  async function undoCompletion(undoSave: UndoFunction): Promise<void> {
    const isUndone = await undoSave();
    if (!isUndone) showSnackbar('It’s too late to undo that.');
  }

  return (task) =>
    runAction(async () => {
      const undoSave = await editor.saveUndoableEdits(task.homeId, [
        { type: 'completeTask', recordId: task.id, completedOn: today },
      ]);
      if (!undoSave) return;
      haptics.signalSuccess().catch(reportError);
      showSnackbar(describeCompletion(task, store.getState().homes.get(task.homeId), today), [
        { label: 'Undo', onPress: () => runAction(() => undoCompletion(undoSave)) },
      ]);
    });
}
