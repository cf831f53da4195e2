import { parseInput } from '../errors';
import type { MutationContext } from './mutation';
import {
  checkPostalCode,
  type Home,
  HOME_DEFAULTS,
  homeCreateSchema,
  homeSchema,
  homeUpdateSchema,
} from '../models/home';
import { getDefaultOdometerUnit } from '../rules/homes';

/** The rules that span several fields, checked on the whole home after each edit. */
const consistentHomeSchema = homeSchema
  .superRefine(checkPostalCode)
  .refine((home) => (home.kind === 'property') === (home.propertyType !== null), {
    path: ['propertyType'],
    message: 'A property needs a type, and a car has none.',
  });

export function buildNewHome(id: string, input: unknown, context: MutationContext): Home {
  const fields = parseInput(homeCreateSchema, input);
  return parseInput(consistentHomeSchema, {
    ...HOME_DEFAULTS,
    odometerUnit: fields.kind === 'car' ? getDefaultOdometerUnit(fields.country) : null,
    ...fields,
    id,
    ownerId: context.userId,
    revision: context.revision,
    createdAt: context.now,
  });
}

export function buildUpdatedHome(home: Home, input: unknown): Home {
  return parseInput(consistentHomeSchema, { ...home, ...parseInput(homeUpdateSchema, input) });
}

/** The car with its odometer raised to `reading`, or undefined when the reading is not higher. */
export function advanceOdometer(home: Home, reading: number | null | undefined): Home | undefined {
  if (home.kind !== 'car' || typeof reading !== 'number') return undefined;
  return home.odometer === null || reading > home.odometer
    ? { ...home, odometer: reading }
    : undefined;
}
