import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import type { LabeledOption } from '../../utils/options';
import { ChoiceChips } from '../ui/ChipRow';

interface ChipFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: LabeledOption<string | null>[];
  hint?: string;
  onValueChange?: () => void;
}

/** Chooses one of a few options with a single tap. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  hint,
  onValueChange,
}: ChipFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceChips
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onValueChange?.();
        }}
        isWrapping
      />
    </FieldFrame>
  );
}
