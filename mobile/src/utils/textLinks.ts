export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/**
 * A web address that starts with a scheme or "www.". It keeps balanced parentheses and drops the
 * punctuation of the surrounding sentence.
 */
const LINK_PATTERN = /\b((?:https?:\/\/|www\.)(?:\([^\s()]*\)|[^\s()<>"“”])+(?<![.,;:!?'’\]]))/i;

/** Splits `text` into plain segments and web links. Other schemes stay text. */
export function splitTextByLinks(text: string): TextSegment[] {
  // With one capture group, split puts the matches at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? buildUrl(part) : null }));
}

function buildUrl(link: string): string {
  // Android matches a scheme case-sensitively, and QR codes often hold upper-case URLs.
  return /^www\./i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
