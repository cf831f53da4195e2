import { findItemHomeId } from '@gable/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount, useAccountState } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { useOpenDestination } from '../core/useOpenDestination';

interface ItemLink {
  status: 'syncing' | 'unreachable' | 'notFound';
  retrySync: () => void;
}

/** Pulls every home for an item that is not on the phone, and replaces the screen if it arrives. */
export function useItemLink(itemId: string): ItemLink {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { syncLoop } = useAccount();
  const openDestination = useOpenDestination();
  const isFound = useAccountState(({ homes }) => findItemHomeId(homes, itemId) !== undefined);
  const isOnline = useAccountState((state) => state.connectionStatus === 'online');
  const [isSyncing, setIsSyncing] = useState(true);

  const openItem = useEffectEvent(() => {
    navigation.goBack();
    openDestination({ type: 'itemLink', itemId });
  });

  useEffect(() => {
    if (isSyncing) void syncLoop.refreshAll().then(() => setIsSyncing(false));
  }, [isSyncing, syncLoop]);

  useEffect(() => {
    if (isFound && isFocused) openItem();
  }, [isFocused, isFound]);

  const failureStatus = isOnline ? 'notFound' : 'unreachable';
  return {
    status: isSyncing || isFound ? 'syncing' : failureStatus,
    retrySync: () => setIsSyncing(true),
  };
}
