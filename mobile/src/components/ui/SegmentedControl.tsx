import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import type { LabeledOption } from '../../utils/options';

interface SegmentedControlProps<Value extends string> {
  options: LabeledOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" isCentered maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: tones.muted.tint },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  pressed: { opacity: 0.6 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.card - 3 },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: SHADOWS.card },
}));
