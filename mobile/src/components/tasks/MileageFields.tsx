import { formatDistance, getOdometerUnit, type Home } from '@gable/domain';
import { type ReactElement, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useHome } from '../../hooks/core/useOpenHome';
import type { TaskFormController } from '../../hooks/tasks/useTaskForm';
import { FieldFrame } from '../form/FieldFrame';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';

function describeOdometer(car: Home): string {
  return car.odometer === null
    ? 'Add the odometer reading on the Dashboard.'
    : `The odometer reads ${formatDistance(car.odometer, car)}.`;
}

/** The distance fields of a car's task. A property has none. */
export function MileageFields({
  form: { control, setValue },
}: Pick<TaskFormController, 'form'>): ReactElement | null {
  const home = useHome();
  const distanceText = useWatch({ control, name: 'odometerInterval' });
  const { defaultValues } = useFormState({ control });
  const hasNewDistance = distanceText !== '' && defaultValues?.odometerInterval === '';

  // The distance restarts at each completion, so by default the period restarts with it.
  useEffect(() => {
    if (hasNewDistance) setValue('recurrenceBasis', 'completion');
  }, [hasNewDistance, setValue]);

  if (home.kind !== 'car') return null;

  const unit = getOdometerUnit(home);
  return (
    <FieldFrame hint={`Due by date or distance, whichever comes first. ${describeOdometer(home)}`}>
      <FieldPair>
        <TextField
          control={control}
          name="odometerInterval"
          label="Repeat by distance"
          inputMode="numeric"
          suffix={unit}
          nextName="dueOdometer"
        />
        <TextField
          control={control}
          name="dueOdometer"
          label="Due at odometer"
          inputMode="numeric"
          suffix={unit}
        />
      </FieldPair>
    </FieldFrame>
  );
}
