import type { ReactElement } from 'react';

import { IconDialog } from './IconDialog';
import { ProgressDialog } from './ProgressDialog';
import type { FileDownload } from '../../hooks/core/useFileDownload';
import { FilledButton } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';

interface DownloadDialogProps {
  download: FileDownload;
}

/** The progress or the failure of `download`. Renders nothing while it is idle. */
export function DownloadDialog({ download }: DownloadDialogProps): ReactElement {
  const { task, retryDownload } = download;
  if (task.errorMessage === null) return <ProgressDialog icon="tray-arrow-down" task={task} />;

  return (
    <IconDialog
      icon="cloud-alert-outline"
      tone="danger"
      title="Couldn’t get the file"
      message={task.errorMessage}
      onDismiss={task.clearError}
    >
      <Columns minScreenWidth={350}>
        <FilledButton variant="secondary" label="Close" onPress={task.clearError} />
        <FilledButton label="Retry" onPress={retryDownload} />
      </Columns>
    </IconDialog>
  );
}
