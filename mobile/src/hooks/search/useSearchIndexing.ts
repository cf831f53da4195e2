import { buildSearchIndex } from '@gable/domain';
import { useEffect } from 'react';

import { useAccount } from '../core/contexts';

/** Leaves the launch, or the transition after a save, undisturbed. */
const START_DELAY_MS = 400;
/** Half a frame. */
const SLICE_DURATION_MS = 8;

/** Indexes the open home in short slices, so that the first keystroke of a search does not. */
export function useSearchIndexing(): void {
  const { store } = useAccount();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let idleCallbackId: number | undefined;

    function runSlice(steps: Iterator<void>): void {
      const deadlineMs = performance.now() + SLICE_DURATION_MS;
      while (performance.now() < deadlineMs) {
        if (steps.next().done) return;
      }
      idleCallbackId = requestIdleCallback(() => runSlice(steps));
    }

    function stopIndexing(): void {
      clearTimeout(timer);
      if (idleCallbackId !== undefined) cancelIdleCallback(idleCallbackId);
    }

    function restartIndexing(): void {
      stopIndexing();
      const { homes, openHomeId } = store.getState();
      const records = homes.get(openHomeId ?? '')?.records;
      if (records) timer = setTimeout(() => runSlice(buildSearchIndex(records)), START_DELAY_MS);
    }

    restartIndexing();
    const unsubscribe = store.subscribe(({ homes, openHomeId }, previousState) => {
      if (homes !== previousState.homes || openHomeId !== previousState.openHomeId) {
        restartIndexing();
      }
    });
    return () => {
      unsubscribe();
      stopIndexing();
    };
  }, [store]);
}
