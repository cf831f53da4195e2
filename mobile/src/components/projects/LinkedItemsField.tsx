import { formatCount } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { useItemChoices } from '../../hooks/items/useItemChoices';
import type { ProjectFormController } from '../../hooks/projects/useProjectForm';
import { RecordPickerSheet } from '../dialogs/RecordPickerSheet';
import { FieldFrame } from '../form/FieldFrame';
import { PickerBox } from '../form/PickerBox';

const LABEL = 'Items';
const MAX_NAMED_ITEM_COUNT = 3;

export function LinkedItemsField({ form }: Pick<ProjectFormController, 'form'>): ReactElement {
  const itemChoices = useItemChoices();
  const {
    field: { ref, value: itemIds, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'itemIds' });
  const [isOpen, setIsOpen] = useState(false);
  const names = itemChoices.choices
    .filter(({ id }) => itemIds.includes(id))
    .map(({ name }) => name);
  const valueText =
    names.length > MAX_NAMED_ITEM_COUNT ? formatCount(names.length, 'item') : names.join(', ');

  function toggleItem(itemId: string): void {
    onChange(
      itemIds.includes(itemId) ? itemIds.filter((id) => id !== itemId) : [...itemIds, itemId],
    );
  }

  return (
    <FieldFrame
      label={LABEL}
      hint="A pro you share with sees their service history."
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        ref={ref}
        label={LABEL}
        valueText={valueText || null}
        placeholder="None"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen && (
        <RecordPickerSheet
          title={LABEL}
          source={itemChoices}
          selectedIds={itemIds}
          isMultiple
          onSelect={toggleItem}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
