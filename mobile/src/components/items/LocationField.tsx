import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { ItemFormController } from '../../hooks/items/useItemForm';
import { useLocationSuggestions } from '../../hooks/items/useLocationSuggestions';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** A text field with the home's existing locations one tap away. */
export function LocationField({ form }: Pick<ItemFormController, 'form'>): ReactElement {
  const { control } = form;
  const suggestions = useLocationSuggestions(useWatch({ control, name: 'location' }) ?? '');
  return (
    <>
      <TextField control={control} name="location" label="Location" nextName="brand" />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((location) => (
            <Chip
              key={location}
              label={location}
              onPress={() => form.setValue('location', location, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
