import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { useAppTheme } from '../../styles/themedStyles';

interface CheckboxIconProps {
  isChecked: boolean;
  size: number;
}

export function CheckboxIcon({ isChecked, size }: CheckboxIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={size}
      color={isChecked ? colors.primary : colors.outline}
    />
  );
}
