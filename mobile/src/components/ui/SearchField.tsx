import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { FONT_FAMILIES, MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { IconButton } from '../buttons/IconButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder,
  query,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={tones.muted.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
