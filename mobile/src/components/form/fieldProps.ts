import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props that bind a field component to one value of a form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}
