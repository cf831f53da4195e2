import { type ReactElement, useState } from 'react';

import type { LabeledOption } from '../../utils/options';
import { OptionSheet } from '../dialogs/OptionSheet';
import { Chip } from '../ui/Chip';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the null value, which turns the filter off. */
  allLabel: string;
  options: LabeledOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that names a filter's value and opens a sheet to change it. */
export function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={title}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
