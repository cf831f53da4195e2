import { suggestAmount } from './suggestAmount';
import { suggestDate } from './suggestDate';
import { suggestVendor } from './suggestVendor';
import { buildOcrRows, type OcrLine } from '../ocr/ocrRows';
import { type CalendarDate, toCalendarDate } from '../values/calendarDate';

interface ReceiptOptions {
  /** The home's country, which decides how `03/02/2025` is read. */
  countryCode: string;
  /** Ranks the readings of an ambiguous date. Defaults to the device's date. */
  today?: CalendarDate;
}

export interface ReceiptFields {
  date: CalendarDate | null;
  amountCents: number | null;
  vendor: string | null;
  /** Best first, so each list starts with its suggested value when there is one. */
  candidates: { dates: CalendarDate[]; amountsCents: number[]; vendors: string[] };
}

/**
 * Suggests the fields of a receipt or invoice. Frames must share one coordinate system, so for
 * several pages pass `pages.map((lines) => ({ text: buildOcrText(lines) }))`.
 */
export function extractReceiptFields(
  lines: readonly OcrLine[],
  { countryCode, today = toCalendarDate(new Date()) }: ReceiptOptions,
): ReceiptFields {
  const rows = buildOcrRows(lines);
  const date = suggestDate(rows, countryCode, today);
  const amount = suggestAmount(rows);
  const vendor = suggestVendor(rows);
  return {
    date: date.value,
    amountCents: amount.value,
    vendor: vendor.value,
    candidates: {
      dates: date.candidates,
      amountsCents: amount.candidates,
      vendors: vendor.candidates,
    },
  };
}
