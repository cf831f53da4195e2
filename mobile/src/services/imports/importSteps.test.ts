import { readFileSync } from 'node:fs';

import { applyEdits, buildHomeState } from '@gable/dev/testing/builders';
import { importCsv, previewCsv, readCsvText } from '@gable/dev/testing/csvImport';
import { matchColumns } from '@gable/domain';
import { expect, it, vi } from 'vitest';

import { computePreview, saveEditsInChunks } from './importSteps';

const LONG_CSV = `Date,Amount\n${'2025-03-02,1.00\n'.repeat(1200)}`;

it('saves every edit in order and reports progress before each chunk', async () => {
  const { edits } = previewCsv(LONG_CSV);
  const saveEdits = vi.fn(async () => {});
  const onProgress = vi.fn();

  await saveEditsInChunks(edits, saveEdits, { signal: new AbortController().signal, onProgress });

  expect(saveEdits.mock.calls.flat(2)).toEqual(edits);
  expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3, 2 / 3]);
});

it('saves no further chunk after an abort', async () => {
  const controller = new AbortController();
  const saveEdits = vi.fn(async () => controller.abort());

  const isComplete = await saveEditsInChunks(previewCsv(LONG_CSV).edits, saveEdits, {
    signal: controller.signal,
    onProgress: () => {},
  });

  expect({ isComplete, callCount: saveEdits.mock.calls.length }).toEqual({
    isComplete: false,
    callCount: 1,
  });
});

it('gives no preview after an abort', async () => {
  const table = readCsvText(LONG_CSV);
  const options = { signal: AbortSignal.abort(), onProgress: () => {} };

  expect(
    await computePreview(table, matchColumns(table, 'expenses'), buildHomeState(), options),
  ).toBeNull();
});

it.each(['homebox-items', 'spreadsheet-items', 'spreadsheet-expenses', 'french-expenses'])(
  'completes an import of %s that stopped after any edit',
  (sampleName) => {
    const csv = readFileSync(`dev/samples/csv/${sampleName}.csv`, 'utf8');
    const { edits } = previewCsv(csv);

    for (let savedCount = 1; savedCount < edits.length; savedCount += 1) {
      const partialState = applyEdits(buildHomeState(), ...edits.slice(0, savedCount));
      expect(importCsv(csv, partialState).records).toEqual(importCsv(csv).records);
    }
    expect.hasAssertions();
  },
);
