import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccountState, useServices } from './contexts';
import { describeError, isExpectedError } from '../../utils/errorMessages';

export interface ServerData<Data> {
  /** Undefined until the first response. A failed reload keeps the previous value. */
  data: Data | undefined;
  /** Why the last load failed, in the user's words. */
  errorMessage: string | null;
  /** Never rejects. */
  reloadData: () => Promise<void>;
}

interface ReloadOptions {
  /** Reloads whenever this changes. */
  revision?: number;
  /** Reloads at this interval while the screen has focus. */
  pollIntervalMs?: number;
}

/**
 * Reads data that the phone does not cache. It loads when the screen gains focus, and with each
 * refresh of the homes: on foreground, reconnect and pull to refresh.
 */
export function useServerData<Data>(
  fetchData: () => Promise<Data>,
  { revision, pollIntervalMs }: ReloadOptions = {},
): ServerData<Data> {
  const { reportError } = useServices();
  const isFocused = useIsFocused();
  const refreshCount = useAccountState((state) => state.refreshCount);
  const [data, setData] = useState<Data>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const latestRequestRef = useRef<Promise<Data>>(null);

  function reloadData(): Promise<void> {
    const request = fetchData();
    latestRequestRef.current = request;
    return request.then(
      (response) => {
        if (request !== latestRequestRef.current) return;
        setData(response);
        setErrorMessage(null);
      },
      (error: unknown) => {
        if (!isExpectedError(error)) reportError(error);
        if (request === latestRequestRef.current) setErrorMessage(describeError(error));
      },
    );
  }

  const startLoading = useEffectEvent(reloadData);
  useEffect(() => {
    if (!isFocused) return;
    void startLoading();
    if (pollIntervalMs === undefined) return;
    const timer = setInterval(() => void startLoading(), pollIntervalMs);
    return () => clearInterval(timer);
  }, [isFocused, pollIntervalMs, refreshCount, revision]);

  return { data, errorMessage, reloadData };
}
