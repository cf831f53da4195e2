import { MAX_SPEC_COUNT } from '@gable/domain';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import type { ItemFormController } from '../../hooks/items/useItemForm';
import { FilledButton } from '../buttons/FilledButton';
import { Section } from '../data/Section';
import { RemovableRow } from '../form/RemovableRow';
import { TextField } from '../form/TextField';
import { Columns } from '../layout/Columns';
import { SpecLabelChips } from '../maintenance/SpecLabelChips';
import { Text } from '../ui/Text';

export function SpecFields({ form: { control } }: Pick<ItemFormController, 'form'>): ReactElement {
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'specs' });

  return (
    <Section title="Specs">
      {rows.length === 0 && (
        <Text variant="detail" tone="muted">
          Filter size, paint color, bulb type: whatever you’d look up at the store.
        </Text>
      )}
      {rows.map((row, index) => (
        <RemovableRow
          key={row.id}
          removeLabel={`Remove spec ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <Columns>
            <TextField
              control={control}
              name={`specs.${index}.label`}
              label={`Spec ${index + 1} label`}
              placeholder="Label"
              nextName={`specs.${index}.value`}
              isLabelHidden
            />
            <TextField
              control={control}
              name={`specs.${index}.value`}
              label={`Spec ${index + 1} value`}
              placeholder="Value"
              autoCorrect={false}
              isLabelHidden
            />
          </Columns>
        </RemovableRow>
      ))}
      {rows.length < MAX_SPEC_COUNT && (
        <SpecLabelChips
          control={control}
          onSelect={(label) =>
            append({ label, value: '' }, { focusName: `specs.${rows.length}.value` })
          }
        />
      )}
      {rows.length < MAX_SPEC_COUNT ? (
        <FilledButton
          variant="secondary"
          icon="plus"
          label="Add spec"
          onPress={() => append({ label: '', value: '' })}
        />
      ) : (
        <Text
          variant="detail"
          tone="muted"
        >{`An item can have up to ${MAX_SPEC_COUNT} specs.`}</Text>
      )}
    </Section>
  );
}
