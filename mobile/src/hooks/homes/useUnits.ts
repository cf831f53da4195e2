import { sortByText, type Unit } from '@gable/domain';

import { useHome, useRecords } from '../core/useOpenHome';

/** The open home's units by label. A home that is no longer multifamily hides its stored units. */
export function useUnits(): Unit[] {
  const { propertyType } = useHome();
  const units = useRecords('units');
  return propertyType === 'multifamily' ? sortByText(units, (unit) => unit.label) : [];
}
