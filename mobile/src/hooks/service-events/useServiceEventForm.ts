import { SERVICE_EVENT_DEFAULTS, serviceEventFieldsSchema } from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  formatAmountInput,
  formatIntegerInput,
} from '../../utils/formValues';
import { useSaveEdits } from '../core/useRecordActions';
import { useToday } from '../core/useToday';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = serviceEventFieldsSchema;

const serviceEventFormSchema = z.object({
  ...shape,
  costCents: createAmountInputSchema(shape.costCents),
  odometer: createIntegerInputSchema(shape.odometer),
});

export function useServiceEventForm({
  serviceEventId,
  initialFields,
}: RouteParams['ServiceEventForm']): FormController<typeof serviceEventFormSchema> {
  const today = useToday();
  const saveEdits = useSaveEdits();
  const { initialRecord, buildEdits } = useRecordDraft('serviceEvents', serviceEventId);
  const fields = initialRecord ?? {
    ...SERVICE_EVENT_DEFAULTS,
    description: '',
    date: today,
    ...initialFields,
  };
  const form = useSchemaForm(serviceEventFormSchema, {
    ...fields,
    costCents: formatAmountInput(fields.costCents),
    odometer: formatIntegerInput(fields.odometer),
  });

  return { form, saveValues: (values) => saveEdits(buildEdits(values)) };
}
