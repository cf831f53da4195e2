import { z } from 'zod';

import { MAX_HOME_PRICE_CENTS } from '../limits';
import {
  calendarDateSchema,
  createCentsSchema,
  idSchema,
  nameSchema,
  odometerSchema,
  optionalShortTextSchema,
  shortTextSchema,
  timestampSchema,
} from './fields';
import { ROLES } from './membership';
import { COUNTRY_NAMES, getPostalCodeError } from '../values/addresses';

export const HOME_KINDS = ['property', 'car'] as const;
export const PROPERTY_TYPES = [
  'house',
  'apartment',
  'multifamily',
  'office',
  'small_business',
] as const;
export const ODOMETER_UNITS = ['mi', 'km'] as const;

export type HomeKind = (typeof HOME_KINDS)[number];
export type PropertyType = (typeof PROPERTY_TYPES)[number];
export type OdometerUnit = (typeof ODOMETER_UNITS)[number];

export const PROPERTY_TYPE_LABELS: Record<PropertyType, string> = {
  house: 'House',
  apartment: 'Apartment',
  multifamily: 'Multifamily',
  office: 'Office',
  small_business: 'Small business',
};

const YEAR_MESSAGE = 'Enter a year, like 2019.';

export const homeFieldsSchema = z.strictObject({
  name: nameSchema,
  propertyType: z.enum(PROPERTY_TYPES).nullable(),
  addressLine: shortTextSchema,
  city: shortTextSchema,
  region: shortTextSchema,
  postal: shortTextSchema,
  country: z
    .string()
    .toUpperCase()
    .refine((code) => code in COUNTRY_NAMES, 'Choose a country.'),
  purchaseDate: calendarDateSchema.nullable(),
  purchasePriceCents: createCentsSchema(MAX_HOME_PRICE_CENTS).nullable(),
  make: optionalShortTextSchema,
  model: optionalShortTextSchema,
  year: z.int(YEAR_MESSAGE).min(1885, YEAR_MESSAGE).max(2200, YEAR_MESSAGE).nullable(),
  plate: optionalShortTextSchema,
  vin: optionalShortTextSchema,
  odometer: odometerSchema.nullable(),
  odometerUnit: z.enum(ODOMETER_UNITS).nullable(),
});

export const homeUpdateSchema = homeFieldsSchema.partial();
export const homeCreateSchema = homeUpdateSchema
  .required({ name: true, country: true })
  .extend({ kind: z.enum(HOME_KINDS) });

export const homeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  kind: z.enum(HOME_KINDS),
  ...homeFieldsSchema.shape,
  revision: z.int(),
  createdAt: timestampSchema,
});

export const homeWithRoleSchema = homeSchema.extend({ role: z.enum(ROLES) });

export type HomeFields = z.infer<typeof homeFieldsSchema>;
export type HomeCreateFields = z.infer<typeof homeCreateSchema>;
export type Home = z.infer<typeof homeSchema>;
export type HomeWithRole = z.infer<typeof homeWithRoleSchema>;

export const HOME_DEFAULTS: Omit<HomeFields, 'name' | 'country'> = {
  propertyType: null,
  addressLine: '',
  city: '',
  region: '',
  postal: '',
  purchaseDate: null,
  purchasePriceCents: null,
  make: null,
  model: null,
  year: null,
  plate: null,
  vin: null,
  odometer: null,
  odometerUnit: null,
};

/** A zod refinement for the rule that spans `country` and `postal`. */
export function checkPostalCode(
  home: Pick<HomeFields, 'country' | 'postal'>,
  context: z.RefinementCtx,
): void {
  const message = getPostalCodeError(home.country, home.postal);
  if (message) context.addIssue({ code: 'custom', path: ['postal'], message });
}
