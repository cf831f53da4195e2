import { COUNTRY_NAMES } from '@gable/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { buildSortedOptions } from '../../utils/options';
import type { FieldProps } from '../form/fieldProps';
import { SelectField } from '../form/SelectField';

interface CountryFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  onValueChange?: () => void;
}

const { US = '', CA = '', ...otherCountryNames } = COUNTRY_NAMES;
const COUNTRY_OPTIONS = [
  { value: 'US', label: US },
  { value: 'CA', label: CA },
  ...buildSortedOptions(otherCountryNames),
];

export function CountryField<Values extends FieldValues, Output>(
  props: CountryFieldProps<Values, Output>,
): ReactElement {
  return <SelectField {...props} options={COUNTRY_OPTIONS} />;
}
