import type { z } from 'zod';

import {
  type ColumnMapping,
  listDateColumnIndexes,
  listOrderDependentCells,
} from './columnMapping';
import type { CsvRow, CsvTable } from './csvTable';
import {
  type DateOrder,
  isAmbiguous,
  listPossibleOrders,
  listPreferredReadings,
} from './dateCells';
import type { ImportFieldKey } from './importFields';
import {
  convertDistance,
  findCurrencyCode,
  findDistanceUnit,
  isNegativeAmount,
  parseAmountCell,
  parseDistanceCell,
} from './numberCells';
import { formatExcerpt, quoteExcerpt, RowError } from './rowError';
import { amountCentsSchema, odometerSchema } from '../models/fields';
import type { OdometerUnit } from '../models/home';
import { groupByKey } from '../utils/collections';
import type { CalendarDate } from '../values/calendarDate';
import type { Currency } from '../values/money';
import { sortByText } from '../values/text';

interface Column {
  index: number;
  heading: string;
  dateOrders: readonly DateOrder[];
}

type ColumnsByField = ReadonlyMap<ImportFieldKey | null, Column[]>;

/** What people type in a date or number column for "no value". */
const NO_VALUE = /^(?:[-–—?]*|n\/?a|none|null|unknown|s\.?\/?o\.?|inconnue?)$/i;
/** Homebox writes an unset date as the year 1. */
const ZERO_DATE = /^0001-/;

export function indexColumns(table: CsvTable, mapping: ColumnMapping): ColumnsByField {
  const dateColumnIndexes = listDateColumnIndexes(mapping);
  const columns = table.headings.map((heading, index): Column => {
    if (!dateColumnIndexes.includes(index)) return { index, heading, dateOrders: [] };
    const answer = mapping.dateOrders[index];
    const dateOrders = answer
      ? [answer]
      : listPossibleOrders(listOrderDependentCells(table, index));
    return { index, heading, dateOrders };
  });
  // Sorted, so that notes from several columns join the same way in any column order.
  const sortedColumns = sortByText(columns, ({ heading }) => heading);
  return groupByKey(sortedColumns, ({ index }) => mapping.fieldKeys[index] ?? null);
}

/** Reads the cells of one row by field. Each `read` method throws a RowError for a bad cell. */
export class RowReader {
  private readonly row: CsvRow;
  private readonly columnsByField: ColumnsByField;

  constructor(row: CsvRow, columnsByField: ColumnsByField) {
    this.row = row;
    this.columnsByField = columnsByField;
  }

  /** The non-empty cells of a field that accepts several columns. */
  listCells(key: ImportFieldKey): { heading: string; cell: string }[] {
    return (this.columnsByField.get(key) ?? [])
      .map(({ heading, index }) => ({ heading, cell: this.row.cells[index] ?? '' }))
      .filter(({ cell }) => cell !== '');
  }

  getCell(key: ImportFieldKey): string {
    const column = this.getColumn(key);
    return column ? (this.row.cells[column.index] ?? '') : '';
  }

  getHeading(key: ImportFieldKey): string {
    return this.getColumn(key)?.heading ?? '';
  }

  /** Throws the error for the cell of `key`: 'Cost is “abc”. Enter an amount, like 84.50.' */
  rejectCell(key: ImportFieldKey, message: string): never {
    const cell = this.getCell(key);
    const content = cell === '' ? 'empty' : quoteExcerpt(cell);
    throw new RowError(`${formatExcerpt(this.getHeading(key))} is ${content}. ${message}`);
  }

  readText<Text>(key: ImportFieldKey, schema: z.ZodType<Text>): Text {
    return this.validateValue(key, schema, this.getCell(key));
  }

  readDate(key: ImportFieldKey): CalendarDate | null {
    const cell = this.getCell(key);
    if (NO_VALUE.test(cell) || ZERO_DATE.test(cell)) return null;
    const readings = listPreferredReadings(cell, this.getColumn(key)?.dateOrders ?? []);
    if (isAmbiguous(readings)) {
      this.rejectCell(key, 'Choose whether the day or the month comes first.');
    }
    return readings[0]?.date ?? this.rejectCell(key, 'Enter a real date, like 2025-03-02.');
  }

  readAmountCents(homeCurrency: Currency): number | null {
    const cell = this.getCell('amount');
    if (NO_VALUE.test(cell)) return null;
    if (isNegativeAmount(cell)) this.rejectCell('amount', 'Amounts can’t be negative.');
    if (!['', '$', homeCurrency].includes(this.getCell('currency').toUpperCase())) {
      this.rejectCell(
        'currency',
        `This home uses ${homeCurrency}. Convert the amount, or leave this column out.`,
      );
    }
    const cents =
      parseAmountCell(cell) ?? this.rejectCell('amount', 'Enter an amount, like 84.50.');
    if ((findCurrencyCode(cell) ?? homeCurrency) !== homeCurrency) {
      this.rejectCell(
        'amount',
        `This home uses ${homeCurrency}. Convert the amount, or remove its currency.`,
      );
    }
    return this.validateValue('amount', amountCentsSchema, cents);
  }

  /** Converts the reading when its cell, the unit column or its heading names the other unit. */
  readOdometer(homeUnit: OdometerUnit): number | null {
    const cell = this.getCell('odometer');
    // LubeLogger writes 0 for an unset reading. Gable writes a unit beside every real one.
    const isUnset = cell === '0' && this.getCell('odometerUnit') === '';
    if (isUnset || NO_VALUE.test(cell)) return null;
    const distance =
      parseDistanceCell(cell) ?? this.rejectCell('odometer', 'Enter a number, like 61240.');
    const unit =
      findDistanceUnit(cell) ??
      findDistanceUnit(this.getCell('odometerUnit')) ??
      findDistanceUnit(this.getHeading('odometer')) ??
      homeUnit;
    const reading = Math.round(convertDistance(distance, unit, homeUnit));
    return this.validateValue('odometer', odometerSchema, reading);
  }

  private getColumn(key: ImportFieldKey): Column | undefined {
    return this.columnsByField.get(key)?.[0];
  }

  private validateValue<Value>(
    key: ImportFieldKey,
    schema: z.ZodType<Value>,
    value: unknown,
  ): Value {
    const result = schema.safeParse(value);
    return result.success
      ? result.data
      : this.rejectCell(key, result.error.issues[0]?.message ?? '');
  }
}
