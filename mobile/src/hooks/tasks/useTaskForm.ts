import { computeFirstDueOdometer, TASK_DEFAULTS, taskFieldsSchema } from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import { createIntegerInputSchema, formatIntegerInput } from '../../utils/formValues';
import { useHome } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = taskFieldsSchema;

const taskFormSchema = z.object({
  ...shape,
  interval: createIntegerInputSchema(shape.interval),
  dueOdometer: createIntegerInputSchema(shape.dueOdometer),
  odometerInterval: createIntegerInputSchema(shape.odometerInterval),
});

export type TaskFormController = FormController<typeof taskFormSchema>;

export function useTaskForm({
  taskId,
  initialFields,
}: RouteParams['TaskForm']): TaskFormController {
  const home = useHome();
  const saveEdits = useSaveEdits();
  const { initialRecord, buildEdits } = useRecordDraft('tasks', taskId);
  const fields = initialRecord ?? { ...TASK_DEFAULTS, title: '', ...initialFields };
  const form = useSchemaForm(taskFormSchema, {
    ...fields,
    interval: formatIntegerInput(fields.interval),
    dueOdometer: formatIntegerInput(fields.dueOdometer),
    odometerInterval: formatIntegerInput(fields.odometerInterval),
  });

  return {
    form,
    saveValues: (values) =>
      saveEdits(
        buildEdits({ ...values, dueOdometer: computeFirstDueOdometer(values, home.odometer) }),
      ),
  };
}
