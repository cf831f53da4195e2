import { formatCount } from '@gable/domain';
import { useState } from 'react';

import { useAccount, useServices } from './contexts';
import { type CancelableTask, type TaskContext, useCancelableTask } from './useCancelableTask';
import { useHomeId } from './useOpenHome';
import type { SharedMimeType } from '../../services/device/sharing';
import type { DownloadProgress } from '../../services/files/TemporaryFiles';
import { waitForEmptyQueues } from '../../services/sync/waitForEmptyQueues';
import { formatByteCount } from '../../utils/formatByteCount';

interface DownloadRequest {
  /** The dialog's title, such as "Making your report". */
  title: string;
  path: string;
  query?: Record<string, string>;
  /** Makes the request a POST. */
  body?: unknown;
  /** With its extension. It may hold the user's text. */
  fileName: string;
  /** The default is PDF. */
  mimeType?: SharedMimeType;
}

export interface FileDownload {
  task: CancelableTask;
  startDownload: (request: DownloadRequest) => void;
  retryDownload: () => void;
}

const PROGRESS_INTERVAL_MS = 200;

/** Throttled, because a large file arrives in tens of thousands of chunks. */
function createProgressListener(
  title: string,
  { setProgress }: TaskContext,
): (progress: DownloadProgress) => void {
  let reportedAtMs = Date.now();
  return ({ receivedByteCount, totalByteCount }) => {
    if (Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    reportedAtMs = Date.now();
    setProgress({
      title,
      message: `${formatByteCount(receivedByteCount)} so far`,
      fraction: totalByteCount === null ? undefined : receivedByteCount / totalByteCount,
    });
  };
}

/** Waits for the open home to sync, downloads a file and opens the share sheet. */
export function useFileDownload(): FileDownload {
  const account = useAccount();
  const homeId = useHomeId();
  const { sharing } = useServices();
  const task = useCancelableTask();
  const [lastRequest, setLastRequest] = useState<DownloadRequest | null>(null);

  async function downloadAndShare(request: DownloadRequest, context: TaskContext): Promise<void> {
    const { title, path, query, body, fileName, mimeType = 'application/pdf' } = request;
    const { signal, setProgress } = context;
    account.syncLoop.requestSync();
    await waitForEmptyQueues(account.store, homeId, {
      signal,
      onProgress: (unsentCount) =>
        setProgress({ title, message: `Sending ${formatCount(unsentCount, 'change')} first…` }),
    });

    setProgress({ title, message: 'This can take a moment.' });
    const file = await account.files.temporaryFiles.downloadFile(
      fileName,
      { method: body === undefined ? 'GET' : 'POST', path, query, body, signal },
      createProgressListener(title, context),
    );
    setProgress(null);
    if (!signal.aborted) await sharing.shareFile(file, mimeType);
  }

  function startDownload(request: DownloadRequest): void {
    setLastRequest(request);
    task.startTask((context) => downloadAndShare(request, context));
  }

  return {
    task,
    startDownload,
    retryDownload: () => {
      if (lastRequest) startDownload(lastRequest);
    },
  };
}
