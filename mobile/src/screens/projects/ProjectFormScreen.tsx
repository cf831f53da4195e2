import type { ReactElement } from 'react';

import { ContractorField } from '../../components/contractors/ContractorField';
import { AmountField } from '../../components/form/AmountField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { LinkedItemsField } from '../../components/projects/LinkedItemsField';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { useProjectForm } from '../../hooks/projects/useProjectForm';
import type { RouteProps } from '../../navigation/routes';

export function ProjectFormScreen({
  navigation,
  route: { params },
}: RouteProps<'ProjectForm'>): ReactElement {
  const { form, projectId, saveValues } = useProjectForm(params);
  const { control } = form;
  const currency = useCurrency();
  const isNew = params.projectId === undefined;

  return (
    <FormScreen
      title={isNew ? 'Add project' : 'Edit project'}
      saveLabel="Save project"
      form={form}
      onSave={saveValues}
      onSaved={isNew ? () => navigation.replace('ProjectDetail', { projectId }) : undefined}
    >
      <TextField control={control} name="title" label="Title" nextName="scope" autoFocus={isNew} />
      <TextField
        control={control}
        name="scope"
        label="Scope"
        placeholder="What needs to be done?"
        multiline
      />
      <FieldPair>
        <AmountField control={control} name="estimateCents" label="Estimate" currency={currency} />
        <DatePickerField control={control} name="scheduledDate" label="Scheduled date" />
      </FieldPair>
      <ContractorField control={control} name="contractorId" label="Contractor" />
      <LinkedItemsField form={form} />
    </FormScreen>
  );
}
