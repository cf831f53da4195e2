import { getCurrency, ODOMETER_UNITS } from '@gable/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Section } from '../../components/data/Section';
import { AmountField } from '../../components/form/AmountField';
import { ChipField } from '../../components/form/ChipField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { CountryField } from '../../components/homes/CountryField';
import { useCarForm } from '../../hooks/homes/useCarForm';
import type { RouteProps } from '../../navigation/routes';
import { buildOptions } from '../../utils/options';

const ODOMETER_UNIT_OPTIONS = buildOptions(ODOMETER_UNITS, { mi: 'Miles', km: 'Kilometers' });

export function CarFormScreen({ route }: RouteProps<'CarForm'>): ReactElement {
  const { homeId } = route.params;
  const { form, saveValues, leaveForm } = useCarForm(homeId);
  const { control } = form;
  const [odometerUnit, country] = useWatch({ control, name: ['odometerUnit', 'country'] });

  return (
    <FormScreen
      title={homeId ? 'Edit car' : 'Add car'}
      saveLabel="Save car"
      form={form}
      onSave={saveValues}
      onSaved={leaveForm}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        nextName="make"
        autoFocus={!homeId}
      />
      <FieldPair>
        <TextField
          control={control}
          name="make"
          label="Make"
          autoCapitalize="words"
          nextName="model"
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          autoCapitalize="words"
          autoCorrect={false}
          nextName="year"
        />
      </FieldPair>
      <FieldPair>
        <TextField
          control={control}
          name="year"
          label="Year"
          inputMode="numeric"
          nextName="plate"
        />
        <TextField
          control={control}
          name="plate"
          label="Plate"
          autoCapitalize="characters"
          autoCorrect={false}
          nextName="vin"
        />
      </FieldPair>
      <TextField
        control={control}
        name="vin"
        label="VIN"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="odometer"
      />
      <TextField
        control={control}
        name="odometer"
        label="Odometer"
        inputMode="numeric"
        suffix={odometerUnit ?? undefined}
      />
      <ChipField
        control={control}
        name="odometerUnit"
        label="Distances in"
        options={ODOMETER_UNIT_OPTIONS}
      />
      <Section title="Purchase">
        <CountryField control={control} name="country" label="Country" />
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
