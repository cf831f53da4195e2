import type { ReactElement } from 'react';

import { useItemChoices } from '../../hooks/items/useItemChoices';
import type { ItemFormController } from '../../hooks/items/useItemForm';
import { RecordPickerField } from '../form/RecordPickerField';

/** Reads the items here, so that saving one does not render the whole form again. */
export function ParentItemField({
  form,
  itemId,
}: Pick<ItemFormController, 'form' | 'itemId'>): ReactElement {
  const parentChoices = useItemChoices(itemId);
  return (
    <RecordPickerField
      control={form.control}
      name="parentItemId"
      label="Part of"
      source={parentChoices}
    />
  );
}
