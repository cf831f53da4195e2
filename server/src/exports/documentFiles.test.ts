import { buildDocument } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { nameDocumentFiles } from './documentFiles';

function listPaths(titles) {
  const documents = titles.map((title) => buildDocument({ title, type: 'deed', pdfKey: 'key' }));
  return [...nameDocumentFiles(documents).values()].flat().map((file) => file.path);
}

it('numbers titles that differ only in case, or that equal a numbered one', () => {
  expect(listPaths(['Deed', 'Deed (2)', 'DEED'])).toEqual([
    'Documents/Deed/Deed.pdf',
    'Documents/Deed/Deed (2).pdf',
    'Documents/Deed/DEED (2) (2).pdf',
  ]);
});

it('keeps a title with slashes inside its directory', () => {
  expect(listPaths(['../Lot 4/5'])).toEqual(['Documents/Deed/Lot 4 5.pdf']);
});
