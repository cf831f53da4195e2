/** An extension, or a remark in parentheses, whose digits are not part of the number. */
const REMARK_PATTERN = /(?<![a-z])(?:extension|ext|poste|x|#)\.? ?\d+|\([^a-z)]*[a-z][^)]*\)/gi;

/** Digits with their usual separators, then the letters of a number such as 1-800-PLUMBER. */
const PHONE_NUMBER_PATTERN = /\+?\(?(?:\d{3}\/)?\d[\d\s().‑–-]*(?:(?<=-)[A-Z][A-Z\d-]+)?/;

/** The keypad digit of each letter from A to Z. */
const KEYPAD_DIGITS = '22233344455566677778889999';

function toKeypadDigit(letter: string): string {
  return KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0));
}

/** The first number in `text`, without its extension, for a `tel:` or `sms:` URL. Null if none. */
export function findDialableNumber(text: string): string | null {
  const match = PHONE_NUMBER_PATTERN.exec(text.replace(REMARK_PATTERN, ','));
  return match && match[0].replace(/[A-Z]/g, toKeypadDigit).replace(/[^\d+]/g, '');
}
