import type { ReactElement } from 'react';

import { CopyContractorButton } from '../../components/contractors/CopyContractorButton';
import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useContractorForm } from '../../hooks/contractors/useContractorForm';
import type { RouteProps } from '../../navigation/routes';

export function ContractorFormScreen({
  route: { params },
}: RouteProps<'ContractorForm'>): ReactElement {
  const { form, saveValues, fillFields } = useContractorForm(params);
  const { control } = form;
  const isNew = params.contractorId === undefined;

  // Autofill is off, because it would offer the user's own phone number and email address.
  return (
    <FormScreen
      title={isNew ? 'Add contractor' : 'Edit contractor'}
      saveLabel="Save contractor"
      form={form}
      onSave={saveValues}
    >
      {isNew && <CopyContractorButton onSelect={fillFields} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        nextName="trade"
        autoFocus={isNew}
      />
      <TextField
        control={control}
        name="trade"
        label="Trade"
        placeholder="Plumbing, roofing, cleaning…"
        nextName="phone"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
        nextName="email"
      />
      <EmailField
        control={control}
        name="email"
        label="Email"
        autoComplete="off"
        nextName="notes"
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
