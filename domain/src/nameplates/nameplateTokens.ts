import type { OcrLine } from '../ocr/ocrRows';

export type NameplateField = 'model' | 'serial';

export interface NameplateToken {
  /** A field's label, an identifier that can be its value, or any other word. */
  kind: NameplateField | 'identifier' | 'word';
  text: string;
  /** The estimated x coordinate of the first character, or null when the line has no frame. */
  left: number | null;
}

const NUMBER_WORD = '(?:number|num[eé]ro|num|nbr|n[o0r]|n ?[°º])(?![a-z\\d])';

/** A label includes "No." on either side. OCR can drop the space before a value's first digit. */
function createLabelSource(names: string): string {
  return `(?:${NUMBER_WORD}\\.? ?d[eu] )?(?:${names})(?:\\.? ?${NUMBER_WORD}|(?![a-z]))`;
}

const MODEL_LABEL = createLabelSource('m[o0]d[eè][l1i][eo]?|m ?/ ?n|(?:mod|mdl|mn)(?![\\d-])');
const SERIAL_LABEL = createLabelSource('ser[il1]a[l1i]|s[eé]rie|s ?[/.] ?no?|(?:ser|sn)(?![\\d-])');
const RATING =
  '(?:\\d{1,3}(?:[-/.,]\\d{1,3}){0,2} ?(?:v(?:ac|dc|olts?)?|hz|a|amps?|kw|hp|ph|psig?|btu|lbs?|kg|oz|gal)' +
  '|\\d{1,4} ?(?:w|watts?|rpm))(?![a-z\\d-])';
const DATE = '(?:\\d\\d?/){1,2}(?:19|20)\\d\\d(?![a-z\\d-])';
const WORD = '[\\p{L}\\d](?:[\\p{L}\\d./-]{0,60}[\\p{L}\\d])?';

const TOKEN = new RegExp(`(${MODEL_LABEL})|(${SERIAL_LABEL})|(${RATING}|${DATE})|${WORD}`, 'giu');

function classifyToken([
  text,
  modelLabel,
  serialLabel,
  rating,
]: RegExpExecArray): NameplateToken['kind'] {
  if (modelLabel) return 'model';
  if (serialLabel) return 'serial';
  return !rating && /\d/.test(text) ? 'identifier' : 'word';
}

export function tokenizeNameplateLine({ text, frame }: OcrLine): NameplateToken[] {
  return [...text.matchAll(TOKEN)].map((match) => ({
    kind: classifyToken(match),
    text: match[0],
    left: frame ? frame.left + (frame.width * match.index) / text.length : null,
  }));
}
