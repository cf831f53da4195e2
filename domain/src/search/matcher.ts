import { memoizeByIdentity } from '../utils/collections';
import { foldText } from '../values/text';

/** The words of `query`, folded. A record matches when it contains every one. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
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
    isMatch: (record, terms) => terms.every((term) => getFoldedText(record).includes(term)),
  };
}
