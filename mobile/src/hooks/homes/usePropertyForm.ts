import {
  buildCreateEdit,
  buildUpdateEdit,
  checkPostalCode,
  type Edit,
  homeFieldsSchema,
  type Unit,
  unitFieldsSchema,
} from '@gable/domain';
import { z } from 'zod';

import { useHomeDraft } from './useHomeDraft';
import { createAmountInputSchema, formatAmountInput } from '../../utils/formValues';
import { type FormController, useSchemaForm } from '../form/useSchemaForm';

const unitRowSchema = z.object({ unitId: z.string(), label: z.string().trim() });

const propertyFormSchema = homeFieldsSchema
  .pick({
    name: true,
    propertyType: true,
    country: true,
    addressLine: true,
    city: true,
    region: true,
    postal: true,
    purchaseDate: true,
  })
  .extend({
    purchasePriceCents: createAmountInputSchema(homeFieldsSchema.shape.purchasePriceCents),
    units: z.array(unitRowSchema),
  })
  .strip()
  .superRefine(checkPostalCode)
  .superRefine(({ propertyType, units }, context) => {
    // Other types hide the unit rows, where an error could not be seen.
    if (propertyType !== 'multifamily') return;
    for (const { path, message } of z.array(unitFieldsSchema.strip()).safeParse(units).error
      ?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['units', ...path], message });
    }
  });

export interface PropertyFormController extends FormController<typeof propertyFormSchema> {
  leaveForm: () => void;
}

function buildUnitEdits(initialUnits: Unit[], rows: z.output<typeof unitRowSchema>[]): Edit[] {
  const deletions = initialUnits
    .filter((unit) => !rows.some((row) => row.unitId === unit.id))
    .map((unit): Edit => ({ type: 'delete', table: 'units', recordId: unit.id }));
  const changes = rows.flatMap(({ unitId, label }) => {
    const unit = initialUnits.find(({ id }) => id === unitId);
    if (!unit) return [buildCreateEdit('units', unitId, { label })];
    return unit.label === label ? [] : [buildUpdateEdit('units', unitId, { label })];
  });
  return [...deletions, ...changes];
}

export function usePropertyForm(homeId: string | undefined): PropertyFormController {
  const { initialFields, initialUnits, saveHome, leaveForm } = useHomeDraft('property', homeId);
  const form = useSchemaForm(propertyFormSchema, {
    ...initialFields,
    propertyType: initialFields.propertyType ?? 'house',
    purchasePriceCents: formatAmountInput(initialFields.purchasePriceCents),
    units: initialUnits.map(({ id, label }) => ({ unitId: id, label })),
  });

  return {
    form,
    leaveForm,
    // Changing the type keeps the stored units, so changing it back loses nothing.
    saveValues: ({ units, ...fields }) =>
      saveHome(
        fields,
        fields.propertyType === 'multifamily' ? buildUnitEdits(initialUnits, units) : [],
      ),
  };
}
