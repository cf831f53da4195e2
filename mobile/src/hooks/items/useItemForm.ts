import {
  ITEM_DEFAULTS,
  type ItemCategory,
  itemFieldsSchema,
  listSpecs,
  shortTextSchema,
} from '@gable/domain';
import { z } from 'zod';

import type { RouteParams } from '../../navigation/routes';
import { createAmountInputSchema, formatAmountInput } from '../../utils/formValues';
import { useHome } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';
import { useRecordDraft } from '../form/useRecordDraft';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';
import { useCatalogCategory } from '../maintenance/useCatalogCategory';
import { useOfferItemTasks } from '../maintenance/useItemSuggestion';

/** Turns label and value rows into an item's specs. An empty row is dropped. */
const specRowsSchema = z
  .array(z.object({ label: shortTextSchema, value: shortTextSchema }))
  .superRefine((rows, context) => {
    rows.forEach(({ label, value }, index) => {
      const path = [index, 'label'];
      if (label === '' && value !== '') {
        context.addIssue({ code: 'custom', path, message: 'Enter a label.' });
      } else if (label !== '' && rows.findIndex((row) => row.label === label) < index) {
        context.addIssue({ code: 'custom', path, message: 'Already used above.' });
      }
    });
  })
  .transform((rows) =>
    Object.fromEntries(rows.filter((row) => row.label !== '').map((row) => [row.label, row.value])),
  )
  .pipe(itemFieldsSchema.shape.specs);

const itemFormSchema = z.object({
  ...itemFieldsSchema.shape,
  purchasePriceCents: createAmountInputSchema(itemFieldsSchema.shape.purchasePriceCents),
  specs: specRowsSchema,
});

export interface ItemFormController extends FormController<typeof itemFormSchema> {
  itemId: string;
}

function getDefaultCategory(isCar: boolean, isPart: boolean): ItemCategory {
  if (isCar) return 'vehicle_part';
  return isPart ? 'part' : 'appliance';
}

export function useItemForm({
  itemId,
  parentItemId,
  initialName = '',
}: RouteParams['ItemForm']): ItemFormController {
  const home = useHome();
  const saveEdits = useSaveEdits();
  const offerItemTasks = useOfferItemTasks();
  const { recordId, initialRecord, buildEdits } = useRecordDraft('items', itemId);
  const fields = initialRecord ?? {
    ...ITEM_DEFAULTS,
    name: initialName,
    category: getDefaultCategory(home.kind === 'car', parentItemId !== undefined),
    parentItemId: parentItemId ?? null,
  };
  const form = useSchemaForm(itemFormSchema, {
    ...fields,
    purchasePriceCents: formatAmountInput(fields.purchasePriceCents),
    specs: listSpecs(fields),
  });

  useCatalogCategory(form, initialRecord || parentItemId ? null : fields.category);

  return {
    form,
    itemId: recordId,
    saveValues: async (values) => {
      await saveEdits(buildEdits(values));
      if (!initialRecord) offerItemTasks(recordId);
    },
  };
}
