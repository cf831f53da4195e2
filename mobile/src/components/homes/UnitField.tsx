import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useUnits } from '../../hooks/homes/useUnits';
import type { FieldProps } from '../form/fieldProps';
import { SelectField } from '../form/SelectField';

/** Chooses a unit of a multifamily property. In any other home it renders nothing. */
export function UnitField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement | null {
  const units = useUnits();
  if (units.length === 0) return null;

  const unitOptions = units.map(({ id, label }) => ({ value: id, label }));
  return (
    <SelectField {...props} options={[{ value: null, label: 'Whole building' }, ...unitOptions]} />
  );
}
