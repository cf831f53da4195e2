import { groupByKey, listChecklistSuggestions, type MaintenanceSuggestion } from '@gable/domain';
import { useMemo } from 'react';

import { useMaintenanceRecords } from './useMaintenanceRecords';

function getSectionTitle({ entry }: MaintenanceSuggestion): string {
  switch (entry.category) {
    case null:
      return 'Regular chores';
    case 'system':
      return 'Systems';
    case 'vehicle_part':
      return 'Parts and fluids';
    default:
      return 'Appliances and equipment';
  }
}

export function useChecklistSections(): [title: string, suggestions: MaintenanceSuggestion[]][] {
  const records = useMaintenanceRecords();
  return useMemo(
    () => [...groupByKey(listChecklistSuggestions(records), getSectionTitle)],
    [records],
  );
}
