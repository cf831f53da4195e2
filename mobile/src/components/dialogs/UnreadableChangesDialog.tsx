import { formatCount } from '@gable/domain';
import type { ReactElement } from 'react';

import { IconDialog } from './IconDialog';
import { useAccount, useAccountState } from '../../hooks/core/contexts';
import { FilledButton } from '../buttons/FilledButton';

/** Reports the queued changes that storage has corrupted, which no pull can restore. */
export function UnreadableChangesDialog(): ReactElement | null {
  const account = useAccount();
  const changeCount = useAccountState((state) => state.unreadableChangeCount);
  if (changeCount === 0) return null;

  const dismissDialog = (): void => account.markUnreadableChangesReported();

  return (
    <IconDialog
      icon="file-alert-outline"
      tone="warning"
      title={`${formatCount(changeCount, 'change')} couldn’t be read`}
      message="Some data on this phone was damaged before it synced. Check your latest edits and scans, and add what’s missing again."
      onDismiss={dismissDialog}
    >
      <FilledButton label="OK" onPress={dismissDialog} />
    </IconDialog>
  );
}
