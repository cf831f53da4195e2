import { parseItemLink } from '@gable/domain';

import { useIncomingLinks } from '../core/useIncomingLinks';
import { useOpenDestination } from '../core/useOpenDestination';

/** Opens the item of a label that was scanned with the phone's camera. */
export function useIncomingItemLinks(): void {
  const openDestination = useOpenDestination();

  useIncomingLinks((url) => {
    const itemId = parseItemLink(url);
    if (itemId !== null) openDestination({ type: 'itemLink', itemId });
  });
}
