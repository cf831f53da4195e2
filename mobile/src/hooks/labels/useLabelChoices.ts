import {
  describeRecurrence,
  formatDate,
  itemMatcher,
  joinParts,
  parseSearchTerms,
  sortByText,
  taskMatcher,
} from '@gable/domain';
import { useMemo } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import { type Appearance, getItemAppearance, TASK_APPEARANCE } from '../../styles/appearance';
import { buildLocationGroups } from '../../utils/itemLabels';
import { useHome, useRecordMap, useRecords } from '../core/useOpenHome';

export type LabelTable = 'items' | 'tasks';

export interface LabelChoice {
  id: string;
  title: string;
  detail: string;
  getAppearance: () => Appearance;
  isMatch: (terms: readonly string[]) => boolean;
}

function useItemGroups(): ListGroup<LabelChoice>[] {
  const liveItems = useRecords('items');
  const items = useRecordMap('items');
  const units = useRecordMap('units');

  return useMemo(() => {
    const groups = buildLocationGroups(
      sortByText(liveItems, (item) => item.name),
      { items, units },
    );
    return groups.map((group) => ({
      title: group.title,
      rows: group.rows.map((item) => ({
        id: item.id,
        title: item.name,
        detail: joinParts([item.brand, item.model], ' '),
        getAppearance: () => getItemAppearance(item),
        isMatch: (terms) => itemMatcher.isMatch(item, terms),
      })),
    }));
  }, [items, liveItems, units]);
}

function useTaskGroups(): ListGroup<LabelChoice>[] {
  const tasks = useRecords('tasks');
  const home = useHome();

  return useMemo(() => {
    const openTasks = tasks.filter((task) => task.status === 'open');
    const rows = sortByText(openTasks, (task) => task.title).map((task): LabelChoice => ({
      id: task.id,
      title: task.title,
      detail: joinParts([describeRecurrence(task, home), task.due && formatDate(task.due)]),
      getAppearance: () => TASK_APPEARANCE,
      isMatch: (terms) => taskMatcher.isMatch(task, terms),
    }));
    return [{ title: '', rows }];
  }, [home, tasks]);
}

/** The items by location, or the open tasks, that match `query`. */
export function useLabelChoices(table: LabelTable, query: string): ListGroup<LabelChoice>[] {
  const groups = { items: useItemGroups(), tasks: useTaskGroups() }[table];

  return useMemo(() => {
    const terms = parseSearchTerms(query);
    return groups.map((group) => ({
      ...group,
      rows: group.rows.filter((row) => row.isMatch(terms)),
    }));
  }, [query, groups]);
}
