import type { ReactElement } from 'react';

import { AmountField } from '../../components/form/AmountField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FormScreen } from '../../components/form/FormScreen';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { usePurchasePriceForm } from '../../hooks/expenses/usePurchasePriceForm';

export function PurchasePriceFormScreen(): ReactElement {
  const { form, saveValues } = usePurchasePriceForm();
  const { control } = form;
  const currency = useCurrency();

  return (
    <FormScreen title="Purchase" saveLabel="Save price" form={form} onSave={saveValues}>
      <AmountField
        control={control}
        name="purchasePriceCents"
        label="Purchase price"
        hint="Your cost basis starts from this amount."
        currency={currency}
        autoFocus
      />
      <DatePickerField control={control} name="purchaseDate" label="Purchase date" />
    </FormScreen>
  );
}
