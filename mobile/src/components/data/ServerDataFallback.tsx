import type { ReactElement } from 'react';

import { Skeleton } from './Skeleton';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import type { ServerData } from '../../hooks/core/useServerData';
import { Notice } from '../ui/Notice';

interface ServerDataFallbackProps {
  serverData: ServerData<unknown>;
  rowCount: number;
}

/** A skeleton, or the error with Retry. Once there is data it renders nothing. */
export function ServerDataFallback({
  serverData,
  rowCount,
}: ServerDataFallbackProps): ReactElement | null {
  const { data, errorMessage, reloadData } = serverData;
  const retry = usePendingAction(reloadData);
  if (data !== undefined) return null;
  if (errorMessage === null || retry.isPending) return <Skeleton rowCount={rowCount} />;

  return (
    <Notice
      icon="cloud-alert-outline"
      tone="muted"
      message={errorMessage}
      action={{ label: 'Retry', onPress: retry.startAction }}
    />
  );
}
