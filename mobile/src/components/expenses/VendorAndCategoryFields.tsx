import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useContractorSuggestion } from '../../hooks/expenses/useContractorSuggestion';
import type { ExpenseFormController } from '../../hooks/expenses/useExpenseForm';
import { useVendorSuggestions } from '../../hooks/expenses/useVendorSuggestions';
import { EXPENSE_CATEGORY_OPTIONS } from '../../utils/expenseLabels';
import { USER_EDIT_OPTIONS } from '../../utils/formValues';
import { ChipField } from '../form/ChipField';
import { TextField } from '../form/TextField';
import { SuggestionChips } from '../ui/ChipRow';

interface VendorAndCategoryFieldsProps extends Pick<ExpenseFormController, 'form'> {
  /** The form opened with a chosen category, which no vendor may replace. */
  hasInitialCategory: boolean;
}

export function VendorAndCategoryFields({
  form,
  hasInitialCategory,
}: VendorAndCategoryFieldsProps): ReactElement {
  const { control } = form;
  const { vendors, stopSuggestingCategory } = useVendorSuggestions(form, hasInitialCategory);
  useContractorSuggestion(form);
  const category = useWatch({ control, name: 'category' });

  return (
    <>
      <TextField
        control={control}
        name="vendor"
        label="Vendor"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SuggestionChips
        suggestions={vendors}
        onSelect={(vendor) => form.setValue('vendor', vendor, USER_EDIT_OPTIONS)}
      />
      <ChipField
        control={control}
        name="category"
        label="Category"
        options={EXPENSE_CATEGORY_OPTIONS}
        hint={category === 'capital_improvement' ? 'Adds to your cost basis.' : undefined}
        onValueChange={stopSuggestingCategory}
      />
    </>
  );
}
