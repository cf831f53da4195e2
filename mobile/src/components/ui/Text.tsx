import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant, type Tone } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour, for text on a filled background. */
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  isCentered,
  style,
  ...props
}: StyledTextProps): ReactElement {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        tone ? toneStyles[tone] : styles.defaultColor,
        color !== undefined && { color },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ...TEXT_STYLES,
  defaultColor: { color: colors.text },
  centered: { textAlign: 'center' },
}));

const useToneStyles = createThemedStyles(({ tones }) =>
  Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, { color: text }])),
);
