import type { ReactElement } from 'react';

import { EmptyState } from '../../components/data/EmptyState';
import { Skeleton } from '../../components/data/Skeleton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useItemLink } from '../../hooks/labels/useItemLink';
import type { RouteProps } from '../../navigation/routes';

/** Shown for a scanned label whose item is not on the phone. */
export function ItemLinkScreen({ navigation, route }: RouteProps<'ItemLink'>): ReactElement {
  const { status, retrySync } = useItemLink(route.params.itemId);

  return (
    <StackScreen title="QR label">
      <ScrollContent>
        {status === 'syncing' && <Skeleton rowCount={4} />}
        {status === 'unreachable' && (
          <EmptyState
            icon="cloud-alert-outline"
            title="Couldn’t look up this label"
            message="Its item isn’t on this phone. Check your connection and try again."
            action={{ icon: 'refresh', label: 'Try again', onPress: retrySync }}
          />
        )}
        {status === 'notFound' && (
          <EmptyState
            icon="lock-outline"
            title="This item isn’t in your homes"
            message="A label opens only for members of its home. Ask the owner to invite you."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
