import { useEffect, useState } from 'react';

import type { DocumentPage } from './useDocumentPages';
import { NetworkError } from '../../services/api/apiTransport';
import type { DocumentFile } from '../../services/api/documentFilesApi';
import { computeRetryDelayMs, waitForAbort } from '../../utils/async';
import { describeError, isExpectedError } from '../../utils/errorMessages';
import { useAccount, useAccountState, useServices } from '../core/contexts';

interface LoadResult {
  uri: string | null;
  errorMessage: string | null;
}

interface PageImage extends LoadResult {
  retryLoad: () => void;
}

function describeLoadError(error: unknown): string {
  return error instanceof NetworkError
    ? 'This page isn’t on this phone yet. It loads when you’re back online.'
    : describeError(error);
}

/** A page's local image. A failed download is repeated with backoff, and on reconnecting. */
export function usePageImage(
  page: DocumentPage | undefined,
  size: 'thumbnail' | 'full',
): PageImage {
  const { pageCache } = useAccount().files;
  const { reportError } = useServices();
  const isOnline = useAccountState((state) => state.connectionStatus === 'online');
  const [retryCount, setRetryCount] = useState(0);
  const [lastResult, setLastResult] = useState<(LoadResult & { key: string }) | null>(null);
  const { homeId, documentId, key } = page ?? {};

  useEffect(() => {
    if (!homeId || !documentId || !key) return;
    const variant = size === 'full' ? 'page' : 'thumbnail';
    const file: DocumentFile = { homeId, documentId, key, variant };
    const controller = new AbortController();
    const { signal } = controller;

    async function attemptLoad(): Promise<LoadResult> {
      try {
        return { uri: (await pageCache.loadFile(file, signal)).uri, errorMessage: null };
      } catch (error) {
        if (!isExpectedError(error)) reportError(error);
        return { uri: null, errorMessage: describeLoadError(error) };
      }
    }

    async function loadWithRetries(): Promise<void> {
      for (let attemptCount = 1; !signal.aborted; attemptCount++) {
        const result = await attemptLoad();
        if (!signal.aborted) setLastResult({ ...result, key: file.key });
        if (result.uri) return;
        await waitForAbort(signal, computeRetryDelayMs(attemptCount));
      }
    }

    void loadWithRetries();
    return () => controller.abort();
  }, [pageCache, reportError, homeId, documentId, key, size, isOnline, retryCount]);

  // A recycled list cell still holds the result of its previous page.
  const result = lastResult?.key === key ? lastResult : null;
  return {
    uri: result?.uri ?? null,
    errorMessage: result?.errorMessage ?? null,
    retryLoad: () => {
      setLastResult(null);
      setRetryCount((count) => count + 1);
    },
  };
}
