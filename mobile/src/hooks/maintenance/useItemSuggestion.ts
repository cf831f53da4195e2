import {
  findItemSuggestion,
  formatCount,
  type Item,
  type MaintenanceSuggestion,
} from '@gable/domain';
import { useMemo } from 'react';

import { useMaintenanceRecords } from './useMaintenanceRecords';
import { useAccount, useFeedback } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { useHomeId } from '../core/useOpenHome';

export function useItemSuggestion(item: Item): MaintenanceSuggestion | undefined {
  const records = useMaintenanceRecords();
  return useMemo(() => findItemSuggestion(item, records), [item, records]);
}

/** Returns the function that offers, in a snackbar, the usual tasks of an item that was just saved. */
export function useOfferItemTasks(): (itemId: string) => void {
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const { showSnackbar } = useFeedback();
  const homeId = useHomeId();

  return (itemId) => {
    const state = store.getState().homes.get(homeId);
    const item = state?.records.items.get(itemId);
    if (!state || !item) return;
    const suggestion = findItemSuggestion(item, { homeKind: state.home.kind, ...state.records });
    if (!suggestion) return;
    showSnackbar(
      `${item.name} has ${formatCount(suggestion.missingTasks.length, 'suggested task')}`,
      [{ label: 'Review', onPress: () => navigation.navigate('MaintenanceReview', { itemId }) }],
    );
  };
}
