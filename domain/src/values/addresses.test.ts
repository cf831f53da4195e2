import { describe, expect, it } from 'vitest';

import { getPostalCodeError, getRegionNames } from './addresses';

describe('getPostalCodeError', () => {
  it.each([
    ['US', '12345'],
    ['US', '12345-6789'],
    ['CA', 'H2J 3V5'],
    ['CA', 'h2j3v5'],
    ['GB', 'SW1A 1AA'],
  ])('accepts %s %s', (country, postalCode) => {
    expect(getPostalCodeError(country, postalCode)).toBeNull();
  });

  it.each([
    ['US', '1234'],
    ['US', '12345-67'],
    ['CA', '12345'],
    ['CA', 'H2J 3V'],
  ])('rejects %s %s', (country, postalCode) => {
    expect(getPostalCodeError(country, postalCode)).toMatch(/^Enter /);
  });
});

describe('getRegionNames', () => {
  it('lists 50 states, DC and five territories', () => {
    expect(Object.keys(getRegionNames('US'))).toHaveLength(56);
  });

  it('lists ten provinces and three territories', () => {
    expect(Object.keys(getRegionNames('CA'))).toHaveLength(13);
  });
});
