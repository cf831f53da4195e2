import { formatAmount, formatCount, type Item } from '@gable/domain';
import { memo, type ReactElement } from 'react';

import { buildCategoryBadge, ItemRow } from './ItemRow';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { Text } from '../ui/Text';
import { TextBadge } from '../ui/TextBadge';

interface ItemListRowProps {
  item: Item;
  partCount: number;
  /** Shows the purchase price, if there is one, in place of the category. */
  showsPrice: boolean;
}

/** A row of the Items tab. Memoized, so that a save renders only the row that it changed. */
export const ItemListRow = memo(function ItemListRow({
  item,
  partCount,
  showsPrice,
}: ItemListRowProps): ReactElement {
  const currency = useCurrency();
  return (
    <ItemRow
      item={item}
      detail={partCount > 0 ? formatCount(partCount, 'part') : undefined}
      value={
        showsPrice && item.purchasePriceCents !== null ? (
          <Text variant="amount">{formatAmount(item.purchasePriceCents, currency)}</Text>
        ) : (
          <TextBadge {...buildCategoryBadge(item)} />
        )
      }
    />
  );
});
