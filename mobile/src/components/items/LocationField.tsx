import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { ItemFormController } from '../../hooks/items/useItemForm';
import { useLocationSuggestions } from '../../hooks/items/useLocationSuggestions';
import { USER_EDIT_OPTIONS } from '../../utils/formValues';
import { TextField } from '../form/TextField';
import { SuggestionChips } from '../ui/ChipRow';

/** A text field with the home's existing locations one tap away. */
export function LocationField({ form }: Pick<ItemFormController, 'form'>): ReactElement {
  const { control } = form;
  const suggestions = useLocationSuggestions(useWatch({ control, name: 'location' }) ?? '');
  return (
    <>
      <TextField control={control} name="location" label="Location" nextName="brand" />
      <SuggestionChips
        suggestions={suggestions}
        onSelect={(location) => form.setValue('location', location, USER_EDIT_OPTIONS)}
      />
    </>
  );
}
