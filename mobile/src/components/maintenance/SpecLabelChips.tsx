import { findCatalogEntry, foldText, formatSpecLabel } from '@gable/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useHome } from '../../hooks/core/useOpenHome';
import type { ItemFormController } from '../../hooks/items/useItemForm';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface SpecLabelChipsProps {
  control: ItemFormController['form']['control'];
  onSelect: (label: string) => void;
}

/** The catalog's spec labels for the name in the item form, without those already in use. */
export function SpecLabelChips({ control, onSelect }: SpecLabelChipsProps): ReactElement | null {
  const home = useHome();
  const [name, specs] = useWatch({ control, name: ['name', 'specs'] });
  const usedLabels = specs.map((spec) => foldText(formatSpecLabel(spec.label.trim())));
  const catalogLabels = findCatalogEntry(name, home.kind)?.specLabels ?? [];
  const unusedLabels = catalogLabels.filter((label) => !usedLabels.includes(foldText(label)));
  if (unusedLabels.length === 0) return null;

  return (
    <ChipRow isWrapping>
      {unusedLabels.map((label) => (
        <Chip key={label} label={label} trailingIcon="plus" onPress={() => onSelect(label)} />
      ))}
    </ChipRow>
  );
}
