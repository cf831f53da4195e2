import { isRecurring, type Task } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCompleteTask } from '../../hooks/tasks/useCompleteTask';
import { useSkipTask } from '../../hooks/tasks/useSkipTask';
import { FilledButton } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';

/** The buttons of an open task's detail. Each one leaves the screen. */
export function OpenTaskActions({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const completeTask = useCompleteTask();
  const skipTask = useSkipTask();

  function leaveScreen(): void {
    // A second tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  function skipAndLeave(): void {
    leaveScreen();
    skipTask(task);
  }

  return (
    <Columns>
      <FilledButton
        icon="check"
        label="Mark done"
        onPress={() => completeTask(task, leaveScreen)}
      />
      {isRecurring(task) && (
        <FilledButton
          variant="secondary"
          icon="debug-step-over"
          label="Skip once"
          onPress={skipAndLeave}
        />
      )}
    </Columns>
  );
}
