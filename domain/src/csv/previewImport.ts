import { type ColumnMapping, listMissingFields } from './columnMapping';
import type { CsvTable } from './csvTable';
import { EditPlanner, type LinkedTable } from './editPlanner';
import type { ImportFieldKey, ImportKind } from './importFields';
import { catchRowError, createRowParser, type InvalidRow, type SourceRow } from './importRows';
import { markHiddenEventsDeleted } from './recordIdentity';
import { formatExcerpt } from './rowError';
import { type MatchedRow, RowMatcher } from './rowMatching';
import type { HomeState } from '../models/homeState';
import type { RecordByTable } from '../models/tables';
import type { Edit } from '../mutations/mutation';
import { listLiveRecords } from '../rules/deletion';
import type { CalendarDate } from '../values/calendarDate';

export interface PreviewRow {
  lineNumber: number;
  title: string;
  /** The date and amount as they were read, so that the user can check them. */
  date: CalendarDate | null;
  amountCents: number | null;
}

export interface RejectedRow {
  lineNumber: number;
  /** Empty when the row has no name, vendor, description or note. */
  title: string;
  reason: string;
}

export interface ImportPreview {
  /** To enqueue in this order once the user confirms. */
  edits: Edit[];
  newRows: PreviewRow[];
  existingRows: PreviewRow[];
  rejectedRows: RejectedRow[];
  /** The records that `edits` also create, because a row names them. */
  newLinkedNames: Record<LinkedTable, string[]>;
  /** The columns that hold data and are not imported. */
  ignoredHeadings: string[];
}

const STEP_ROW_COUNT = 200;
const PHASE_COUNT = 5;
const TITLE_FIELD_KEYS: ImportFieldKey[] = ['name', 'description', 'vendor', 'notes', 'category'];

/** Maps `inputs`, and yields the overall progress after every STEP_ROW_COUNT of them. */
function* mapInSteps<Input, Output>(
  phaseIndex: number,
  inputs: readonly Input[],
  transform: (input: Input) => Output,
): Generator<number, Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    outputs.push(transform(input));
    if (outputs.length % STEP_ROW_COUNT === 0) {
      yield (phaseIndex + outputs.length / inputs.length) / PHASE_COUNT;
    }
  }
  return outputs;
}

function planRow(planner: EditPlanner, row: MatchedRow): MatchedRow | InvalidRow {
  return catchRowError(row, () => {
    if (row.action !== 'skip') planner.planRow(row);
    return row;
  });
}

function getRowTitle({ csvRow }: SourceRow, { fieldKeys }: ColumnMapping): string {
  const cells = TITLE_FIELD_KEYS.map((key) => csvRow.cells[fieldKeys.indexOf(key)]);
  return formatExcerpt(cells.find(Boolean) ?? '');
}

function buildPreviewRow(row: MatchedRow, mapping: ColumnMapping): PreviewRow {
  const { values } = row.content;
  const label = { lineNumber: row.csvRow.lineNumber, title: getRowTitle(row, mapping) };
  if ('name' in values) {
    return { ...label, date: values.purchaseDate, amountCents: values.purchasePriceCents };
  }
  const amountCents = 'costCents' in values ? values.costCents : values.amountCents;
  return { ...label, date: values.date, amountCents };
}

function addPreviewRow(
  preview: ImportPreview,
  row: MatchedRow | InvalidRow,
  mapping: ColumnMapping,
): void {
  if ('reason' in row) {
    const { lineNumber } = row.csvRow;
    preview.rejectedRows.push({ lineNumber, title: getRowTitle(row, mapping), reason: row.reason });
  } else {
    const rows = row.action === 'skip' ? preview.existingRows : preview.newRows;
    rows.push(buildPreviewRow(row, mapping));
  }
}

function listIgnoredHeadings({ headings, rows }: CsvTable, { fieldKeys }: ColumnMapping): string[] {
  return headings.filter(
    (_heading, index) => fieldKeys[index] === null && rows.some(({ cells }) => cells[index]),
  );
}

/**
 * Computes what importing `table` into a home would do, and changes nothing. Each step is short
 * and yields the progress from 0 to 1; to cancel, stop calling `next`. `mapping` must have every
 * required field.
 */
export function* previewImport(
  table: CsvTable,
  mapping: ColumnMapping,
  homeState: HomeState,
): Generator<number, ImportPreview> {
  const [missingField] = listMissingFields(mapping);
  if (missingField) {
    throw new Error(`mapping has no column for the required field ${missingField.key}`);
  }

  const state = markHiddenEventsDeleted(homeState);
  const rows = yield* mapInSteps(0, table.rows, createRowParser(table, mapping, state.home));
  const validRows = rows.filter((row) => 'content' in row);
  const invalidRows = rows.filter((row) => 'reason' in row);

  const matcher = new RowMatcher(state, mapping.kind, validRows);
  const records = listLiveRecords<RecordByTable[ImportKind]>(state.records[mapping.kind]);
  yield* mapInSteps(1, records, (record) => matcher.indexRecord(record));
  const reservations = yield* mapInSteps(2, validRows, (row) => ({
    row,
    id: matcher.reserveRecord(row),
  }));
  const matchedRows = yield* mapInSteps(3, reservations, ({ row, id }) =>
    matcher.matchRow(row, id),
  );

  const planner = new EditPlanner(state, mapping.kind, matchedRows, invalidRows);
  const preview: ImportPreview = {
    edits: planner.edits,
    newRows: [],
    existingRows: [],
    rejectedRows: [],
    newLinkedNames: planner.newLinkedNames,
    ignoredHeadings: listIgnoredHeadings(table, mapping),
  };
  const fileRows = [...matchedRows, ...invalidRows].sort(
    (left, right) => left.csvRow.lineNumber - right.csvRow.lineNumber,
  );
  yield* mapInSteps(4, fileRows, (row) =>
    addPreviewRow(preview, 'reason' in row ? row : planRow(planner, row), mapping),
  );
  return preview;
}
