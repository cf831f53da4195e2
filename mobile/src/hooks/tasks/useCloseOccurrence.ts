import {
  type CalendarDate,
  deriveSuccessorId,
  type EditOfType,
  formatDistance,
  formatShortDate,
  type HomeState,
  joinParts,
  type Task,
} from '@gable/domain';

import type { SnackbarAction } from '../../stores/feedbackStore';
import { useAccount, useServices } from '../core/contexts';
import { useToday } from '../core/useToday';
import { useUndoSnackbar } from '../core/useUndoSnackbar';

type CloseOccurrence = (
  task: Task,
  edit: EditOfType<'completeTask' | 'skipTask'>,
  otherActions?: SnackbarAction[],
) => Promise<void>;

const OUTCOME_BY_EDIT_TYPE = { completeTask: 'done', skipTask: 'skipped' };

/** "Apr 10 or 70,000 mi"; null when `task` has no successor. */
function describeNextSchedule(
  task: Task,
  state: HomeState | undefined,
  today: CalendarDate,
): string | null {
  const successor = state?.records.tasks.get(deriveSuccessorId(task.id));
  if (!state || !successor) return null;
  return joinParts(
    [
      successor.due && formatShortDate(successor.due, today),
      successor.dueOdometer !== null && formatDistance(successor.dueOdometer, state.home),
    ],
    ' or ',
  );
}

/** Returns the function that saves a completion or a skip and offers Undo for five seconds. */
export function useCloseOccurrence(): CloseOccurrence {
  const { editor, store } = useAccount();
  const { haptics, reportError } = useServices();
  const showUndoSnackbar = useUndoSnackbar();
  const today = useToday();

  return async (task, edit, otherActions = []) => {
    const undoSave = await editor.saveUndoableEdits(task.homeId, [edit]);
    if (!undoSave) return;
    haptics.signalSuccess().catch(reportError);
    const outcome = `${task.title} ${OUTCOME_BY_EDIT_TYPE[edit.type]}`;
    const nextSchedule = describeNextSchedule(task, store.getState().homes.get(task.homeId), today);
    showUndoSnackbar(joinParts([outcome, nextSchedule], '. Next: '), undoSave, otherActions);
  };
}
