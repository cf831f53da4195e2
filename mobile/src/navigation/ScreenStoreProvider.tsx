import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import {
  ScreenStoreContext,
  type ScreenStoreControls,
  ScreenStoreControlsContext,
  useAccount,
} from '../hooks/core/contexts';
import { mirrorStore } from '../stores/mirrorStore';

const UNFOCUSED_DEBOUNCE_MS = 1_000;

/**
 * Gives a screen its own mirror of the account's store, so that a save renders only the focused
 * screen. The others update on focus, or after a debounce, because a back gesture reveals a
 * screen before it has focus.
 */
function ScreenStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useAccount();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  const [pause, setPause] = useState<{ durationMs: number } | null>(null);
  if (pause && !isFocused) setPause(null);

  useLayoutEffect(() => {
    if (pause) return;
    return mirrorStore(store, screenStore, isFocused ? undefined : UNFOCUSED_DEBOUNCE_MS);
  }, [isFocused, pause, screenStore, store]);

  useEffect(() => {
    if (!pause) return;
    const timer = setTimeout(() => setPause(null), pause.durationMs);
    return () => clearTimeout(timer);
  }, [pause]);

  const controls: ScreenStoreControls = {
    pauseUpdates: (durationMs) => setPause({ durationMs }),
    resumeUpdates: () => setPause(null),
  };

  return (
    <ScreenStoreContext value={screenStore}>
      <ScreenStoreControlsContext value={controls}>{children}</ScreenStoreControlsContext>
    </ScreenStoreContext>
  );
}

/** The `screenLayout` of a signed-in account's stacks. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}
