import { expect, it } from 'vitest';

import { toFileBaseName } from './fileNames';

it.each([
  ['Échangeur d’air', 'Échangeur d’air'],
  ['Invoice 3/2: "roof"', 'Invoice 3 2 roof'],
  ['../../notes', 'notes'],
  ['C:\\Windows', 'C Windows'],
  ['two\nlines', 'two lines'],
  ['AUX', 'AUX_'],
  ['Auxiliary pump', 'Auxiliary pump'],
  ['???', 'Untitled'],
])('converts %j to %j', (text, expectedName) => {
  expect(toFileBaseName(text)).toBe(expectedName);
});

it('truncates a long name', () => {
  expect(toFileBaseName('é'.repeat(200))).toBe('é'.repeat(72));
});
