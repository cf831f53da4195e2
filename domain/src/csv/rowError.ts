import { truncateText } from '../values/text';

const MAX_EXCERPT_LENGTH = 40;

/** A row that cannot be imported. `reason` is written for users. */
export class RowError extends Error {
  readonly reason: string;

  constructor(reason: string) {
    super(`row is rejected with reason: ${reason}`);
    this.name = 'RowError';
    this.reason = reason;
  }
}

export function formatExcerpt(text: string): string {
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function quoteExcerpt(text: string): string {
  return `“${formatExcerpt(text)}”`;
}
