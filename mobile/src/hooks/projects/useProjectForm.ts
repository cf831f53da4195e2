import { PROJECT_DEFAULTS, projectFieldsSchema } from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import { createAmountInputSchema, formatAmountInput } from '../../utils/formValues';
import { useSaveEdits } from '../core/useRecordActions';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

// The status follows the estimate and the date, so the form never sends it.
const { shape } = projectFieldsSchema.omit({ status: true });

const projectFormSchema = z.object({
  ...shape,
  estimateCents: createAmountInputSchema(shape.estimateCents),
});

export interface ProjectFormController extends FormController<typeof projectFormSchema> {
  projectId: string;
}

export function useProjectForm({
  projectId,
  initialFields,
}: RouteParams['ProjectForm']): ProjectFormController {
  const saveEdits = useSaveEdits();
  const { recordId, initialRecord, buildEdits } = useRecordDraft('projects', projectId);
  const fields = initialRecord ?? { ...PROJECT_DEFAULTS, title: '', ...initialFields };
  const form = useSchemaForm(projectFormSchema, {
    ...fields,
    estimateCents: formatAmountInput(fields.estimateCents),
  });

  return { form, projectId: recordId, saveValues: (values) => saveEdits(buildEdits(values)) };
}
