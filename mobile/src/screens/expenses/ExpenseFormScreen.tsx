import type { ReactElement } from 'react';

import { ContractorField } from '../../components/contractors/ContractorField';
import { VendorAndCategoryFields } from '../../components/expenses/VendorAndCategoryFields';
import { AmountField } from '../../components/form/AmountField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { UnitField } from '../../components/homes/UnitField';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { useExpenseForm } from '../../hooks/expenses/useExpenseForm';
import type { RouteProps } from '../../navigation/routes';

export function ExpenseFormScreen({ route: { params } }: RouteProps<'ExpenseForm'>): ReactElement {
  const { form, saveValues } = useExpenseForm(params);
  const { control } = form;
  const currency = useCurrency();
  const isNew = params.expenseId === undefined;

  return (
    <FormScreen
      title={isNew ? 'Add expense' : 'Edit expense'}
      saveLabel="Save expense"
      form={form}
      onSave={saveValues}
    >
      <FieldPair>
        <AmountField
          control={control}
          name="amountCents"
          label="Amount"
          currency={currency}
          nextName="vendor"
          autoFocus={isNew}
        />
        <DatePickerField control={control} name="date" label="Date" isRequired />
      </FieldPair>
      <VendorAndCategoryFields
        form={form}
        hasInitialCategory={!isNew || params.initialFields?.category !== undefined}
      />
      <UnitField control={control} name="unitId" label="Unit" />
      <ContractorField control={control} name="contractorId" label="Contractor" />
      <TextField control={control} name="note" label="Notes" multiline />
    </FormScreen>
  );
}
