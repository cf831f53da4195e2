import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant, type Tone } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';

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
  const { colors, tones } = useAppTheme();
  const textColor = color ?? (tone ? tones[tone].text : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: textColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
