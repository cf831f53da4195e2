import { EXPENSE_DEFAULTS, expenseFieldsSchema, formatAmount } from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import { createAmountInputSchema, formatAmountInput } from '../../utils/formValues';
import { useFeedback } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { useCurrency, useHome } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';
import { useToday } from '../core/useToday';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = expenseFieldsSchema;

const expenseFormSchema = z.object({
  ...shape,
  amountCents: createAmountInputSchema(shape.amountCents),
});

export type ExpenseFormController = FormController<typeof expenseFormSchema>;

export function useExpenseForm({
  expenseId,
  initialFields,
}: RouteParams['ExpenseForm']): ExpenseFormController {
  const navigation = useAppNavigation();
  const home = useHome();
  const today = useToday();
  const currency = useCurrency();
  const saveEdits = useSaveEdits();
  const { showSnackbar } = useFeedback();
  const { recordId, initialRecord, buildEdits } = useRecordDraft('expenses', expenseId);
  const fields = initialRecord ?? {
    ...EXPENSE_DEFAULTS,
    date: today,
    category: home.kind === 'car' ? 'vehicle' : EXPENSE_DEFAULTS.category,
    ...initialFields,
  };
  const form = useSchemaForm(expenseFormSchema, {
    ...fields,
    amountCents: formatAmountInput(fields.amountCents),
  });

  return {
    form,
    saveValues: async (values) => {
      await saveEdits(buildEdits(values));
      if (initialRecord) return;
      // The screen underneath may not list the new expense.
      showSnackbar(`${formatAmount(values.amountCents, currency)} expense added`, [
        {
          label: 'View',
          onPress: () => navigation.navigate('ExpenseDetail', { expenseId: recordId }),
        },
      ]);
    },
  };
}
