import { type HomeState, isSharedByOwner, type Member, sortByText } from '@gable/domain';
import { useState } from 'react';

import { deleteHome } from '../../services/api/homesApi';
import { transferOwnership } from '../../services/api/membersApi';
import { requestHomeRemoval } from '../../services/session/requestHomeRemoval';
import { waitUntilHomeSynced } from '../../services/sync/waitUntilHomeSynced';
import { useProfile } from '../auth/useProfile';
import { useAccount, useAccountState, useFeedback, useSessionManager } from '../core/contexts';

/** What deleting the account does to one of its homes. */
export type HomeOutcome =
  { type: 'delete' } | { type: 'leave' } | { type: 'transfer'; newOwner: Member };

export interface AffectedHome {
  homeState: HomeState;
  /** The account owns the home and it has other members, so the user chooses the outcome. */
  isShared: boolean;
  /** Undefined until it is chosen. */
  outcome: HomeOutcome | undefined;
}

interface AccountDeletion {
  affectedHomes: AffectedHome[];
  chooseOutcome: (homeId: string, outcome: HomeOutcome) => void;
  /** Carries out the chosen outcomes, and deletes the account. */
  deleteAccount: () => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const sessionManager = useSessionManager();
  const account = useAccount();
  const profile = useProfile();
  const homes = useAccountState((state) => state.homes);
  const { showSnackbar } = useFeedback();
  const [chosenOutcomes, setChosenOutcomes] = useState<Record<string, HomeOutcome>>({});

  const affectedHomes = sortByText([...homes.values()], ({ home }) => home.name).map(
    (homeState): AffectedHome => {
      const { id, ownerId } = homeState.home;
      return isSharedByOwner(homeState, profile.id)
        ? { homeState, isShared: true, outcome: chosenOutcomes[id] }
        : {
            homeState,
            isShared: false,
            outcome: { type: ownerId === profile.id ? 'delete' : 'leave' },
          };
    },
  );

  async function applyChosenOutcomes(): Promise<void> {
    for (const { homeState, isShared, outcome } of affectedHomes) {
      const { home } = homeState;
      // An earlier attempt has transferred or deleted the home.
      if (account.store.getState().homes.get(home.id)?.home.ownerId !== profile.id) continue;
      if (outcome?.type === 'transfer') {
        await transferOwnership(account.api, outcome.newOwner.membershipId);
      } else if (isShared && outcome?.type === 'delete') {
        await requestHomeRemoval(account, home.id, () => deleteHome(account.api, home));
      }
    }
  }

  async function deleteAccount(): Promise<void> {
    await account.syncLoop.refreshAll();
    // Every wait can fail, so all of them precede the first irreversible request.
    for (const { homeState, outcome } of affectedHomes) {
      const includesUploads = outcome?.type !== 'delete';
      await waitUntilHomeSynced(account, homeState.home.id, { includesUploads });
    }
    await applyChosenOutcomes();
    await sessionManager.deleteAccount();
    showSnackbar('Your account was deleted');
  }

  return {
    affectedHomes,
    chooseOutcome: (homeId, outcome) => setChosenOutcomes({ ...chosenOutcomes, [homeId]: outcome }),
    deleteAccount,
  };
}
