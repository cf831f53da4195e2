import type { ReactElement } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { FONT_FAMILIES } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';

interface AvatarProps {
  name: string;
  size?: number;
}

/** The initial of `name`. Decorative: the name is always beside it. */
export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { text, tint } = useAppTheme().tones.accent;
  const [initial = ''] = name;
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial.toUpperCase()}
      size={size}
      color={text}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: tint }}
      labelStyle={{ fontFamily: FONT_FAMILIES.semiBold }}
    />
  );
}
