import { buildItemAppLink } from '@gable/domain';
import type { ReactElement } from 'react';

import { MessagePage } from '../public-pages/MessagePage';

const QR_ICON_PATH = 'M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 14h3v3h-3zM21 14v3M14 21h3M21 21h.01';

/** Built from the id alone, so it is the same whether or not the item exists. */
export function ItemLinkPage({ itemId }: { itemId: string }): ReactElement {
  return (
    <MessagePage
      iconPath={QR_ICON_PATH}
      title="This label opens in Gable"
      message="Only members of its home can see the item."
    >
      <a className="button" href={buildItemAppLink(itemId)}>
        Open in Gable
      </a>
      <p className="detail">If nothing happens, install Gable on this phone and try again.</p>
    </MessagePage>
  );
}
