import { describe, expect, it } from 'vitest';

import { MAX_OCR_TEXT_LENGTH } from '../limits';
import { buildOcrText } from './ocrRows';

function buildLine(text, left, top) {
  return { text, frame: { left, top, width: 100, height: 20 } };
}

describe('buildOcrText', () => {
  it('joins columns that arrive as separate blocks', () => {
    const lines = [
      buildLine('84.50', 400, 2),
      buildLine('100.00', 400, 31),
      buildLine('TOTAL', 0, 0),
      buildLine('CASH', 0, 30),
    ];

    expect(buildOcrText(lines)).toBe('TOTAL 84.50\nCASH 100.00');
  });

  it('follows the rows of a tilted photo', () => {
    const lines = [
      buildLine('TOTAL', 0, 0),
      buildLine('CASH', 0, 24),
      buildLine('84.50', 500, 20),
      buildLine('100.00', 500, 44),
    ];

    expect(buildOcrText(lines)).toBe('TOTAL 84.50\nCASH 100.00');
  });

  it('keeps the order of lines with no frames', () => {
    expect(buildOcrText([{ text: 'TOTAL' }, { text: ' ' }, { text: '84.50' }])).toBe(
      'TOTAL\n84.50',
    );
  });

  it('puts a line with no frame below the previous line', () => {
    const lines = [buildLine('third', 0, 90), buildLine('first', 0, 30), { text: 'second' }];

    expect(buildOcrText(lines)).toBe('first\nsecond\nthird');
  });

  it('returns an empty string for no lines', () => {
    expect(buildOcrText([])).toBe('');
  });

  it('truncates at MAX_OCR_TEXT_LENGTH', () => {
    const text = 'a'.repeat(MAX_OCR_TEXT_LENGTH);

    expect(buildOcrText([{ text }, { text: 'b' }])).toBe(text);
  });
});
