export type Currency = 'USD' | 'CAD';

export function getCurrency(countryCode: string): Currency {
  return countryCode === 'CA' ? 'CAD' : 'USD';
}

const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: '$', CAD: 'CA$' };

export function getCurrencySymbol(currency: Currency): string {
  return CURRENCY_SYMBOLS[currency];
}

const CURRENCY_MARK = '(?:USD|CAD|EUR|US|CA|C)? ?[$€£] ?(?:USD|CAD|US|CA)?|USD|CAD|EUR';
const OUTER_CURRENCY_MARKS = new RegExp(`^(?:${CURRENCY_MARK})|(?:${CURRENCY_MARK})$`, 'gi');
const MAX_AMOUNT_TEXT_LENGTH = 40;

/** Each pattern captures the whole units and the fraction. "1.234" is ambiguous and matches none. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 418.75 and 418,75
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,418.75
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 418,75
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.418,75
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.418.750
];

/** Reads a typed or imported non-negative amount as cents. Returns null for unreadable text. */
export function parseAmountCents(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_AMOUNT_TEXT_LENGTH || !/\d/.test(trimmedText)) return null;

  const numberText = trimmedText.replace(/\s+/g, ' ').replace(OUTER_CURRENCY_MARKS, '').trim();
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(numberText);
    if (!match) continue;
    const [, units = '', fraction = ''] = match;
    return Number(units.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  }
  return null;
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** "1418.75" */
export function formatPlainAmount(cents: number): string {
  return `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

/** "$1,418.75" */
export function formatAmount(cents: number, currency: Currency): string {
  return getCurrencySymbol(currency) + groupThousands(formatPlainAmount(cents));
}

/** "$1,419" */
export function formatRoundedAmount(cents: number, currency: Currency): string {
  return getCurrencySymbol(currency) + groupThousands(String(Math.round(cents / 100)));
}
