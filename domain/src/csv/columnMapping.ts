import type { CsvTable } from './csvTable';
import {
  type DateOrder,
  type DateReading,
  isAmbiguous,
  listPossibleOrders,
  listPreferredReadings,
} from './dateCells';
import {
  CUSTOM_FIELD_PREFIX,
  IMPORT_FIELDS,
  type ImportField,
  type ImportFieldKey,
  type ImportKind,
  normalizeHeading,
} from './importFields';

/** How to read a table. */
export interface ColumnMapping {
  kind: ImportKind;
  /** The field of each column; null leaves the column out. */
  fieldKeys: (ImportFieldKey | null)[];
  /** The answers to the date questions, by column index. */
  dateOrders: Record<number, DateOrder>;
}

/** A column whose dates can be read in more than one order. */
export interface DateQuestion {
  columnIndex: number;
  heading: string;
  exampleCell: string;
  /** What `exampleCell` means under each possible answer. */
  readings: DateReading[];
}

const DATE_FIELD_KEYS: ImportFieldKey[] = ['date', 'warrantyEnd'];
/** In a table that has one of these, "Unit" is a unit of measure and not a rental unit. */
const QUANTITY_HEADINGS = ['qty', 'quantity', 'qte', 'quantite'];
const UNIT_OF_MEASURE_HEADINGS = ['unit', 'unite'];

/** The normalized headings. That of a unit of measure is empty, so that it matches no field. */
function listMatchableHeadings(table: CsvTable): string[] {
  const headings = table.headings.map(normalizeHeading);
  if (!headings.some((heading) => QUANTITY_HEADINGS.includes(heading))) return headings;
  return headings.map((heading) => (UNIT_OF_MEASURE_HEADINGS.includes(heading) ? '' : heading));
}

/** Matches each column to a field of `kind` by its heading. */
export function matchColumns(table: CsvTable, kind: ImportKind): ColumnMapping {
  const headings = listMatchableHeadings(table);
  const fieldKeys: ColumnMapping['fieldKeys'] = table.headings.map((heading) =>
    kind === 'items' && CUSTOM_FIELD_PREFIX.test(heading) ? 'spec' : null,
  );
  for (const field of IMPORT_FIELDS[kind]) {
    const unassignedIndexes = [...headings.keys()].filter((index) => fieldKeys[index] === null);
    const matchingIndexes = field.headings.flatMap((heading) =>
      unassignedIndexes.filter((index) => headings[index] === heading),
    );
    const columnIndexes = field.acceptsSeveralColumns
      ? matchingIndexes
      : matchingIndexes.slice(0, 1);
    for (const columnIndex of columnIndexes) fieldKeys[columnIndex] = field.key;
  }
  return { kind, fieldKeys, dateOrders: {} };
}

/** The required fields that no column supplies. */
export function listMissingFields({ kind, fieldKeys }: ColumnMapping): ImportField[] {
  return IMPORT_FIELDS[kind].filter(
    ({ key, isRequired }) => isRequired && !fieldKeys.includes(key),
  );
}

const MISSING_FIELD_PENALTY = 3;
/** Breaks ties in favour of the kind whose own labels are the headings. */
const EXACT_LABEL_BONUS = 0.1;

function scoreImportKind(table: CsvTable, kind: ImportKind): number {
  const mapping = matchColumns(table, kind);
  const labels = IMPORT_FIELDS[kind].map(({ label }) => normalizeHeading(label));
  const exactHeadings = table.headings.filter((heading) =>
    labels.includes(normalizeHeading(heading)),
  );
  return (
    mapping.fieldKeys.filter((key) => key !== null).length +
    exactHeadings.length * EXACT_LABEL_BONUS -
    listMissingFields(mapping).length * MISSING_FIELD_PENALTY
  );
}

export function suggestImportKind(table: CsvTable): ImportKind {
  const itemScore = scoreImportKind(table, 'items');
  const serviceScore = scoreImportKind(table, 'serviceEvents');
  if (scoreImportKind(table, 'expenses') >= Math.max(itemScore, serviceScore)) return 'expenses';
  return serviceScore >= itemScore ? 'serviceEvents' : 'items';
}

/** Imports a column as `field`, or leaves it out. A single-column field leaves its previous column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const fieldKeys = mapping.fieldKeys.map((key) =>
    key === field?.key && !field.acceptsSeveralColumns ? null : key,
  );
  fieldKeys[columnIndex] = field?.key ?? null;
  return { ...mapping, fieldKeys };
}

export function setDateOrder(
  mapping: ColumnMapping,
  columnIndex: number,
  order: DateOrder,
): ColumnMapping {
  return { ...mapping, dateOrders: { ...mapping.dateOrders, [columnIndex]: order } };
}

/** The distinct cells of a column that start with a number of one or two digits, as 03/02/2025 does. */
export function listOrderDependentCells(table: CsvTable, columnIndex: number): string[] {
  const cells = new Set(table.rows.map((row) => row.cells[columnIndex] ?? ''));
  return [...cells].filter((cell) => /^\D*\d{1,2}\D/.test(cell));
}

export function listDateColumnIndexes({ fieldKeys }: ColumnMapping): number[] {
  return DATE_FIELD_KEYS.map((key) => fieldKeys.indexOf(key)).filter((index) => index !== -1);
}

/** Includes the answered questions, so that an answer can be changed. */
export function listDateQuestions(table: CsvTable, mapping: ColumnMapping): DateQuestion[] {
  return listDateColumnIndexes(mapping).flatMap((columnIndex) => {
    const cells = listOrderDependentCells(table, columnIndex);
    const orders = listPossibleOrders(cells);
    const exampleCell = cells.find((cell) => isAmbiguous(listPreferredReadings(cell, orders)));
    if (exampleCell === undefined) return [];
    const heading = table.headings[columnIndex] ?? '';
    return [
      { columnIndex, heading, exampleCell, readings: listPreferredReadings(exampleCell, orders) },
    ];
  });
}
