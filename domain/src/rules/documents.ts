import { findLiveRecord } from './deletion';
import type { DocumentType, HomeDocument } from '../models/document';
import type { Item } from '../models/item';
import { compareStrings } from '../values/text';

/** Two empty rows, which neither recognized text nor a paragraph break produces. */
const PAGE_SEPARATOR = '\n\n\n';

/** Whether documents of this type have a policy number and an expiry date. */
export function isPolicyType(type: DocumentType): boolean {
  return type === 'insurance' || type === 'warranty';
}

/** Whether documents of this type usually record an expense. */
export function isPaymentType(type: DocumentType): boolean {
  return type === 'receipt' || type === 'work_order';
}

/** Whether `document` is a warranty whose `expiresOn` equals its item's `warrantyEnd`. */
export function isItemWarranty(document: HomeDocument, items: ReadonlyMap<string, Item>): boolean {
  return (
    document.type === 'warranty' &&
    findLiveRecord(items, document.itemId)?.warrantyEnd === document.expiresOn
  );
}

/** A document with no date of its own is ordered by the time at which it was added. */
export function sortDocumentsNewestFirst(documents: readonly HomeDocument[]): HomeDocument[] {
  return [...documents].sort(
    (left, right) =>
      compareStrings(right.docDate ?? right.createdAt, left.docDate ?? left.createdAt) ||
      compareStrings(right.createdAt, left.createdAt),
  );
}

/** A document's `ocrText`, which is empty when no page has text. */
export function joinPageTexts(pageTexts: readonly string[]): string {
  return pageTexts.some(Boolean) ? pageTexts.join(PAGE_SEPARATOR) : '';
}

/** The inverse of `joinPageTexts`. Null when `ocrText` does not hold `pageCount` pages. */
export function splitPageTexts(ocrText: string, pageCount: number): string[] | null {
  if (ocrText === '') return Array.from({ length: pageCount }, () => '');
  const pageTexts = ocrText.split(PAGE_SEPARATOR);
  return pageTexts.length === pageCount ? pageTexts : null;
}
