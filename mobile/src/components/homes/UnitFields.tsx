import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useServices } from '../../hooks/core/contexts';
import type { PropertyFormController } from '../../hooks/homes/usePropertyForm';
import { FilledButton } from '../buttons/FilledButton';
import { Section } from '../data/Section';
import { RemovableRow } from '../form/RemovableRow';
import { TextField } from '../form/TextField';

export function UnitFields({
  form: { control },
}: Pick<PropertyFormController, 'form'>): ReactElement {
  const { createId } = useServices();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'units' });

  return (
    <Section title="Units">
      {rows.map((row, index) => (
        <RemovableRow
          key={row.id}
          removeLabel={`Remove unit ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <TextField
            control={control}
            name={`units.${index}.label`}
            label={`Unit ${index + 1} name`}
            icon="door"
            isLabelHidden
            selectTextOnFocus
          />
        </RemovableRow>
      ))}
      <FilledButton
        variant="secondary"
        icon="plus"
        label="Add unit"
        onPress={() =>
          append({ unitId: createId(), label: `Unit ${rows.length + 1}` }, { shouldFocus: false })
        }
      />
    </Section>
  );
}
