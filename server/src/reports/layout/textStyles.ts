import type { TextStyle } from '../../pdf/textRuns';
import { THEME_COLORS } from '../../themeColors';

/** Every line of a table has this height, so that a row can split between any two lines. */
export const TABLE_LINE_HEIGHT = 12;

const { text, muted, accent, primary } = THEME_COLORS;

export const TEXT_STYLES = {
  title: { font: 'bold', size: 24, lineHeight: 32, color: text },
  figure: { font: 'bold', size: 14, lineHeight: 20, color: text },
  brand: { font: 'bold', size: 13, lineHeight: 16, color: primary },
  heading: { font: 'semibold', size: 12, lineHeight: 16, color: text },
  headingValue: { font: 'semibold', size: 12, lineHeight: 16, color: accent },
  paragraph: { font: 'regular', size: 9.5, lineHeight: 14, color: muted },
  label: { font: 'semibold', size: 8, lineHeight: TABLE_LINE_HEIGHT, color: accent },
  cell: { font: 'regular', size: 9, lineHeight: TABLE_LINE_HEIGHT, color: text },
  total: { font: 'bold', size: 9, lineHeight: TABLE_LINE_HEIGHT, color: text },
  detail: { font: 'regular', size: 8, lineHeight: TABLE_LINE_HEIGHT, color: muted },
} satisfies Record<string, TextStyle>;
