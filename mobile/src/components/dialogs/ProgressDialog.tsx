import type { ReactElement } from 'react';

import { IconDialog } from './IconDialog';
import type { CancelableTask } from '../../hooks/core/useCancelableTask';
import type { IconName } from '../../styles/appearance';
import { FilledButton } from '../buttons/FilledButton';
import { ProgressBar } from '../ui/ProgressBar';

interface ProgressDialogProps {
  icon: IconName;
  task: CancelableTask;
}

/** Open while `task` reports progress. Only its button cancels, so a stray tap loses no work. */
export function ProgressDialog({ icon, task }: ProgressDialogProps): ReactElement | null {
  if (!task.progress) return null;

  const { title, message, fraction } = task.progress;
  return (
    <IconDialog icon={icon} tone="accent" title={title} message={message} onDismiss={() => {}}>
      <ProgressBar label="Progress" fraction={fraction} />
      <FilledButton variant="secondary" label="Cancel" onPress={task.cancelTask} />
    </IconDialog>
  );
}
