import {
  buildMaintenancePlan,
  buildPlanEdits,
  findItemSuggestion,
  findLiveRecord,
  formatCount,
  joinParts,
  listChecklistSuggestions,
  type MaintenanceRecords,
  type MaintenanceSuggestion,
  needsNewItem,
  type PlannedEntry,
  sumValues,
} from '@gable/domain';
import { useState } from 'react';

import { useMaintenanceRecords } from './useMaintenanceRecords';
import { useToggledNames } from './useToggledNames';
import type { RouteParams } from '../../navigation/routes';
import { useFeedback, useServices } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { useHome } from '../core/useOpenHome';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { useSaveEdits } from '../core/useRecordActions';
import { useToday } from '../core/useToday';

type ReviewParams = RouteParams['MaintenanceReview'];

interface MaintenanceReview {
  plan: PlannedEntry[];
  excludedTitles: string[];
  toggleTask: (title: string) => void;
  /** "2 items and 3 tasks"; empty when nothing would be added. */
  summary: string;
  submission: PendingAction;
}

function listSuggestions(
  params: ReviewParams,
  records: MaintenanceRecords,
): MaintenanceSuggestion[] {
  if ('entryNames' in params) {
    return listChecklistSuggestions(records).filter(({ entry }) =>
      params.entryNames.includes(entry.name),
    );
  }
  const item = findLiveRecord(records.items, params.itemId);
  const suggestion = item && findItemSuggestion(item, records);
  return suggestion ? [suggestion] : [];
}

function summarizePlan(plan: PlannedEntry[]): string {
  const itemCount = plan.filter(needsNewItem).length;
  const taskCount = sumValues(plan, (entry) => entry.tasks.length);
  return joinParts(
    [
      itemCount > 0 && formatCount(itemCount, 'item'),
      taskCount > 0 && formatCount(taskCount, 'task'),
    ],
    ' and ',
  );
}

export function useMaintenanceReview(params: ReviewParams): MaintenanceReview {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { showSnackbar } = useFeedback();
  const saveEdits = useSaveEdits();
  const home = useHome();
  const today = useToday();
  const records = useMaintenanceRecords();
  // Computed once, so that the saved plan is the one that the user reviewed.
  const [plan] = useState(() =>
    buildMaintenancePlan(listSuggestions(params, records), home, today),
  );
  const [excludedTitles, toggleTask] = useToggledNames();
  const selectedPlan = plan.map((entry) => ({
    ...entry,
    tasks: entry.tasks.filter((task) => !excludedTitles.includes(task.title)),
  }));
  const summary = summarizePlan(selectedPlan);

  const submission = usePendingAction(async () => {
    // A second tap can arrive during the closing transition.
    if (!navigation.isFocused()) return;
    await saveEdits(buildPlanEdits(selectedPlan, createId));
    const screenCount = 'entryNames' in params ? 2 : 1;
    navigation.pop(screenCount);
    showSnackbar(`Added ${summary}`);
  });

  return { plan, excludedTitles, toggleTask, summary, submission };
}
