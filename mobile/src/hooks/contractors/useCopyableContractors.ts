import { type Contractor, foldText, listLiveRecords } from '@gable/domain';
import { useMemo } from 'react';

import { useAccountState } from '../core/contexts';
import { useRecords } from '../core/useOpenHome';

/** The contractors of the user's other homes whose names the open home does not have yet. */
export function useCopyableContractors(): (Contractor & { homeName: string })[] {
  const homes = useAccountState((state) => state.homes);
  const ownContractors = useRecords('contractors');

  return useMemo(() => {
    const ownNames = new Set(ownContractors.map(({ name }) => foldText(name)));
    return [...homes.values()].flatMap(({ home, records }) =>
      listLiveRecords(records.contractors)
        .filter(({ name }) => !ownNames.has(foldText(name)))
        .map((contractor) => ({ ...contractor, homeName: home.name })),
    );
  }, [homes, ownContractors]);
}
