import type { StoreApi } from 'zustand/vanilla';

import { waitForAbort } from '../utils/async';

/** Resolves at the next change that satisfies `predicate`, when `signal` aborts, or after `timeoutMs`. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State, previousState: State) => boolean,
  { signal, timeoutMs }: { signal?: AbortSignal; timeoutMs?: number },
): Promise<void> {
  if (signal?.aborted) return;
  const controller = new AbortController();
  const stopWaiting = (): void => controller.abort();
  const unsubscribe = store.subscribe((state, previousState) => {
    if (predicate(state, previousState)) stopWaiting();
  });
  signal?.addEventListener('abort', stopWaiting);
  await waitForAbort(controller.signal, timeoutMs);
  signal?.removeEventListener('abort', stopWaiting);
  unsubscribe();
}
