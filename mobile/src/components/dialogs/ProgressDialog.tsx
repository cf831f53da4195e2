import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { IconDialog } from './IconDialog';
import type { CancelableTask } from '../../hooks/core/useCancelableTask';
import type { IconName } from '../../styles/appearance';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Button } from '../buttons/Button';

interface ProgressDialogProps {
  icon: IconName;
  task: CancelableTask;
}

const BAR_HEIGHT = 6;

/** Open while `task` reports progress. Only its button cancels, so a stray tap loses no work. */
export function ProgressDialog({ icon, task }: ProgressDialogProps): ReactElement | null {
  const styles = useStyles();
  if (!task.progress) return null;

  const { title, message, fraction } = task.progress;
  return (
    <IconDialog icon={icon} tone="accent" title={title} message={message} onDismiss={() => {}}>
      <View style={styles.barFrame}>
        <ProgressBar
          aria-label="Progress"
          animatedValue={fraction}
          indeterminate={fraction === undefined}
          style={styles.bar}
        />
      </View>
      <Button variant="secondary" label="Cancel" onPress={task.cancelTask} />
    </IconDialog>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  barFrame: { height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.round, backgroundColor: tones.accent.tint },
}));
