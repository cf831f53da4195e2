import type { ReactElement } from 'react';

import type { LabelChoice } from '../../hooks/labels/useLabelChoices';
import { ListRow } from '../data/ListRow';
import { CheckboxIcon } from '../ui/CheckboxIcon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

interface LabelChoiceRowProps {
  choice: LabelChoice;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function LabelChoiceRow({
  choice,
  isSelected,
  onChange,
}: LabelChoiceRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onChange(!isSelected)}>
      <ListRow
        leading={<IconTile {...choice.getAppearance()} />}
        title={choice.title}
        subtitle={choice.detail}
        trailingControl={<CheckboxIcon isChecked={isSelected} size={24} />}
      />
    </Touchable>
  );
}
