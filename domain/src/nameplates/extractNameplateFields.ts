import { type NameplateField, type NameplateToken, tokenizeNameplateLine } from './nameplateTokens';
import { buildOcrRows, type OcrLine } from '../ocr/ocrRows';
import { listCandidates } from '../ocr/suggestion';

export interface NameplateFields {
  model: string | null;
  serial: string | null;
  /** Best first: the labelled values, then the plate's other identifiers. */
  candidates: { models: string[]; serials: string[] };
}

interface Label {
  field: NameplateField;
  left: number | null;
  value: string | null;
}

const MIN_IDENTIFIER_LENGTH = 4;
const MAX_VALUE_TOKEN_COUNT = 3;

/** The letters of a value that is printed with a space, such as "XR 160". */
const VALUE_PREFIX = /^(?!TYPE|DATE|MFG|AMPS?|HZ|REV)[A-Z]{1,4}$/;

/** Reads the value at the start of `tokens`: an optional prefix, an identifier and digit groups. */
function readValue(tokens: readonly NameplateToken[]): string | null {
  const identifierIndex = tokens[0]?.kind === 'word' && VALUE_PREFIX.test(tokens[0].text) ? 1 : 0;
  if (tokens[identifierIndex]?.kind !== 'identifier') return null;

  const endIndex = tokens.findIndex(
    ({ text }, index) => index > identifierIndex && !/^\d{3,}$/.test(text),
  );
  return tokens
    .slice(0, endIndex === -1 ? tokens.length : endIndex)
    .map(({ text }) => text)
    .join(' ');
}

/** The labels of a row, each with the value printed beside it, if any. */
function findRowLabels(tokens: readonly NameplateToken[]): Label[] {
  return tokens.flatMap(({ kind, left }, index) => {
    if (kind !== 'model' && kind !== 'serial') return [];
    const value = readValue(tokens.slice(index + 1, index + 1 + MAX_VALUE_TOKEN_COUNT));
    return [{ field: kind, left, value }];
  });
}

function listIdentifiers(tokens: readonly NameplateToken[]): NameplateToken[] {
  return tokens.filter(
    ({ kind, text }) => kind === 'identifier' && text.length >= MIN_IDENTIFIER_LENGTH,
  );
}

/** Pairs the nearest heading and identifier first. Without frames, they pair in reading order. */
function assignValuesBelow(headings: readonly Label[], tokens: readonly NameplateToken[]): Label[] {
  const pairs = headings
    .flatMap((heading) =>
      listIdentifiers(tokens).map((token) => ({
        heading,
        token,
        distance: Math.abs((heading.left ?? 0) - (token.left ?? 0)),
      })),
    )
    .sort((first, second) => first.distance - second.distance);

  const tokensByHeading = new Map<Label, NameplateToken>();
  for (const { heading, token } of pairs) {
    const isAssigned =
      tokensByHeading.has(heading) || [...tokensByHeading.values()].includes(token);
    if (!isAssigned) tokensByHeading.set(heading, token);
  }
  return [...tokensByHeading].map(([heading, { text }]) => ({ ...heading, value: text }));
}

function findLabelledValues(rows: readonly NameplateToken[][]): Record<NameplateField, string[]> {
  const values: Record<NameplateField, string[]> = { model: [], serial: [] };
  // Labels with no value beside them. One per field, because a bilingual plate repeats each.
  const headings = new Map<NameplateField, Label>();
  for (const tokens of rows) {
    const rowLabels = findRowLabels(tokens);
    const labels =
      rowLabels.length > 0 ? rowLabels : assignValuesBelow([...headings.values()], tokens);
    if (labels.length === 0) headings.clear();
    for (const label of labels) {
      if (label.value === null) {
        headings.set(label.field, label);
      } else {
        values[label.field].push(label.value);
        headings.delete(label.field);
      }
    }
  }
  return values;
}

/** Suggests the model and serial number that are labelled on an appliance's rating plate. */
export function extractNameplateFields(lines: readonly OcrLine[]): NameplateFields {
  const rows = buildOcrRows(lines).map((row) => row.flatMap(tokenizeNameplateLine));
  const { model: models, serial: serials } = findLabelledValues(rows);
  const identifiers = listIdentifiers(rows.flat()).map(({ text }) => text);
  return {
    model: models[0] ?? null,
    serial: serials[0] ?? null,
    candidates: {
      models: listCandidates([...models, ...identifiers]),
      serials: listCandidates([...serials, ...identifiers]),
    },
  };
}
