import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import type { Appearance } from '../../styles/appearance';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

interface SwitchRowProps {
  label: string;
  detail?: string;
  appearance: Appearance;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `RowCard` that ends in the platform's switch. */
export function SwitchRow({
  label,
  detail,
  appearance,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile {...appearance} />}
      title={label}
      subtitle={detail}
      // The native switch ignores `aria-label`.
      trailingControl={<Switch accessibilityLabel={label} value={isOn} onValueChange={onChange} />}
    />
  );
}
