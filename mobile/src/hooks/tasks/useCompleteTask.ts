import { buildTaskServiceFields, isMileageTask, type Task } from '@gable/domain';

import { useCloseOccurrence } from './useCloseOccurrence';
import type { SnackbarAction } from '../../stores/feedbackStore';
import { useActionRunner } from '../core/useActionRunner';
import { useAppNavigation } from '../core/useAppNavigation';
import { useHomeWithoutRevision } from '../core/useOpenHome';
import { useToday } from '../core/useToday';
import { useOdometerPrompt } from '../odometer/useOdometerPrompt';

/**
 * Returns the function that completes a task of the open home. A mileage task first asks for the
 * car's reading. `onConfirm` runs before the save, and not when the user cancels that dialog.
 */
export function useCompleteTask(): (task: Task, onConfirm?: () => void) => void {
  const navigation = useAppNavigation();
  const home = useHomeWithoutRevision();
  const today = useToday();
  const runAction = useActionRunner();
  const closeOccurrence = useCloseOccurrence();
  const openOdometerPrompt = useOdometerPrompt();
  const isCar = home.kind === 'car';

  function listServiceActions(task: Task, odometer: number | null): SnackbarAction[] {
    if (!isCar && task.itemId === null && task.contractorId === null) return [];
    const initialFields = buildTaskServiceFields(task, today, odometer);
    return [
      {
        label: 'Log service',
        onPress: () => navigation.navigate('ServiceEventForm', { initialFields }),
      },
    ];
  }

  return (task, onConfirm) => {
    function saveCompletion(odometer?: number): Promise<void> {
      onConfirm?.();
      return closeOccurrence(
        task,
        { type: 'completeTask', recordId: task.id, completedOn: today, odometer },
        listServiceActions(task, odometer ?? null),
      );
    }

    if (!isCar || !isMileageTask(task)) return runAction(saveCompletion);
    openOdometerPrompt({
      car: home,
      title: task.title,
      message: 'What did the odometer read when this was done?',
      saveLabel: 'Complete',
      onSave: saveCompletion,
    });
  };
}
