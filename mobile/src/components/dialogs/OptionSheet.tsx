import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import type { LabeledOption } from '../../utils/options';

interface OptionSheetProps<Value> {
  title: string;
  options: LabeledOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** Chooses one of a few options, and closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ScrollView>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onDismiss();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
