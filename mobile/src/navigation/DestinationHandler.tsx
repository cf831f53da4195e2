import { findItemHomeId } from '@gable/domain';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { buildDestinationAction } from './destinationActions';
import {
  useAccount,
  useAccountState,
  useDestinationStore,
  useFeedback,
} from '../hooks/core/contexts';
import { useAppNavigation } from '../hooks/core/useAppNavigation';
import type { AccountState } from '../stores/accountStore';
import type { Destination } from '../stores/destinationStore';

interface DestinationHandlerProps {
  /** The home whose screens the surrounding navigator holds. */
  homeId: string | undefined;
}

/** A link to an item that is on the phone leads straight to it. */
function resolveItemLink(destination: Destination, homes: AccountState['homes']): Destination {
  if (destination.type !== 'itemLink') return destination;
  const homeId = findItemHomeId(homes, destination.itemId);
  return homeId
    ? { type: 'record', homeId, table: 'items', recordId: destination.itemId }
    : destination;
}

/** Navigates to the pending destination. It goes after the navigator, which must mount first. */
export function DestinationHandler({ homeId }: DestinationHandlerProps): null {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { showSnackbar } = useFeedback();
  const hasHomeList = useAccountState((state) => state.hasHomeList || state.homes.size > 0);
  const destinationStore = useDestinationStore();
  const pendingDestination = useStore(destinationStore, (state) => state.destination);

  const openDestination = useEffectEvent((destination: Destination) => {
    destinationStore.setState({ destination: null });
    const { homes } = account.store.getState();
    if ('homeId' in destination && !homes.has(destination.homeId)) {
      showSnackbar('You no longer have access to that home.');
    } else navigation.dispatch(buildDestinationAction(resolveItemLink(destination, homes), homeId));
  });

  useEffect(() => {
    if (pendingDestination && hasHomeList) openDestination(pendingDestination);
  }, [hasHomeList, pendingDestination]);

  return null;
}
