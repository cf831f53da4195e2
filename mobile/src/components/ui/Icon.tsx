import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '../../styles/appearance';
import type { Tone } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({ name, size = 22, tone = 'muted', color }: IconProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <MaterialCommunityIcons name={name} size={size} color={color ?? tones[tone].text} aria-hidden />
  );
}
