import type { Home, HomeFields, OdometerUnit } from '../models/home';
import { formatInteger, joinParts } from '../values/text';

const COUNTRIES_USING_MILES = ['US', 'GB'];

export function getDefaultOdometerUnit(countryCode: string): OdometerUnit {
  return COUNTRIES_USING_MILES.includes(countryCode) ? 'mi' : 'km';
}

export function getOdometerUnit(home: HomeFields): OdometerUnit {
  return home.odometerUnit ?? getDefaultOdometerUnit(home.country);
}

/** "61,240 mi" */
export function formatDistance(distance: number, home: HomeFields): string {
  return `${formatInteger(distance)} ${getOdometerUnit(home)}`;
}

/** "48 Maple St, Madison, WI" or "2019 Subaru Outback"; empty when those fields are. */
export function describeHome(home: Home): string {
  return home.kind === 'car'
    ? joinParts([home.year?.toString(), home.make, home.model], ' ')
    : joinParts([home.addressLine, home.city, home.region], ', ');
}
