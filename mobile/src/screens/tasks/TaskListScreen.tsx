import { formatInteger } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState, type EmptyStateProps } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { TabScreen } from '../../components/layout/TabScreen';
import { TaskRow } from '../../components/tasks/TaskRow';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useScreenStoreControls } from '../../hooks/core/contexts';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { type TaskListName, useTaskList } from '../../hooks/tasks/useTaskLists';

const EMPTY_STATES: Record<TaskListName, EmptyStateProps> = {
  open: {
    icon: 'check-circle-outline',
    title: 'No open tasks',
    message: 'Add what needs doing, and Gable keeps track of when.',
  },
  recurring: {
    icon: 'repeat',
    title: 'No recurring tasks',
    message: 'Set a task to repeat, and the next one appears when you finish it.',
  },
  done: {
    icon: 'check-all',
    title: 'Nothing done yet',
    message: 'Swipe a task to the right, or tap its circle, to complete it.',
  },
};

function formatTabLabel(title: string, count: number): string {
  return count > 0 ? `${title} ${formatInteger(count)}` : title;
}

export function TaskListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { resumeUpdates } = useScreenStoreControls();
  const [listName, setListName] = useState<TaskListName>('open');
  const { groups, openCount, recurringCount } = useTaskList(listName);
  const hasRows = groups.some((group) => group.rows.length > 0);
  const addTask = (): void =>
    navigation.navigate(
      'TaskForm',
      listName === 'recurring' ? { initialFields: { recurrence: 'monthly' } } : {},
    );

  function showList(name: TaskListName): void {
    resumeUpdates();
    setListName(name);
  }

  return (
    <TabScreen title="Tasks" fab={hasRows ? { label: 'Add task', onPress: addTask } : undefined}>
      <GroupedList
        groups={groups}
        renderRow={(task) => <TaskRow task={task} />}
        header={
          <SegmentedControl
            options={[
              { value: 'open', label: formatTabLabel('Open', openCount) },
              { value: 'recurring', label: formatTabLabel('Recurring', recurringCount) },
              { value: 'done', label: 'Done' },
            ]}
            value={listName}
            onChange={showList}
          />
        }
        emptyState={
          <EmptyState
            {...EMPTY_STATES[listName]}
            action={{ icon: 'plus', label: 'Add task', onPress: addTask }}
          >
            {listName !== 'done' && (
              <TextButton
                label="See suggested maintenance"
                onPress={() => navigation.navigate('MaintenanceChecklist')}
              />
            )}
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
