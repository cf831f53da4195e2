import type { Item } from '@gable/domain';
import type { ReactElement } from 'react';

import { useOpenLink } from '../../hooks/core/useOpenLink';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export function ReorderLinkCard({ item: { reorderUrl } }: { item: Item }): ReactElement | null {
  const openLink = useOpenLink();
  if (reorderUrl === null) return null;

  const hostName = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(reorderUrl)?.[1];
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="cart-outline" tone="accent" />}
        title="Reorder"
        subtitle={hostName}
        value={<Icon name="open-in-new" size={20} tone="accent" />}
        onPress={() => openLink(reorderUrl)}
      />
    </RowCard>
  );
}
