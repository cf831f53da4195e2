import { foldText } from '../values/text';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const SNIPPET_PREFIX_LENGTH = 20;
const SNIPPET_LENGTH = 80;

/** The last index of `text` whose prefix folds to at most `foldedIndex` code units. */
function findSourceIndex(text: string, foldedIndex: number): number {
  let low = 0;
  let high = text.length;
  let foldedLow = 0;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const foldedMiddle = foldedLow + foldText(text.slice(low, middle)).length;
    if (foldedMiddle > foldedIndex) {
      high = middle - 1;
    } else {
      low = middle;
      foldedLow = foldedMiddle;
    }
  }
  return low;
}

/** Splits `text` at the edges of the occurrences of the folded `terms`. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  const foldedText = foldText(text);
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let start = 0;
  matchFlags.forEach((isMatch, index) => {
    if (matchFlags[index + 1] === isMatch) return;
    const end = index === matchFlags.length - 1 ? text.length : findSourceIndex(text, index + 1);
    if (end > start) segments.push({ text: text.slice(start, end), isMatch });
    start = end;
  });
  return segments;
}

/** One line of `text` around `index`, which starts at a word where it can. */
function extractExcerpt(text: string, index: number): string {
  const start = Math.max(0, index - SNIPPET_PREFIX_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const prefix = text.slice(start, index);
  return [
    start > 0 ? `…${prefix.replace(/^\S*\s+/, '')}` : prefix,
    text.slice(index, end),
    end < text.length ? '…' : '',
  ]
    .join('')
    .replace(/\p{Cs}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** An excerpt of the first of `texts` that contains one of the folded `terms`, or null. */
export function findSnippet(texts: readonly string[], terms: readonly string[]): string | null {
  if (terms.length === 0) return null;
  for (const text of texts) {
    const foldedText = foldText(text);
    const indexes = terms.map((term) => foldedText.indexOf(term)).filter((index) => index !== -1);
    if (indexes.length > 0) {
      return extractExcerpt(text, findSourceIndex(text, Math.min(...indexes)));
    }
  }
  return null;
}
