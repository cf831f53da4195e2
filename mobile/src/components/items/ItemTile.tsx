import type { Item } from '@gable/domain';
import type { ReactElement } from 'react';

import { getItemAppearance } from '../../styles/appearance';
import { IconTile } from '../ui/IconTile';

interface ItemTileProps {
  item: Item;
  size?: number;
}

/** The picture of an item in its row and on its detail. */
export function ItemTile({ item, size }: ItemTileProps): ReactElement {
  return <IconTile {...getItemAppearance(item)} size={size} />;
}
