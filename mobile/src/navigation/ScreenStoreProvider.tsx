import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { ScreenStoreContext, useAccount } from '../hooks/core/contexts';
import { mirrorStore } from '../stores/mirrorStore';

const UNFOCUSED_DEBOUNCE_MS = 1_000;

/**
 * Gives a screen its own mirror of the account's store, so that a save renders only the focused
 * screen. The others catch up on focus, or once changes pause, because a back gesture reveals a
 * screen before it has focus.
 */
function ScreenStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useAccount();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createStore(() => store.getState()));

  useLayoutEffect(
    () => mirrorStore(store, screenStore, isFocused ? undefined : UNFOCUSED_DEBOUNCE_MS),
    [isFocused, screenStore, store],
  );

  return <ScreenStoreContext value={screenStore}>{children}</ScreenStoreContext>;
}

/** The `screenLayout` of a signed-in account's stacks. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}
