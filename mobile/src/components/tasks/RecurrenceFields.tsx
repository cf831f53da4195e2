import {
  RECURRENCE_BASES,
  RECURRENCE_LABELS,
  RECURRENCE_PERIODS,
  RECURRENCES,
} from '@gable/domain';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { MileageFields } from './MileageFields';
import type { TaskFormController } from '../../hooks/tasks/useTaskForm';
import { buildOptions } from '../../utils/options';
import { ChipField } from '../form/ChipField';
import { TextField } from '../form/TextField';

const RECURRENCE_OPTIONS = buildOptions(RECURRENCES, RECURRENCE_LABELS);
const BASIS_OPTIONS = buildOptions(RECURRENCE_BASES, {
  due: 'The due date',
  completion: 'The day I finish it',
});

export function RecurrenceFields({ form }: Pick<TaskFormController, 'form'>): ReactElement {
  const { control, setValue } = form;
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
      {recurrence !== 'none' && (
        <ChipField
          control={control}
          name="recurrenceBasis"
          label="Repeat from"
          options={BASIS_OPTIONS}
        />
      )}
      <MileageFields form={form} />
    </>
  );
}
