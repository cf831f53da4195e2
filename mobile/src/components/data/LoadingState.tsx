import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { useAccountState } from '../../hooks/core/contexts';
import { useRefresh } from '../../hooks/sync/useRefresh';
import { ScrollContent } from '../layout/ScrollContent';

/** Shown until the first pull ends: a skeleton, or an error with Retry when the pull fails. */
export function LoadingState(): ReactElement {
  const isOnline = useAccountState((state) => state.connectionStatus === 'online');
  const refresh = useRefresh();

  return (
    <ScrollContent>
      {isOnline ? (
        <Skeleton rowCount={6} />
      ) : (
        <EmptyState
          icon="cloud-alert-outline"
          title="Couldn’t load your records"
          message="Connect once to download them. After that they work offline."
          action={{
            label: 'Retry',
            icon: 'refresh',
            isPending: refresh.isPending,
            onPress: refresh.startAction,
          }}
        />
      )}
    </ScrollContent>
  );
}
