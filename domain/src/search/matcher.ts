import { memoizeByIdentity } from '../utils/collections';
import { foldText } from '../values/text';

/** The words of `query`, folded. A record matches when it contains every one. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function includesEveryTerm(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

export interface Matcher<Value> {
  /** The non-empty searchable texts of `record`. */
  listTexts: (record: Value) => string[];
  getFoldedText: (record: Value) => string;
  isMatch: (record: Value, terms: readonly string[]) => boolean;
}

export function createMatcher<Value extends object>(
  getTexts: (record: Value) => (string | null)[],
): Matcher<Value> {
  function listTexts(record: Value): string[] {
    return getTexts(record).filter((text): text is string => Boolean(text));
  }

  const getFoldedText = memoizeByIdentity((record: Value) =>
    listTexts(record).map(foldText).join('\n'),
  );

  return {
    listTexts,
    getFoldedText,
    // Empty `terms` skip `getFoldedText`, so that an unfiltered list folds no text.
    isMatch: (record, terms) =>
      terms.length === 0 || includesEveryTerm(getFoldedText(record), terms),
  };
}
