/** English and French names and abbreviations, from January. */
export const MONTH_NAMES = [
  'jan(?:uary|vier|v)?',
  'feb(?:ruary)?|fev(?:rier|r)?',
  'mar(?:ch|s)?',
  'apr(?:il)?|avr(?:il)?',
  'may|mai',
  'june?|juin',
  'july?|juil(?:let|l)?',
  'aug(?:ust)?|aout?',
  'sep(?:tember|tembre|t)?',
  'oct(?:ober|obre)?',
  'nov(?:ember|embre)?',
  'dec(?:ember|embre)?',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));

/** As in POSIX `strptime`, two-digit years from 69 are in the 1900s. */
const CENTURY_PIVOT_YEAR = 69;

export function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return (Number(year) >= CENTURY_PIVOT_YEAR ? '19' : '20') + year;
}

/** Reads a name in lower case with no accents. January is 1; null when `name` is not a month. */
export function parseMonthName(name: string): number | null {
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(name));
  return monthIndex === -1 ? null : monthIndex + 1;
}
