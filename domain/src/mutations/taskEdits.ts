import { v5 as createUuidV5 } from 'uuid';

import { advanceOdometer } from './homeEdits';
import type { HomeChanges } from './homeState';
import type { EditOfType, MutationContext } from './mutation';
import type { Home } from '../models/home';
import type { Task } from '../models/task';
import { isPastRestoreWindow } from '../rules/deletion';
import { computeNextSchedule, isRecurring } from '../rules/recurrence';

/** Every phone derives the same id, so two completions of one task create one successor. */
export function deriveSuccessorId(taskId: string): string {
  return createUuidV5('successor', taskId);
}

export function applyTaskCompletion(
  home: Home,
  task: Task,
  edit: EditOfType<'completeTask'>,
  { now, revision }: MutationContext,
): HomeChanges {
  if (task.status === 'done' || isPastRestoreWindow(task, now)) return { records: {} };

  const stampedTask = { ...task, revision, updatedAt: now };
  const tasks: Task[] = [
    { ...stampedTask, status: 'done', completedAt: now, completedOn: edit.completedOn },
  ];
  // Deleting a task ends its series, also when another phone completed it meanwhile.
  if (isRecurring(task) && task.deletedAt === null) {
    tasks.push({
      ...stampedTask,
      ...computeNextSchedule(task, edit.completedOn, edit.odometer ?? home.odometer),
      id: deriveSuccessorId(task.id),
      createdAt: now,
    });
  }
  return { home: advanceOdometer(home, edit.odometer), records: { tasks } };
}
