import countryNames from './countryNames.json';
import regionNames from './regionNames.json';

/** English names by ISO 3166-1 code, from the Unicode CLDR. */
export const COUNTRY_NAMES: Record<string, string> = countryNames;

const REGION_NAMES_BY_COUNTRY: Record<string, Record<string, string>> = regionNames;

/** States or provinces by postal abbreviation; null where the region is free text. */
export function getRegionNames(countryCode: string): Record<string, string> | null {
  return REGION_NAMES_BY_COUNTRY[countryCode] ?? null;
}

const POSTAL_CODE_RULES: Record<string, { pattern: RegExp; message: string }> = {
  US: { pattern: /^\d{5}(-?\d{4})?$/, message: 'Enter 5 digits, like 53703, or ZIP+4.' },
  CA: { pattern: /^[A-Z]\d[A-Z] ?\d[A-Z]\d$/i, message: 'Enter a postal code like K1A 0B1.' },
};

/** The message for an invalid postal code, or null. An empty code is valid. */
export function getPostalCodeError(countryCode: string, postalCode: string): string | null {
  const rule = POSTAL_CODE_RULES[countryCode];
  if (!rule || postalCode === '' || rule.pattern.test(postalCode)) return null;
  return rule.message;
}
