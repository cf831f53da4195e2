import { type ReactElement, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldBox } from './FieldFrame';
import { ScrollToFieldContext } from './FormScrollView';
import type { IconName } from '../../styles/appearance';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PickerBoxProps {
  /** The form calls `focus` on its first invalid field, which scrolls it into view. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  valueText: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  /** Absent when a native control over the box takes the taps. */
  onPress?: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or dialog. */
export function PickerBox({
  ref,
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  onPress,
  onClear,
}: PickerBoxProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField(viewRef.current) }));

  const isClearable = onClear !== undefined && Boolean(valueText);
  const content = (
    <>
      <Text tone={valueText ? undefined : 'muted'} numberOfLines={2} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      {!isClearable && <Icon name={icon} size={20} />}
    </>
  );

  return (
    <FieldBox ref={viewRef} hasError={hasError}>
      {onPress ? (
        <Touchable
          aria-label={`${label}, ${valueText ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[styles.content, isClearable && styles.clearableContent]}
        >
          {content}
        </Touchable>
      ) : (
        <View aria-hidden style={styles.content}>
          {content}
        </View>
      )}
      {isClearable && (
        <IconButton
          icon="close"
          tone="muted"
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  clearableContent: { paddingRight: 0 },
  value: { flex: 1 },
});
