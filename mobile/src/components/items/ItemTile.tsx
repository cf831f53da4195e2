import type { Item } from '@gable/domain';
import type { ReactElement } from 'react';

import { useItemPhotos } from '../../hooks/documents/useItemDocuments';
import { getItemAppearance } from '../../styles/appearance';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { getTileRadius, IconTile } from '../ui/IconTile';

interface ItemTileProps {
  item: Item;
  size?: number;
}

/** An item's newest photo, or else its icon, in its row and on its detail. */
export function ItemTile({ item, size = 40 }: ItemTileProps): ReactElement {
  const [photo] = useItemPhotos(item.id);
  const appearance = getItemAppearance(item);
  if (!photo) return <IconTile {...appearance} size={size} />;
  return (
    <DocumentThumbnail
      document={photo}
      appearance={appearance}
      style={{ width: size, height: size, borderRadius: getTileRadius(size) }}
    />
  );
}
