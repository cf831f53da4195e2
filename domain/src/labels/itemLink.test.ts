import { describe, expect, it } from 'vitest';

import { buildItemAppLink, buildItemLink, parseItemLink } from './itemLink';

const ITEM_ID = '0b9f6c1e-52d4-4c37-9a70-3f1d8e2a6b45';

describe('buildItemLink', () => {
  it('holds only the server address and the item id', () => {
    expect(buildItemLink('https://gable.example', ITEM_ID)).toBe(
      `https://gable.example/label/${ITEM_ID}`,
    );
  });
});

describe('parseItemLink', () => {
  it.each([
    buildItemLink('https://gable.example', ITEM_ID),
    buildItemLink('http://localhost:3000/gable', ITEM_ID),
    buildItemAppLink(ITEM_ID),
    `HTTPS://GABLE.EXAMPLE/LABEL/${ITEM_ID.toUpperCase()}`,
    ` https://gable.example/label/${ITEM_ID}/?source=camera\n`,
  ])('reads the item id in %j', (text) => {
    expect(parseItemLink(text)).toBe(ITEM_ID);
  });

  it.each([
    '',
    ITEM_ID,
    `https://gable.example/share/${ITEM_ID}`,
    `https://gable.example/label/${'-'.repeat(36)}`,
    `See https://gable.example/label/${ITEM_ID}`,
  ])('returns null for %j', (text) => {
    expect(parseItemLink(text)).toBeNull();
  });
});
