import { homeFieldsSchema } from '@gable/domain';
import { useState } from 'react';
import { z } from 'zod';

import {
  createAmountInputSchema,
  formatAmountInput,
  pickChangedFields,
} from '../../utils/formValues';
import { useHome } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = homeFieldsSchema;

const purchaseFormSchema = z.object({
  purchasePriceCents: createAmountInputSchema(shape.purchasePriceCents),
  purchaseDate: shape.purchaseDate,
});

export function usePurchasePriceForm(): FormController<typeof purchaseFormSchema> {
  const [initialHome] = useState(useHome());
  const saveEdits = useSaveEdits();
  const form = useSchemaForm(purchaseFormSchema, {
    purchasePriceCents: formatAmountInput(initialHome.purchasePriceCents),
    purchaseDate: initialHome.purchaseDate,
  });

  return {
    form,
    saveValues: (values) =>
      saveEdits([{ type: 'updateHome', fields: pickChangedFields(initialHome, values) }]),
  };
}
