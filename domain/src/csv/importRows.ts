import { validate as isUuid } from 'uuid';

import type { ColumnMapping } from './columnMapping';
import type { CsvRow, CsvTable } from './csvTable';
import { readRowContent, type RowContent } from './rowContent';
import { RowError } from './rowError';
import { indexColumns, RowReader } from './rowReader';
import type { Home } from '../models/home';

/** A row with the cells through which it identifies itself and its item. An absent cell is empty. */
export interface SourceRow {
  csvRow: CsvRow;
  name: string;
  sourceId: string;
  itemSourceId: string;
}

export interface ValidRow extends SourceRow {
  content: RowContent;
}

export interface InvalidRow extends SourceRow {
  reason: string;
}

const TOTAL_LABEL = /^(?:(?:grand |sub-?|sous-)?totals?|total général|totaux|sum|somme) ?:?$/i;

function assertRecordRow({ cells }: CsvRow, columnCount: number, reader: RowReader): void {
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new RowError(
      'This row has more cells than there are columns. Put quotation marks around any value that contains a comma or semicolon.',
    );
  }
  const hasDateOrId = /\d/.test(reader.getCell('date') + reader.getCell('id'));
  if (!hasDateOrId && TOTAL_LABEL.test(cells.find((cell) => cell !== '') ?? '')) {
    throw new RowError('This row is a total, so it isn’t imported.');
  }
}

/** Erasing the item's name in an exported file removes the link, although its id is still there. */
function getItemSourceId(reader: RowReader): string {
  const itemSourceId = reader.getCell('itemId').toLowerCase();
  const isNameErased = reader.getHeading('item') !== '' && reader.getCell('item') === '';
  return isNameErased && isUuid(itemSourceId) ? '' : itemSourceId;
}

/** The result of `action`, or `row` as an invalid row when `action` throws a RowError. */
export function catchRowError<Result>(row: SourceRow, action: () => Result): Result | InvalidRow {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return { ...row, reason: error.reason };
  }
}

/** Returns the function that reads and validates one row of `table`. */
export function createRowParser(
  table: CsvTable,
  mapping: ColumnMapping,
  home: Home,
): (csvRow: CsvRow) => ValidRow | InvalidRow {
  const columnsByField = indexColumns(table, mapping);
  return (csvRow) => {
    const reader = new RowReader(csvRow, columnsByField);
    const row = {
      csvRow,
      name: reader.getCell('name'),
      sourceId: reader.getCell('id').toLowerCase(),
      itemSourceId: getItemSourceId(reader),
    };
    return catchRowError(row, () => {
      assertRecordRow(csvRow, table.headings.length, reader);
      return { ...row, content: readRowContent(reader, mapping.kind, home) };
    });
  };
}
