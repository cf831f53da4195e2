import { StackActions, type StackActionType } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useDestinationStore, useFeedback } from '../hooks/core/contexts';
import { useAppNavigation } from '../hooks/core/useAppNavigation';
import type { RecordReference } from '../stores/destinationStore';

interface DestinationHandlerProps {
  /** The home whose screens the surrounding navigator holds. */
  homeId: string | undefined;
}

function buildRecordAction({ table, recordId }: RecordReference): StackActionType {
  switch (table) {
    case 'items':
      return StackActions.push('ItemDetail', { itemId: recordId });
    case 'tasks':
      return StackActions.push('TaskDetail', { taskId: recordId });
    case 'serviceEvents':
      return StackActions.push('ServiceEventDetail', { serviceEventId: recordId });
  }
}

/** Navigates to the pending destination. A home switch remounts it, and it then continues. */
export function DestinationHandler({ homeId }: DestinationHandlerProps): null {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { showSnackbar } = useFeedback();
  const destinationStore = useDestinationStore();
  const { destination } = useStore(destinationStore);

  useEffect(() => {
    if (destination === null) return;
    const { table, recordId } =
      destination.type === 'record'
        ? destination
        : { table: 'items' as const, recordId: destination.itemId };
    const homeState = [...account.store.getState().homes.values()].find(({ records }) =>
      records[table].has(recordId),
    );
    if (homeState && homeState.home.id !== homeId) return account.openHome(homeState.home.id);

    destinationStore.setState({ destination: null });
    if (homeState)
      navigation.dispatch(buildRecordAction({ homeId: homeState.home.id, table, recordId }));
    else showSnackbar('That isn’t in any of your homes.');
  }, [account, destination, destinationStore, homeId, navigation, showSnackbar]);

  return null;
}
