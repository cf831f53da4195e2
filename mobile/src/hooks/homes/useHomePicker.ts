import { type HomeState, sortByText } from '@gable/domain';

import { useAccount, useAccountState } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';

interface HomePicker {
  isLoading: boolean;
  properties: HomeState[];
  cars: HomeState[];
  selectHome: (homeId: string) => void;
}

export function useHomePicker(): HomePicker {
  const navigation = useAppNavigation();
  const account = useAccount();
  const homes = useAccountState((state) => state.homes);
  const hasHomeList = useAccountState((state) => state.hasHomeList);
  const openHomeId = useAccountState((state) => state.openHomeId);
  const sortedHomes = sortByText([...homes.values()], ({ home }) => home.name);

  function selectHome(homeId: string): void {
    if (homeId === openHomeId) navigation.popToTop();
    else account.openHome(homeId);
  }

  return {
    isLoading: !hasHomeList && homes.size === 0,
    properties: sortedHomes.filter(({ home }) => home.kind === 'property'),
    cars: sortedHomes.filter(({ home }) => home.kind === 'car'),
    selectHome,
  };
}
