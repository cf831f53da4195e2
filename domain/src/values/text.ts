const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `formatCount(2, 'item')` is "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts`. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Truncates `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Orders by code unit, which is chronological for ISO dates and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Removes differences of case, accents and typographic punctuation, for search and sorting. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!/[\u0080-\uffff]/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐‑–—]/g, '-')
    .replace(/×/g, 'x')
    .replace(/ø/g, 'o')
    .replace(/ł/g, 'l')
    .replace(/đ/g, 'd')
    .replace(/ß/g, 'ss')
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe');
}

/** A key for `sortByKey`, because Intl.Collator crosses into native code per comparison on Hermes. */
export function buildTextSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Returns a copy of `values` in code unit order of their keys. `getKey` runs once per value. */
export function sortByKey<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Value[] {
  return values
    .map((value) => ({ value, key: getKey(value) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ value }) => value);
}

/** Returns a copy of `values` in alphabetical order, in which "Unit 2" precedes "Unit 10". */
export function sortByText<Value>(
  values: readonly Value[],
  getText: (value: Value) => string,
): Value[] {
  return sortByKey(values, (value) => buildTextSortKey(getText(value)));
}
