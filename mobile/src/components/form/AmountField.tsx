import { type Currency, getCurrencySymbol } from '@gable/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  currency: Currency;
}

/** Its value is text. The form's schema reads it with `createAmountInputSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: AmountFieldProps<Values, Output>): ReactElement {
  return <TextField prefix={getCurrencySymbol(currency)} inputMode="decimal" {...props} />;
}
