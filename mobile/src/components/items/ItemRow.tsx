import { ITEM_CATEGORY_LABELS, type Item, joinParts, listSpecs } from '@gable/domain';
import type { ReactElement, ReactNode } from 'react';

import { ItemTile } from './ItemTile';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useOpenLink } from '../../hooks/core/useOpenLink';
import { getItemAppearance } from '../../styles/appearance';
import { TextButton } from '../buttons/TextButton';
import { ListRow } from '../data/ListRow';
import type { TextBadgeProps } from '../ui/TextBadge';

interface ItemRowProps {
  item: Item;
  /** Follows the brand and model in the second line. */
  detail?: string;
  /** A badge or an amount. Without one the row ends in its reorder link or a chevron. */
  value?: ReactNode;
}

export function buildCategoryBadge(item: Item): TextBadgeProps {
  return { label: ITEM_CATEGORY_LABELS[item.category], tone: getItemAppearance(item).tone };
}

export function ItemRow({ item, detail, value }: ItemRowProps): ReactElement {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const reorderUrl = value ? null : item.reorderUrl;
  const description =
    joinParts([item.brand, item.model], ' ') || listSpecs(item).find((spec) => spec.value)?.value;

  return (
    <ListRow
      leading={<ItemTile item={item} />}
      title={item.name}
      subtitle={joinParts([description, detail])}
      value={value}
      hasChevron={!value && !reorderUrl}
      trailingControl={
        reorderUrl && (
          <TextButton
            label="Reorder"
            accessibilityLabel={`Reorder ${item.name}`}
            trailingIcon="open-in-new"
            onPress={() => openLink(reorderUrl)}
          />
        )
      }
      onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
    />
  );
}
