import { useEffect, useState } from 'react';

/** A heading and three rows. */
const BATCH_ENTRY_COUNT = 4;
/** About a screen. A virtualized list mounts few entries beyond it. */
const SCREEN_ENTRY_COUNT = 12;
const FRAME_DURATION_MS = 17;

/**
 * Returns one more batch of `entries` each frame after they stop being empty, and then all of them.
 * A list mounts its rows synchronously, so a full screen of them would delay the first, and any tap.
 */
export function useProgressiveEntries<Entry>(entries: readonly Entry[]): readonly Entry[] {
  const [entryCount, setEntryCount] = useState(BATCH_ENTRY_COUNT);
  if (entries.length === 0 && entryCount > BATCH_ENTRY_COUNT) setEntryCount(BATCH_ENTRY_COUNT);
  const isComplete = entryCount >= Math.min(entries.length, SCREEN_ENTRY_COUNT);
  // Otherwise an insertion into a short list would remove its last entry for a frame.
  if (isComplete && entries.length > 0 && entryCount < Infinity) setEntryCount(Infinity);

  useEffect(() => {
    if (isComplete) return;
    const timer = setTimeout(
      () => setEntryCount(entryCount + BATCH_ENTRY_COUNT),
      FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [entryCount, isComplete]);

  return isComplete ? entries : entries.slice(0, entryCount);
}
