import { v5 as createUuidV5 } from 'uuid';

import { advanceOdometer } from './homeEdits';
import type { EditOfType, MutationContext } from './mutation';
import type { HomeChanges, HomeState } from '../models/homeState';
import type { Task } from '../models/task';
import { isPastRestoreWindow } from '../rules/deletion';
import { computeNextSchedule, computeScheduleAfterSkip, isRecurring } from '../rules/recurrence';

/** Every phone derives the same id, so completions and skips of one task create one successor. */
export function deriveSuccessorId(taskId: string): string {
  return createUuidV5('successor', taskId);
}

/** An open task has a successor only after a skip. */
export function isSkippedTask(tasks: ReadonlyMap<string, Task>, taskId: string): boolean {
  return tasks.get(taskId)?.status === 'open' && tasks.has(deriveSuccessorId(taskId));
}

export function applyTaskCompletion(
  { home, records }: HomeState,
  task: Task,
  edit: EditOfType<'completeTask'>,
  { now, revision }: MutationContext,
): HomeChanges {
  if (task.status === 'done' || isPastRestoreWindow(task, now)) return { records: {} };

  // A completion takes precedence over another phone's skip.
  const wasSkipped = isSkippedTask(records.tasks, task.id);
  const updatedTask = { ...task, revision, updatedAt: now };
  const tasks: Task[] = [
    {
      ...updatedTask,
      status: 'done',
      completedAt: now,
      completedOn: edit.completedOn,
      completedOdometer: edit.odometer ?? null,
      deletedAt: wasSkipped ? null : task.deletedAt,
    },
  ];
  // Deleting a task ends its series, also when another phone completed it meanwhile.
  if (isRecurring(task) && task.deletedAt === null && !wasSkipped) {
    tasks.push({
      ...updatedTask,
      ...computeNextSchedule(task, edit.completedOn, edit.odometer ?? home.odometer),
      id: deriveSuccessorId(task.id),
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
  { home }: HomeState,
  task: Task,
  edit: EditOfType<'skipTask'>,
  { now, revision }: MutationContext,
): HomeChanges {
  if (task.status === 'done' || task.deletedAt !== null || !isRecurring(task)) {
    return { records: {} };
  }

  const updatedTask = { ...task, revision, updatedAt: now };
  const successor = {
    ...updatedTask,
    ...computeScheduleAfterSkip(task, edit.skippedOn, home.odometer),
    id: deriveSuccessorId(task.id),
    createdAt: now,
  };
  return { records: { tasks: [{ ...updatedTask, deletedAt: now }, successor] } };
}
