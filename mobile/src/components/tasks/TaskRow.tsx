import { describeRecurrence, joinParts, type Task } from '@gable/domain';
import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeToComplete } from './SwipeToComplete';
import { TaskStatusIcon } from './TaskStatusIcon';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHomeWithoutRevision, useMemberName, useRecord } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { useCompleteRowTask } from '../../hooks/tasks/useCompleteRowTask';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { buildDueBadge } from '../../utils/taskLabels';
import { ListRow } from '../data/ListRow';
import { TextBadge } from '../ui/TextBadge';
import { Touchable } from '../ui/Touchable';

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const home = useHomeWithoutRevision();
  const badge = buildDueBadge(task, home, useToday());
  const completeTask = useCompleteRowTask();
  const item = useRecord('items', task.itemId);
  const contractor = useRecord('contractors', task.contractorId);
  const assigneeName = useMemberName(task.assigneeId);
  const recurrence = describeRecurrence(task, home);
  const isOpen = task.status === 'open';
  // On iOS, a swipe does not cancel the press under it if its gesture mounted in a preloaded tab.
  const isSwipingRef = useRef(false);

  function handleCheckboxPress(): void {
    if (!isSwipingRef.current) completeTask(task);
  }

  function handleRowPress(): void {
    if (!isSwipingRef.current) navigation.navigate('TaskDetail', { taskId: task.id });
  }

  const row = (
    <ListRow
      leadingControl={
        isOpen ? (
          <Touchable
            aria-label={`Complete ${task.title}`}
            onPress={handleCheckboxPress}
            style={styles.checkbox}
          >
            <TaskStatusIcon task={task} />
          </Touchable>
        ) : (
          <View style={styles.checkbox}>
            <TaskStatusIcon task={task} />
          </View>
        )
      }
      title={task.title}
      subtitleIcon={recurrence ? 'repeat' : undefined}
      subtitle={joinParts([recurrence, assigneeName ?? contractor?.name ?? item?.name])}
      value={badge && <TextBadge {...badge} />}
      onPress={handleRowPress}
    />
  );
  return isOpen ? (
    <SwipeToComplete
      onComplete={() => completeTask(task)}
      onSwipingChange={(isSwiping) => {
        isSwipingRef.current = isSwiping;
      }}
    >
      {row}
    </SwipeToComplete>
  ) : (
    row
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
