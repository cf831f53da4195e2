import {
  type CalendarDate,
  type Currency,
  formatAmount,
  formatDate,
  type Item,
  joinParts,
} from '@gable/domain';

import type { Column } from './layout/drawTable';

/** Fits the largest purchase price in bold. */
const AMOUNT_COLUMN_WIDTH = 108;
const DATE_COLUMN_WIDTH = 80;

export function buildAmountColumn<Row>(
  label: string,
  currency: Currency,
  getCents: (row: Row) => number | null,
  totalCents?: number,
): Column<Row> {
  return {
    label,
    width: AMOUNT_COLUMN_WIDTH,
    isRightAligned: true,
    getText: (row) => {
      const cents = getCents(row);
      return cents === null ? null : formatAmount(cents, currency);
    },
    total: totalCents === undefined ? undefined : formatAmount(totalCents, currency),
  };
}

export function buildDateColumn<Row>(
  label: string,
  getDate: (row: Row) => CalendarDate | null,
): Column<Row> {
  return {
    label,
    width: DATE_COLUMN_WIDTH,
    getText: (row) => {
      const date = getDate(row);
      return date && formatDate(date);
    },
  };
}

export const ITEM_COLUMN: Column<Item> = {
  label: 'Item',
  getText: (item) => item.name,
  getDetail: (item) => joinParts([item.brand, item.model], ' '),
};

export const SERIAL_COLUMN: Column<Item> = {
  label: 'Serial number',
  width: 112,
  getText: (item) => item.serial,
};
