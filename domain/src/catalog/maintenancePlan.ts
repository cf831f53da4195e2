import type { CatalogTask } from './catalogEntry';
import { computeFirstSchedule, estimatePeriodDays } from './firstSchedule';
import type { MaintenanceSuggestion } from './suggestions';
import type { Home } from '../models/home';
import { TASK_DEFAULTS, type TaskFields } from '../models/task';
import { buildCreateEdit, type Edit } from '../mutations/mutation';
import type { CalendarDate } from '../values/calendarDate';

export interface PlannedTask extends TaskFields {
  due: CalendarDate;
}

export interface PlannedEntry extends Omit<MaintenanceSuggestion, 'missingTasks'> {
  tasks: PlannedTask[];
}

/**
 * Counted from the due date, a daily task would be overdue once per missed day, and the date of a
 * task whose distance comes first would move further ahead with each completion.
 */
function getRecurrenceBasis(task: CatalogTask): TaskFields['recurrenceBasis'] {
  return task.recurrence === 'daily' || task.odometerInterval ? 'completion' : 'due';
}

/** Gives each missing task its first due date. The most frequent tasks start first. */
export function buildMaintenancePlan(
  suggestions: readonly MaintenanceSuggestion[],
  home: Home,
  today: CalendarDate,
): PlannedEntry[] {
  const orderedTasks = suggestions
    .flatMap((suggestion) => suggestion.missingTasks)
    .sort(
      (left, right) =>
        (left.month ?? 0) - (right.month ?? 0) ||
        estimatePeriodDays(left) - estimatePeriodDays(right),
    );

  return suggestions.map(({ entry, existingItem, missingTasks }) => ({
    entry,
    existingItem,
    tasks: missingTasks.map((task) => ({
      ...TASK_DEFAULTS,
      title: task.title,
      notes: task.notes ?? null,
      recurrence: task.recurrence,
      interval: task.interval ?? 1,
      recurrenceBasis: getRecurrenceBasis(task),
      ...computeFirstSchedule(task, orderedTasks.indexOf(task), home, today),
    })),
  }));
}

export function buildPlanEdits(plan: readonly PlannedEntry[], createId: () => string): Edit[] {
  const edits: Edit[] = [];
  for (const { entry, existingItem, tasks } of plan) {
    let itemId = existingItem?.id ?? null;
    if (itemId === null && entry.category !== null) {
      itemId = createId();
      edits.push(buildCreateEdit('items', itemId, { name: entry.name, category: entry.category }));
    }
    for (const task of tasks) edits.push(buildCreateEdit('tasks', createId(), { ...task, itemId }));
  }
  return edits;
}
