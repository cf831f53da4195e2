import { describeRecurrence, formatDate, type Task } from '@gable/domain';
import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { RowCard } from '../../components/data/Card';
import { FactList } from '../../components/data/FactList';
import { NotesSection } from '../../components/data/NotesSection';
import { RecordTitle } from '../../components/data/RecordTitle';
import { ItemRow } from '../../components/items/ItemRow';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome, useMemberName, useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useToday } from '../../hooks/core/useToday';
import { useCompleteTask } from '../../hooks/tasks/useCompleteTask';
import type { RouteProps } from '../../navigation/routes';
import { buildDueBadge } from '../../utils/taskLabels';

export function TaskDetailScreen({ route }: RouteProps<'TaskDetail'>): ReactElement {
  const task = useRecord('tasks', route.params.taskId);
  return task ? <TaskDetail task={task} /> : <DeletedRecordScreen table="tasks" />;
}

function TaskDetail({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const today = useToday();
  const completeTask = useCompleteTask();
  const deleteRecord = useDeleteRecord();
  const item = useRecord('items', task.itemId);
  const assigneeName = useMemberName(task.assigneeId);

  function completeAndLeave(): void {
    navigation.goBack();
    completeTask(task);
  }

  return (
    <StackScreen
      title="Task"
      actions={[
        {
          icon: 'pencil-outline',
          label: 'Edit task',
          onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
        },
      ]}
    >
      <ScrollContent>
        <RecordTitle title={task.title} badges={[buildDueBadge(task, home, today)]} />
        {task.status === 'open' && (
          <Button icon="check" label="Mark done" onPress={completeAndLeave} />
        )}
        <FactList
          facts={[
            { label: 'Due', value: task.due && formatDate(task.due) },
            { label: 'Repeats', value: describeRecurrence(task, home) },
            { label: 'Assigned to', value: assigneeName },
          ]}
        />
        <RowCard>{item && <ItemRow item={item} />}</RowCard>
        <NotesSection notes={task.notes} />
        <TextButton
          tone="danger"
          label="Delete task"
          onPress={() => deleteRecord('tasks', task.id, task.title)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
