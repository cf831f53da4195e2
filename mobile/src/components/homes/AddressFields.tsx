import { getRegionNames } from '@gable/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { formatWithMask, type Mask } from 'react-native-mask-input';

import { CountryField } from './CountryField';
import type { PropertyFormController } from '../../hooks/homes/usePropertyForm';
import { buildSortedOptions } from '../../utils/options';
import { Section } from '../data/Section';
import { FieldPair } from '../form/FieldPair';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';

interface AddressFormat {
  regionLabel: string;
  postalLabel: string;
  postalMask?: Mask;
}

const DIGIT = /\d/;
const LETTER = /[A-Z]/;

const DEFAULT_FORMAT: AddressFormat = { regionLabel: 'Region', postalLabel: 'Postal code' };
const ADDRESS_FORMATS: Record<string, AddressFormat> = {
  US: {
    regionLabel: 'State',
    postalLabel: 'ZIP code',
    postalMask: [DIGIT, DIGIT, DIGIT, DIGIT, DIGIT, '-', DIGIT, DIGIT, DIGIT, DIGIT],
  },
  CA: {
    regionLabel: 'Province',
    postalLabel: 'Postal code',
    postalMask: [LETTER, DIGIT, LETTER, ' ', DIGIT, LETTER, DIGIT],
  },
};

export function AddressFields({ form }: Pick<PropertyFormController, 'form'>): ReactElement {
  const { control } = form;
  const country = useWatch({ control, name: 'country' });
  const { regionLabel, postalLabel, postalMask } = ADDRESS_FORMATS[country] ?? DEFAULT_FORMAT;
  const regionNames = getRegionNames(country);

  function formatPostalCode(text: string): string {
    return postalMask
      ? formatWithMask({ text: text.toUpperCase(), mask: postalMask }).masked
      : text;
  }

  return (
    <Section title="Address">
      <CountryField
        control={control}
        name="country"
        label="Country"
        onValueChange={() => form.setValue('region', '')}
      />
      <TextField
        control={control}
        name="addressLine"
        label="Street"
        autoComplete="street-address"
        autoCapitalize="words"
        nextName="city"
      />
      <FieldPair>
        <TextField
          control={control}
          name="city"
          label="City"
          textContentType="addressCity"
          autoCapitalize="words"
          nextName={regionNames ? 'postal' : 'region'}
        />
        {regionNames ? (
          <SelectField
            control={control}
            name="region"
            label={regionLabel}
            options={[{ value: '', label: 'Choose' }, ...buildSortedOptions(regionNames)]}
          />
        ) : (
          <TextField
            control={control}
            name="region"
            label={regionLabel}
            autoCapitalize="words"
            nextName="postal"
          />
        )}
      </FieldPair>
      <TextField
        control={control}
        name="postal"
        label={postalLabel}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        inputMode={country === 'US' ? 'numeric' : 'text'}
        formatText={formatPostalCode}
      />
    </Section>
  );
}
