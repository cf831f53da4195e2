import type { Task } from '@gable/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/core/contexts';
import { isTaskDone } from '../../stores/accountStore';
import { useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';

/** Reads the account's store, because a completion pauses the screen's. */
export function TaskStatusIcon({ task }: { task: Task }): ReactElement {
  const { colors, tones } = useAppTheme();
  const isDone = useStore(useAccount().store, (state) => isTaskDone(state, task));
  return (
    <Icon
      name={isDone ? 'check-circle' : 'checkbox-blank-circle-outline'}
      size={28}
      color={isDone ? tones.success.text : colors.outline}
    />
  );
}
