import type { ReactElement } from 'react';

import { useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';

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
