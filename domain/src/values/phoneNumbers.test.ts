import { expect, it } from 'vitest';

import { findDialableNumber } from './phoneNumbers';

it.each([
  ['(608) 555-0142', '6085550142'],
  ['+1 514.555.0163', '+15145550163'],
  ['608/555-0142', '6085550142'],
  ['608-555-0142 ext. 12', '6085550142'],
  ['608-555-0142x12', '6085550142'],
  ['608-555-0142 (24 hours)', '6085550142'],
  ['Cell 608 555 0142 / office 608 555 0199', '6085550142'],
  ['1-800-PLUMBER', '18007586237'],
  ['ask Sam', null],
  ['', null],
])('reads %j as %j', (text, expected) => {
  expect(findDialableNumber(text)).toBe(expected);
});
