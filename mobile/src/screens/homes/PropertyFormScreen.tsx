import { getCurrency, PROPERTY_TYPE_LABELS, PROPERTY_TYPES } from '@gable/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Section } from '../../components/data/Section';
import { AmountField } from '../../components/form/AmountField';
import { ChipField } from '../../components/form/ChipField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { AddressFields } from '../../components/homes/AddressFields';
import { UnitFields } from '../../components/homes/UnitFields';
import { usePropertyForm } from '../../hooks/homes/usePropertyForm';
import type { RouteProps } from '../../navigation/routes';
import { buildOptions } from '../../utils/options';

const TYPE_OPTIONS = buildOptions(PROPERTY_TYPES, PROPERTY_TYPE_LABELS);

export function PropertyFormScreen({ route }: RouteProps<'PropertyForm'>): ReactElement {
  const { homeId } = route.params;
  const { form, saveValues, leaveForm } = usePropertyForm(homeId);
  const { control } = form;
  const [propertyType, country] = useWatch({ control, name: ['propertyType', 'country'] });

  return (
    <FormScreen
      title={homeId ? 'Edit property' : 'Add property'}
      saveLabel="Save property"
      form={form}
      onSave={saveValues}
      onSaved={leaveForm}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        nextName="addressLine"
        autoFocus={!homeId}
      />
      <ChipField control={control} name="propertyType" label="Type" options={TYPE_OPTIONS} />
      {propertyType === 'multifamily' && <UnitFields form={form} />}
      <AddressFields form={form} />
      <Section title="Purchase">
        <FieldPair>
          <DatePickerField control={control} name="purchaseDate" label="Date" />
          <AmountField
            control={control}
            name="purchasePriceCents"
            label="Price"
            currency={getCurrency(country)}
          />
        </FieldPair>
      </Section>
    </FormScreen>
  );
}
