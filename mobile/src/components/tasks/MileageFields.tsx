import { formatDistance, getOdometerUnit, type Home } from '@gable/domain';
import type { ReactElement } from 'react';

import { useHome } from '../../hooks/core/useOpenHome';
import type { TaskFormController } from '../../hooks/tasks/useTaskForm';
import { FieldPair } from '../form/FieldPair';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';

function describeOdometer(car: Home): string {
  return car.odometer === null
    ? 'Add the odometer reading on the Dashboard.'
    : `The odometer reads ${formatDistance(car.odometer, car)}.`;
}

/** The distance fields of a car's task. A property has none. */
export function MileageFields({
  form: { control },
}: Pick<TaskFormController, 'form'>): ReactElement | null {
  const home = useHome();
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
