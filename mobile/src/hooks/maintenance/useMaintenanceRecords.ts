import type { MaintenanceRecords } from '@gable/domain';
import { useMemo } from 'react';

import { useHomeState, useRecordMap } from '../core/useOpenHome';

export function useMaintenanceRecords(): MaintenanceRecords {
  const homeKind = useHomeState((state) => state.home.kind);
  const items = useRecordMap('items');
  const tasks = useRecordMap('tasks');
  return useMemo(() => ({ homeKind, items, tasks }), [homeKind, items, tasks]);
}
