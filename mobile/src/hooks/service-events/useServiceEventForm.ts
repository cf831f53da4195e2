import { parseAmountCents, SERVICE_EVENT_DEFAULTS, serviceEventFieldsSchema } from '@gable/domain';
import { useWatch } from 'react-hook-form';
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
import { type ExpenseOffer, useExpenseOffer } from '../expenses/useExpenseOffer';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = serviceEventFieldsSchema;

const serviceEventFormSchema = z.object({
  ...shape,
  costCents: createAmountInputSchema(shape.costCents),
  odometer: createIntegerInputSchema(shape.odometer),
});

interface ServiceEventFormController extends FormController<typeof serviceEventFormSchema> {
  expenseOffer: ExpenseOffer;
}

export function useServiceEventForm({
  serviceEventId,
  initialFields,
}: RouteParams['ServiceEventForm']): ServiceEventFormController {
  const today = useToday();
  const saveEdits = useSaveEdits();
  const { recordId, initialRecord, buildEdits } = useRecordDraft('serviceEvents', serviceEventId);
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

  const [costText, date, contractorId, documentIds] = useWatch({
    control: form.control,
    name: ['costCents', 'date', 'contractorId', 'documentIds'],
  });
  const expenseOffer = useExpenseOffer(
    { id: recordId, costCents: parseAmountCents(costText), date, contractorId, documentIds },
    initialRecord,
  );

  return {
    form,
    expenseOffer,
    saveValues: (values) => saveEdits([...buildEdits(values), ...expenseOffer.buildEdits(values)]),
  };
}
