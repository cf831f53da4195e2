const DIGITS_BY_LETTER: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8' };

/** Replaces the letters that OCR confuses with digits, in each match of `numberPattern`. */
export function repairDigits(foldedText: string, numberPattern: RegExp): string {
  return foldedText.replace(numberPattern, (token) =>
    /\d/.test(token)
      ? token.replace(/[a-z]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter)
      : token,
  );
}

/** Matches any of the regular expression sources in `alternatives` as whole words of folded text. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${alternatives.join('|')})(?![a-z])`);
}
