import {
  type ColumnMapping,
  type CsvTable,
  type HomeState,
  type ImportPreview,
  matchColumns,
  previewImport,
  readCsvTable,
  suggestImportKind,
} from '@gable/domain';

import { applyEdits, buildHomeState } from './builders';

export function readCsvText(text: string): CsvTable {
  return readCsvTable(new TextEncoder().encode(text));
}

/** Runs every step of the preview, by default with the suggested kind and columns. */
export function previewTable(
  table: CsvTable,
  state = buildHomeState(),
  mapping: ColumnMapping = matchColumns(table, suggestImportKind(table)),
): ImportPreview {
  const steps = previewImport(table, mapping, state);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function previewCsv(text: string, state = buildHomeState()): ImportPreview {
  return previewTable(readCsvText(text), state);
}

/** The state after confirming the preview of `text`. */
export function importCsv(text: string, state = buildHomeState()): HomeState {
  return applyEdits(state, ...previewCsv(text, state).edits);
}
