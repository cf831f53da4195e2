import type { StoreApi } from 'zustand/vanilla';

/**
 * Copies the state of `source` to `target` now and after each change, until the returned function
 * is called. With `debounceMs`, a change is copied once no other has followed it for that long.
 */
export function mirrorStore<State>(
  source: StoreApi<State>,
  target: StoreApi<State>,
  debounceMs?: number,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function copyState(): void {
    target.setState(source.getState(), true);
  }

  function scheduleCopy(): void {
    clearTimeout(timer);
    timer = setTimeout(copyState, debounceMs);
  }

  copyState();
  const unsubscribe = source.subscribe(debounceMs === undefined ? copyState : scheduleCopy);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
