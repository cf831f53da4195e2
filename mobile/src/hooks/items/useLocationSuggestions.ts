import { foldText, groupByKey } from '@gable/domain';
import { useMemo } from 'react';

import { useRecords } from '../core/useOpenHome';

const MAX_SUGGESTION_COUNT = 8;

/** The home's most used locations that complete `typedText`. */
export function useLocationSuggestions(typedText: string): string[] {
  const items = useRecords('items');
  const locationsByUse = useMemo(
    () =>
      [...groupByKey(items, (item) => item.location)]
        .sort(([, leftItems], [, rightItems]) => rightItems.length - leftItems.length)
        .flatMap(([location]) => location ?? []),
    [items],
  );
  const foldedText = foldText(typedText.trim());
  return locationsByUse
    .filter((location) => location !== typedText && foldText(location).includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
