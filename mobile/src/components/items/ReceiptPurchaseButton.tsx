import { formatAmount } from '@gable/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrency } from '../../hooks/core/useOpenHome';
import { useItemDocuments } from '../../hooks/documents/useItemDocuments';
import type { ItemFormController } from '../../hooks/items/useItemForm';
import { formatAmountInput, USER_EDIT_OPTIONS } from '../../utils/formValues';
import { FilledButton } from '../buttons/FilledButton';

/** Fills an empty price and date from the item's receipt. Opt-in, because it may be a repair's. */
export function ReceiptPurchaseButton({
  form,
  itemId,
}: Pick<ItemFormController, 'form' | 'itemId'>): ReactElement | null {
  const currency = useCurrency();
  const priceText = useWatch({ control: form.control, name: 'purchasePriceCents' });
  // The documents are newest first, and the purchase precedes any repair.
  const receipt = useItemDocuments(itemId)
    .filter(({ type, amountCents }) => type === 'receipt' && amountCents)
    .at(-1);
  if (priceText !== '' || !receipt?.amountCents) return null;
  const { amountCents, docDate } = receipt;

  function fillPurchase(): void {
    form.setValue('purchasePriceCents', formatAmountInput(amountCents), USER_EDIT_OPTIONS);
    if (!form.getValues('purchaseDate')) form.setValue('purchaseDate', docDate, USER_EDIT_OPTIONS);
  }

  return (
    <FilledButton
      variant="secondary"
      icon="receipt-text-outline"
      label={`Use its ${formatAmount(amountCents, currency)} receipt`}
      onPress={fillPurchase}
    />
  );
}
