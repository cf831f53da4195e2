import { MAX_NAME_LENGTH } from '../limits';
import {
  isContactDetail,
  isSlogan,
  parseGreetingName,
  parseVendorName,
  parseWebsiteName,
} from './vendorNames';
import { getRowText, type OcrRow } from '../ocr/ocrRows';
import { listCandidates, type Suggestion } from '../ocr/suggestion';
import { foldText, joinParts, truncateText } from '../values/text';

const MAX_HEADER_ROW_COUNT = 15;
const MIN_PREFIX_LENGTH = 4;
const MAX_LOGO_LENGTH_DIFFERENCE = 2;

/** The first price, or the customer's address block of an invoice. */
const HEADER_END =
  /(?<![\d.])\d{1,6}[.,]\d\d(?![\d.])|^(?:bill(?:ed)?|sold|ship) to\b|^factur[eé]r? [aà]/i;

const SURVEY_WORD = /survey|feedback|sweepstakes|validation|sondage/i;
const NAME_CONTINUATION = /^(?:& |(?:inc|ltd|llc|co)\W?$)/i;
const LOGO_WORD = /^[\p{Lu}'’]{3,}$/u;

function createNameKey(name: string): string {
  return foldText(name)
    .replace(/[^a-z\d]/g, '')
    .replace(/^the/, '');
}

function haveSamePrefix(firstKey: string, secondKey: string): boolean {
  return (
    Math.min(firstKey.length, secondKey.length) >= MIN_PREFIX_LENGTH &&
    (firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey))
  );
}

function takeRowsUntil(rows: readonly OcrRow[], isEnd: (text: string) => boolean): OcrRow[] {
  const endIndex = rows.findIndex((row) => isEnd(getRowText(row)));
  return rows.slice(0, endIndex === -1 ? rows.length : endIndex);
}

/** A row is one name, unless a cell holds something else, such as an invoice's date. */
function listNames(rows: readonly OcrRow[]): string[] {
  return rows.flatMap((row, index) => {
    const nextText = getRowText(rows[index + 1] ?? []);
    const rowText = joinParts([getRowText(row), NAME_CONTINUATION.test(nextText) && nextText], ' ');
    return (
      parseGreetingName(rowText) ??
      parseVendorName(rowText) ??
      parseVendorName(row[0]?.text ?? '') ??
      []
    );
  });
}

/** A logo can spread a name over two or three rows. */
function listJoinedNames(names: readonly string[]): string[] {
  return names
    .slice(0, -1)
    .flatMap((name, index) => [
      joinParts([name, names[index + 1], names[index + 2]], ' '),
      joinParts([name, names[index + 1]], ' '),
    ]);
}

/** The first two rows as one name, when they are capitalized words of about the same length. */
function listStackedNames(rows: readonly OcrRow[]): string[] {
  const [firstText = '', secondText = ''] = rows.map(getRowText);
  const isStacked =
    Math.abs(firstText.length - secondText.length) <= MAX_LOGO_LENGTH_DIFFERENCE &&
    [firstText, secondText].every((text) => LOGO_WORD.test(text) && parseVendorName(text) !== null);
  return isStacked ? [`${firstText} ${secondText}`] : [];
}

/** A survey invitation can precede the name, and some of its rows look like names. */
function rankLetterheadNames(rows: readonly OcrRow[]): string[] {
  const surveyEndIndex = rows.findLastIndex((row) => SURVEY_WORD.test(getRowText(row))) + 1;
  if (surveyEndIndex === 0) return listNames(rows);
  return [rows.slice(0, 1), rows.slice(surveyEndIndex), rows].flatMap(listNames);
}

function rankVendors(rows: readonly OcrRow[]): string[] {
  const rowTexts = rows.map(getRowText);
  const headerRows = takeRowsUntil(rows.slice(0, MAX_HEADER_ROW_COUNT), (text) =>
    HEADER_END.test(text),
  );
  const headerNames = listNames(headerRows);
  const greetingNames = rowTexts.flatMap(
    (text, index) => parseGreetingName(text, rowTexts[index + 1]) ?? [],
  );
  const websiteNames = rowTexts.flatMap((text) => parseWebsiteName(text) ?? []);
  const mentionKeys = [...greetingNames, ...websiteNames].map(createNameKey);
  const startsWithArticle = /^the$/i.test(headerNames[0] ?? '');
  const contactIndex = rowTexts.findIndex(isContactDetail);
  const unconfirmedNames = [
    ...rankLetterheadNames(
      contactIndex === -1 ? headerRows : headerRows.slice(0, contactIndex + 1),
    ),
    ...greetingNames,
    ...listNames(rows.filter((_, index) => index === contactIndex - 1)),
  ];

  return [
    ...listJoinedNames(headerNames).filter(
      (name) => startsWithArticle || mentionKeys.some((key) => key.startsWith(createNameKey(name))),
    ),
    ...headerNames.filter((name) =>
      mentionKeys.some((key) => haveSamePrefix(key, createNameKey(name))),
    ),
    ...listStackedNames(headerRows),
    ...unconfirmedNames.filter((name) => !isSlogan(name)),
    ...websiteNames.slice(0, 1),
    ...headerNames,
  ];
}

function truncateName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH).trim();
}

export function suggestVendor(rows: readonly OcrRow[]): Suggestion<string> {
  const rankedNames = rankVendors(rows).map(truncateName);
  const firstRowTexts = rows.slice(0, 1).map(getRowText).map(truncateName);
  return { value: rankedNames[0] ?? null, candidates: listCandidates(rankedNames, firstRowTexts) };
}
