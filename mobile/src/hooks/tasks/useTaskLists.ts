import {
  groupOpenTasks,
  isRecurring,
  listDoneTasks,
  type Task,
  TASK_URGENCIES,
  type TaskUrgency,
} from '@gable/domain';
import { useMemo } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import { URGENCY_BANDS } from '../../utils/taskLabels';
import { useHomeState, useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

export type TaskListName = 'open' | 'recurring' | 'done';

export function useOpenTaskGroups(): Record<TaskUrgency, Task[]> {
  const tasks = useRecords('tasks');
  const today = useToday();
  const odometer = useHomeState((state) => state.home.odometer);
  return useMemo(() => groupOpenTasks(tasks, today, odometer), [odometer, tasks, today]);
}

interface TaskList {
  groups: ListGroup<Task>[];
  openCount: number;
  recurringCount: number;
}

export function useTaskList(listName: TaskListName): TaskList {
  const tasks = useRecords('tasks');
  const openGroups = useOpenTaskGroups();

  const groups = useMemo(() => {
    if (listName === 'done') return [{ title: '', rows: listDoneTasks(tasks) }];
    return TASK_URGENCIES.map((urgency) => ({
      title: URGENCY_BANDS[urgency].title,
      bandTone: URGENCY_BANDS[urgency].tone,
      rows:
        listName === 'recurring' ? openGroups[urgency].filter(isRecurring) : openGroups[urgency],
    }));
  }, [listName, openGroups, tasks]);

  const openTasks = Object.values(openGroups).flat();
  return {
    groups,
    openCount: openTasks.length,
    recurringCount: openTasks.filter(isRecurring).length,
  };
}
