import { Picker, type PickerProps } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerBox } from './PickerBox';
import { FONT_FAMILIES } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import type { LabeledOption } from '../../utils/options';
import { FilledButton } from '../buttons/FilledButton';
import { Sheet } from '../dialogs/Sheet';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** An optional field starts with an option whose value is null or empty. */
  options: LabeledOption<string | null>[];
  onValueChange?: () => void;
}

/** The platform's picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  onValueChange,
}: SelectFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usesSheet = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(pickerValue: string): void {
    const option = options.find((candidate) => (candidate.value ?? '') === pickerValue);
    if (!option || option.value === value) return;
    onChange(option.value);
    onValueChange?.();
  }

  const pickerProps: PickerProps<string> = {
    accessibilityLabel: label,
    selectedValue: value ?? '',
    onValueChange: selectValue,
    children: options.map((option) => (
      <Picker.Item key={option.value} label={option.label} value={option.value ?? ''} />
    )),
  };

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View>
        <PickerBox
          ref={ref}
          label={label}
          valueText={value ? selectedLabel : null}
          placeholder={options[0]?.label ?? ''}
          hasError={fieldState.invalid}
          onPress={usesSheet ? () => setIsSheetOpen(true) : undefined}
        />
        {!usesSheet && <Picker {...pickerProps} prompt={label} style={styles.transparentPicker} />}
      </View>
      {isSheetOpen && (
        <Sheet title={label} onDismiss={() => setIsSheetOpen(false)}>
          <Wheel {...pickerProps} itemStyle={styles.wheelItem} />
          <FilledButton label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

/** Holds its own selection, because the iOS wheel springs back when its value arrives late. */
function Wheel({
  selectedValue: initialValue,
  onValueChange,
  ...props
}: PickerProps<string>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  return (
    <Picker
      {...props}
      selectedValue={selectedValue}
      onValueChange={(value, index) => {
        setSelectedValue(value);
        onValueChange?.(value, index);
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Android's own control cannot be styled, so it lies over the box and takes the taps.
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: {
    ...StyleSheet.absoluteFill,
    opacity: 0.01,
    color: 'transparent',
    backgroundColor: 'transparent',
  },
  wheelItem: { color: colors.text, fontFamily: FONT_FAMILIES.regular },
}));
