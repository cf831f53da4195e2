import type { ReactElement } from 'react';

import { ContractorField } from '../../components/contractors/ContractorField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordPickerField } from '../../components/form/RecordPickerField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { TaskQrButton } from '../../components/scan/TaskQrButton';
import { RecurrenceFields } from '../../components/tasks/RecurrenceFields';
import { useMembers } from '../../hooks/core/useOpenHome';
import { useItemChoices } from '../../hooks/items/useItemChoices';
import { useTaskForm } from '../../hooks/tasks/useTaskForm';
import type { RouteProps } from '../../navigation/routes';

export function TaskFormScreen({ route: { params } }: RouteProps<'TaskForm'>): ReactElement {
  const { form, saveValues } = useTaskForm(params);
  const { control } = form;
  const itemChoices = useItemChoices();
  const memberOptions = useMembers().map((member) => ({
    value: member.userId,
    label: member.displayName,
  }));
  const isNew = params.taskId === undefined;

  return (
    <FormScreen
      title={isNew ? 'Add task' : 'Edit task'}
      saveLabel="Save task"
      form={form}
      onSave={saveValues}
    >
      <TextField control={control} name="title" label="Title" autoFocus={isNew} />
      {isNew && <TaskQrButton form={form} />}
      <DatePickerField control={control} name="due" label="Due date" />
      <RecurrenceFields form={form} />
      <SelectField
        control={control}
        name="assigneeId"
        label="Assigned to"
        options={[{ value: null, label: 'Anyone' }, ...memberOptions]}
      />
      <RecordPickerField control={control} name="itemId" label="Item" source={itemChoices} />
      <ContractorField control={control} name="contractorId" label="Contractor" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
