import { createMatcher } from './matcher';
import { type Item, ITEM_CATEGORY_LABELS } from '../models/item';
import { formatSpecLabel } from '../rules/inventory';
import { formatPlainAmount } from '../rules/money';

function formatOptionalAmount(cents: number | null): string | null {
  return cents === null ? null : formatPlainAmount(cents);
}

export const itemMatcher = createMatcher<Item>((item) => [
  item.name,
  item.brand,
  item.model,
  item.serial,
  item.location,
  ...Object.entries(item.specs).map(([label, value]) => `${formatSpecLabel(label)}: ${value}`),
  item.notes,
  ITEM_CATEGORY_LABELS[item.category],
  item.reorderUrl,
  item.purchaseDate,
  item.warrantyEnd,
  formatOptionalAmount(item.purchasePriceCents),
]);
