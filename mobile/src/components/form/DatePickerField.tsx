import type { CalendarDate } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerBox } from './PickerBox';
import { useServices } from '../../hooks/core/contexts';
import { useToday } from '../../hooks/core/useToday';

interface DatePickerFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Hides the clear button. */
  isRequired?: boolean;
}

/** Its value is a calendar date or null. */
export function DatePickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isRequired = false,
}: DatePickerFieldProps<Values, Output>): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        valueText={value}
        placeholder="No date"
        icon="calendar-blank-outline"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isRequired ? undefined : () => onChange(null)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? today}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
