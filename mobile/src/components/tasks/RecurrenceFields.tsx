import { RECURRENCE_LABELS, RECURRENCE_PERIODS, RECURRENCES } from '@gable/domain';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { TaskFormController } from '../../hooks/tasks/useTaskForm';
import { buildOptions } from '../../utils/options';
import { ChipField } from '../form/ChipField';
import { TextField } from '../form/TextField';

const RECURRENCE_OPTIONS = buildOptions(RECURRENCES, RECURRENCE_LABELS);

export function RecurrenceFields({
  form: { control, setValue },
}: Pick<TaskFormController, 'form'>): ReactElement {
  const [recurrence, interval] = useWatch({ control, name: ['recurrence', 'interval'] });

  // An invalid value in the hidden field would block saving with no visible error.
  useEffect(() => {
    if (recurrence === 'none') setValue('interval', '1');
  }, [recurrence, setValue]);

  return (
    <>
      <ChipField control={control} name="recurrence" label="Repeat" options={RECURRENCE_OPTIONS} />
      {recurrence !== 'none' && (
        <TextField
          control={control}
          name="interval"
          label="Every"
          inputMode="numeric"
          selectTextOnFocus
          suffix={RECURRENCE_PERIODS[recurrence].noun + (interval === '1' ? '' : 's')}
        />
      )}
    </>
  );
}
