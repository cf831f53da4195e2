import { type ReactElement, type ReactNode, useContext, useRef, useState } from 'react';
import { type FieldPath, type FieldValues, useController, useFormContext } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldBox, FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { ScrollToFieldContext } from './FormScrollView';
import type { IconName } from '../../styles/appearance';
import { FONT_FAMILIES, MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextInputProps {
  /** The field that the keyboard's Next key moves to. */
  nextName?: FieldPath<Values>;
  isLabelHidden?: boolean;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailingControl?: ReactNode;
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  nextName,
  isLabelHidden = false,
  hint,
  icon,
  prefix,
  suffix,
  trailingControl,
  formatText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  const { setFocus } = useFormContext<Values>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  const nextKeyProps: TextInputProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : {};

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <FieldBox ref={boxRef} isFocused={isFocused} hasError={fieldState.invalid}>
        {icon && (
          <View style={styles.prefix}>
            <Icon name={icon} size={20} />
          </View>
        )}
        {prefix !== undefined && (
          <Text tone="muted" aria-hidden style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
          onFocus={() => {
            setIsFocused(true);
            scrollToField(boxRef.current);
          }}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={tones.muted.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.primary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...nextKeyProps}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {suffix !== undefined && (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailingControl}
      </FieldBox>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  prefix: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  suffix: { marginRight: SPACING.md },
}));
