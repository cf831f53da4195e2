import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerBox } from './PickerBox';
import { type RecordChoiceSource, RecordPickerSheet } from '../dialogs/RecordPickerSheet';

interface RecordPickerFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  source: RecordChoiceSource;
  placeholder?: string;
}

/** Its value is the id of a linked record, or null. */
export function RecordPickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  source,
  placeholder = 'None',
}: RecordPickerFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = source.choices.find((choice) => choice.id === value);

  function selectRecord(id: string): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        valueText={selectedChoice?.name}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <RecordPickerSheet
          title={label}
          source={source}
          selectedIds={selectedChoice ? [selectedChoice.id] : []}
          onSelect={selectRecord}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
