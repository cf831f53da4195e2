import { getOdometerUnit } from '@gable/domain';
import type { ReactElement } from 'react';

import { ContractorField } from '../../components/contractors/ContractorField';
import { ExpenseOfferFields } from '../../components/expenses/ExpenseOfferFields';
import { AmountField } from '../../components/form/AmountField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordPickerField } from '../../components/form/RecordPickerField';
import { TextField } from '../../components/form/TextField';
import { useCurrency, useHome } from '../../hooks/core/useOpenHome';
import { useItemChoices } from '../../hooks/items/useItemChoices';
import { useServiceEventForm } from '../../hooks/service-events/useServiceEventForm';
import type { RouteProps } from '../../navigation/routes';

export function ServiceEventFormScreen({
  route: { params },
}: RouteProps<'ServiceEventForm'>): ReactElement {
  const { form, expenseOffer, saveValues } = useServiceEventForm(params);
  const { control } = form;
  const home = useHome();
  const currency = useCurrency();
  const itemChoices = useItemChoices();
  const isNew = params.serviceEventId === undefined;

  return (
    <FormScreen
      title={isNew ? 'Log service' : 'Edit service'}
      saveLabel="Save service"
      form={form}
      onSave={saveValues}
    >
      <TextField
        control={control}
        name="description"
        label="What was done"
        multiline
        autoFocus={isNew && !params.initialFields?.description}
      />
      <FieldPair>
        <DatePickerField control={control} name="date" label="Date" isRequired />
        <AmountField control={control} name="costCents" label="Cost" currency={currency} />
      </FieldPair>
      <ExpenseOfferFields offer={expenseOffer} />
      {home.kind === 'car' && (
        <TextField
          control={control}
          name="odometer"
          label="Odometer"
          inputMode="numeric"
          suffix={getOdometerUnit(home)}
        />
      )}
      <RecordPickerField
        control={control}
        name="itemId"
        label="Item"
        source={itemChoices}
        placeholder={`The ${home.kind} itself`}
      />
      <ContractorField control={control} name="contractorId" label="Contractor" />
    </FormScreen>
  );
}
