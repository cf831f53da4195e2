import { getDefaultOdometerUnit, homeFieldsSchema } from '@gable/domain';

import { useHomeDraft } from './useHomeDraft';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  formatAmountInput,
  formatIntegerInput,
} from '../../utils/formValues';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const { shape } = homeFieldsSchema;

const carFormSchema = homeFieldsSchema
  .pick({
    name: true,
    make: true,
    model: true,
    plate: true,
    vin: true,
    odometerUnit: true,
    country: true,
    purchaseDate: true,
  })
  .extend({
    year: createIntegerInputSchema(shape.year),
    odometer: createIntegerInputSchema(shape.odometer),
    purchasePriceCents: createAmountInputSchema(shape.purchasePriceCents),
  })
  .strip();

interface CarFormController extends FormController<typeof carFormSchema> {
  leaveForm: () => void;
}

export function useCarForm(homeId: string | undefined): CarFormController {
  const { initialFields, saveHome, leaveForm } = useHomeDraft('car', homeId);
  const form = useSchemaForm(carFormSchema, {
    ...initialFields,
    year: formatIntegerInput(initialFields.year),
    odometer: formatIntegerInput(initialFields.odometer),
    odometerUnit: initialFields.odometerUnit ?? getDefaultOdometerUnit(initialFields.country),
    purchasePriceCents: formatAmountInput(initialFields.purchasePriceCents),
  });
  return { form, leaveForm, saveValues: (fields) => saveHome(fields) };
}
