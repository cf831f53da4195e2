import {
  type ColumnMapping,
  type CsvTable,
  type Edit,
  type HomeState,
  type ImportPreview,
  previewImport,
  splitIntoChunks,
} from '@gable/domain';

import { waitForAbort } from '../../utils/async';

interface StepOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** How long the preview computes before it lets the screen draw and handle taps. */
const TIME_SLICE_MS = 30;
const CHUNK_EDIT_COUNT = 500;

function reportProgress(fraction: number, { signal, onProgress }: StepOptions): Promise<void> {
  onProgress(fraction);
  return waitForAbort(signal, 0);
}

/** Runs `previewImport` in time slices. Resolves to null when `options.signal` aborts. */
export async function computePreview(
  table: CsvTable,
  mapping: ColumnMapping,
  homeState: HomeState,
  options: StepOptions,
): Promise<ImportPreview | null> {
  const steps = previewImport(table, mapping, homeState);
  let sliceStartMs = Date.now();
  while (!options.signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await reportProgress(step.value, options);
    sliceStartMs = Date.now();
  }
  return null;
}

/** Saves `edits` in order. Resolves to false when `options.signal` aborts; saved chunks stay. */
export async function saveEditsInChunks(
  edits: Edit[],
  saveEdits: (chunk: Edit[]) => Promise<void>,
  options: StepOptions,
): Promise<boolean> {
  const chunks = splitIntoChunks(edits, CHUNK_EDIT_COUNT);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await reportProgress(chunkIndex / chunks.length, options);
    if (options.signal.aborted) return false;
    await saveEdits(chunk);
  }
  return true;
}
