import type { Task } from '@gable/domain';
import type { ReactElement } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { ContractorCard } from '../../components/contractors/ContractorCard';
import { FactList } from '../../components/data/FactList';
import { NotesSection } from '../../components/data/NotesSection';
import { RecordTitle } from '../../components/data/RecordTitle';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { DoneTaskService } from '../../components/tasks/DoneTaskService';
import { OpenTaskActions } from '../../components/tasks/OpenTaskActions';
import { TaskItemSection } from '../../components/tasks/TaskItemSection';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome, useMemberName, useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useToday } from '../../hooks/core/useToday';
import type { RouteProps } from '../../navigation/routes';
import { buildDueBadge, listScheduleFacts } from '../../utils/taskLabels';

export function TaskDetailScreen({ route }: RouteProps<'TaskDetail'>): ReactElement {
  const task = useRecord('tasks', route.params.taskId);
  return task ? <TaskDetail task={task} /> : <DeletedRecordScreen table="tasks" />;
}

function TaskDetail({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const today = useToday();
  const deleteRecord = useDeleteRecord();
  const item = useRecord('items', task.itemId);
  const assigneeName = useMemberName(task.assigneeId);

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
        {task.completedOn === null ? (
          <OpenTaskActions task={task} />
        ) : (
          <DoneTaskService task={task} completedOn={task.completedOn} />
        )}
        <FactList
          facts={[...listScheduleFacts(task, home), { label: 'Assigned to', value: assigneeName }]}
        />

        <ContractorCard contractorId={task.contractorId} />
        <NotesSection notes={task.notes} />
        {item && <TaskItemSection item={item} />}
        <TextButton
          tone="danger"
          label="Delete task"
          onPress={() => deleteRecord('tasks', task.id, task.title)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
