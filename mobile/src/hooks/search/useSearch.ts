import {
  formatInteger,
  parseSearchTerms,
  searchHome,
  type SearchResult,
  type SearchTable,
  sumValues,
} from '@gable/domain';
import { useMemo, useState } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import type { LabeledOption } from '../../utils/options';
import { useHomeState } from '../core/useOpenHome';

const GROUP_TITLES: Record<SearchTable, string> = {
  items: 'Items',
  tasks: 'Tasks',
  documents: 'Documents',
  expenses: 'Expenses',
  contractors: 'Contractors',
  projects: 'Projects',
  serviceEvents: 'Service history',
};

/** The rows of each group while several groups are shown. */
const PREVIEW_ROW_COUNT = 3;

interface Search {
  terms: string[];
  groups: ListGroup<SearchResult>[];
  /** Empty unless several tables have results. The value null shows all of them. */
  tableOptions: LabeledOption<SearchTable | null>[];
  table: SearchTable | null;
  setTable: (table: SearchTable | null) => void;
}

export function useSearch(query: string): Search {
  const records = useHomeState((state) => state.records);
  const [chosenTable, setTable] = useState<SearchTable | null>(null);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const allGroups = useMemo(() => searchHome(records, terms), [records, terms]);

  const chosenGroup = allGroups.find((group) => group.table === chosenTable);
  const shownGroups = chosenGroup ? [chosenGroup] : allGroups;
  const groups = shownGroups.map(({ table, results }): ListGroup<SearchResult> => {
    const title = GROUP_TITLES[table];
    if (shownGroups.length === 1 || results.length <= PREVIEW_ROW_COUNT) {
      return { title, rows: results };
    }
    const label = `See all ${formatInteger(results.length)}`;
    return {
      title,
      rows: results.slice(0, PREVIEW_ROW_COUNT),
      action: { label, accessibilityLabel: `${label} in ${title}`, onPress: () => setTable(table) },
    };
  });

  const resultCount = sumValues(allGroups, (group) => group.results.length);
  const tableOptions = [
    { value: null, label: `All ${formatInteger(resultCount)}` },
    ...allGroups.map(({ table, results }) => ({
      value: table,
      label: `${GROUP_TITLES[table]} ${formatInteger(results.length)}`,
    })),
  ];

  return {
    terms,
    groups,
    tableOptions: allGroups.length > 1 ? tableOptions : [],
    table: chosenGroup?.table ?? null,
    setTable,
  };
}
