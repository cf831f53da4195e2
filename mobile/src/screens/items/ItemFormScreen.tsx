import { ITEM_CATEGORIES, ITEM_CATEGORY_LABELS } from '@gable/domain';
import type { ReactElement } from 'react';

import { Section } from '../../components/data/Section';
import { AmountField } from '../../components/form/AmountField';
import { DatePickerField } from '../../components/form/DatePickerField';
import { FieldPair } from '../../components/form/FieldPair';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { UnitField } from '../../components/homes/UnitField';
import { LocationField } from '../../components/items/LocationField';
import { ParentItemField } from '../../components/items/ParentItemField';
import { ReceiptPurchaseButton } from '../../components/items/ReceiptPurchaseButton';
import { SpecFields } from '../../components/items/SpecFields';
import { NameplateScanner } from '../../components/scan/NameplateScanner';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { useItemForm } from '../../hooks/items/useItemForm';
import type { RouteProps } from '../../navigation/routes';
import { buildOptions } from '../../utils/options';

const CATEGORY_OPTIONS = buildOptions(ITEM_CATEGORIES, ITEM_CATEGORY_LABELS);

export function ItemFormScreen({ route: { params } }: RouteProps<'ItemForm'>): ReactElement {
  const { form, itemId, saveValues } = useItemForm(params);
  const { control } = form;
  const currency = useCurrency();
  const isNew = params.itemId === undefined;
  const noun = params.parentItemId ? 'part' : 'item';

  return (
    <FormScreen
      title={isNew ? `Add ${noun}` : 'Edit item'}
      saveLabel={`Save ${noun}`}
      form={form}
      onSave={saveValues}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        nextName="location"
        autoFocus={isNew && !params.initialName}
      />
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <UnitField control={control} name="unitId" label="Unit" />
      <LocationField form={form} />
      <FieldPair>
        <TextField
          control={control}
          name="brand"
          label="Brand"
          autoCapitalize="words"
          nextName="model"
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          autoCapitalize="characters"
          autoCorrect={false}
          nextName="serial"
        />
      </FieldPair>
      <TextField
        control={control}
        name="serial"
        label="Serial number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NameplateScanner form={form} />
      <SpecFields form={form} />
      <Section title="Purchase and warranty">
        <FieldPair>
          <DatePickerField control={control} name="purchaseDate" label="Bought" />
          <AmountField
            control={control}
            name="purchasePriceCents"
            label="Price"
            currency={currency}
          />
        </FieldPair>
        <ReceiptPurchaseButton form={form} itemId={itemId} />
        <DatePickerField control={control} name="warrantyEnd" label="Warranty ends" />
        <TextField
          control={control}
          name="reorderUrl"
          label="Reorder link"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <Section title="More details">
        <ParentItemField form={form} itemId={itemId} />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Section>
    </FormScreen>
  );
}
