import { type DueEntry, listDueEntries } from '@gable/domain';
import { useMemo } from 'react';

import { useAccountState } from '../core/contexts';

/** Everything that the user is reminded of, in all of their homes. */
export function useDueEntries(): DueEntry[] {
  const homes = useAccountState((state) => state.homes);
  const userId = useAccountState((state) => state.profile.id);
  return useMemo(() => listDueEntries(homes.values(), userId), [homes, userId]);
}
