import { TASK_DEFAULTS, taskFieldsSchema } from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import { createIntegerInputSchema, formatIntegerInput } from '../../utils/formValues';
import { useSaveEdits } from '../core/useRecordActions';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = taskFieldsSchema;

const taskFormSchema = z.object({ ...shape, interval: createIntegerInputSchema(shape.interval) });

export type TaskFormController = FormController<typeof taskFormSchema>;

export function useTaskForm({
  taskId,
  initialFields,
}: RouteParams['TaskForm']): TaskFormController {
  const saveEdits = useSaveEdits();
  const { initialRecord, buildEdits } = useRecordDraft('tasks', taskId);
  const fields = initialRecord ?? { ...TASK_DEFAULTS, title: '', ...initialFields };
  const form = useSchemaForm(taskFormSchema, {
    ...fields,
    interval: formatIntegerInput(fields.interval),
  });

  return { form, saveValues: (values) => saveEdits(buildEdits(values)) };
}
