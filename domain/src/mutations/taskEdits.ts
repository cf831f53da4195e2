import { v5 as createUuidV5 } from 'uuid';

import { advanceOdometer } from './homeEdits';
import type { HomeChanges, HomeState } from './homeState';
import { buildUpdateEdit, type Edit, type EditOfType, type MutationContext } from './mutation';
import type { Task } from '../models/task';
import { isPastRestoreWindow } from '../rules/deletion';
import {
  computeFirstDueOdometer,
  computeNextSchedule,
  computeScheduleAfterSkip,
  isRecurring,
} from '../rules/recurrence';

/** Every phone derives the same id, so completions and skips of one task create one successor. */
export function deriveSuccessorId(taskId: string): string {
  return createUuidV5('successor', taskId);
}

export function applyTaskCompletion(
  { home, records }: HomeState,
  task: Task,
  edit: EditOfType<'completeTask'>,
  { now, revision }: MutationContext,
): HomeChanges {
  if (task.status === 'done' || isPastRestoreWindow(task, now)) return { records: {} };

  const successorId = deriveSuccessorId(task.id);
  // An open task has a successor only after a skip, over which a completion takes precedence.
  const wasSkipped = records.tasks.has(successorId);
  const stampedTask = { ...task, revision, updatedAt: now };
  const tasks: Task[] = [
    {
      ...stampedTask,
      status: 'done',
      completedAt: now,
      completedOn: edit.completedOn,
      deletedAt: wasSkipped ? null : task.deletedAt,
    },
  ];
  // Deleting a task ends its series, also when another phone completed it meanwhile.
  if (isRecurring(task) && task.deletedAt === null && !wasSkipped) {
    tasks.push({
      ...stampedTask,
      ...computeNextSchedule(task, edit.completedOn, edit.odometer ?? home.odometer),
      id: successorId,
      createdAt: now,
    });
  }
  return { home: advanceOdometer(home, edit.odometer), records: { tasks } };
}

/**
 * Deletes the occurrence `task` and creates its successor. Moving the due date instead would let a
 * concurrent skip or completion of the same occurrence consume the next one.
 */
export function applyTaskSkip(
  { home, records }: HomeState,
  task: Task,
  edit: EditOfType<'skipTask'>,
  { now, revision }: MutationContext,
): HomeChanges {
  if (task.status === 'done' || task.deletedAt !== null || !isRecurring(task)) {
    return { records: {} };
  }

  const successorId = deriveSuccessorId(task.id);
  const stampedTask = { ...task, revision, updatedAt: now };
  const tasks: Task[] = [{ ...stampedTask, deletedAt: now }];
  // A skipped occurrence that was restored already has its successor.
  if (!records.tasks.has(successorId)) {
    tasks.push({
      ...stampedTask,
      ...computeScheduleAfterSkip(task, edit.skippedOn, home.odometer),
      id: successorId,
      createdAt: now,
    });
  }
  return { records: { tasks } };
}

/** Sets the car's odometer, and gives a due reading to each mileage task in `tasks` that lacks one. */
export function buildOdometerEdits(odometer: number, tasks: readonly Task[]): Edit[] {
  const taskEdits = tasks
    .filter(
      (task) =>
        task.status === 'open' && task.odometerInterval !== null && task.dueOdometer === null,
    )
    .map((task) =>
      buildUpdateEdit('tasks', task.id, { dueOdometer: computeFirstDueOdometer(task, odometer) }),
    );
  return [{ type: 'updateHome', fields: { odometer } }, ...taskEdits];
}
