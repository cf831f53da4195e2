import { type DueEntry, formatShortDate, sortDueEntries } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList, type ListGroup } from '../../components/data/GroupedList';
import { LoadingState } from '../../components/data/LoadingState';
import { StackScreen } from '../../components/layout/StackScreen';
import { DueEntryRow } from '../../components/reminders/DueEntryRow';
import { useAccountState } from '../../hooks/core/contexts';
import { useToday } from '../../hooks/core/useToday';
import { useDueEntries } from '../../hooks/reminders/useDueEntries';
import type { RouteProps } from '../../navigation/routes';

/** What one day's reminder is about, across all homes. */
export function DueListScreen({ navigation, route }: RouteProps<'DueList'>): ReactElement {
  const { date } = route.params;
  const today = useToday();
  const allEntries = useDueEntries();
  const isLoading = useAccountState((state) => state.loadingHomeIds.size > 0);

  const groups = useMemo((): ListGroup<DueEntry>[] => {
    const entries = sortDueEntries(allEntries.filter((entry) => entry.reminderDate === date));
    return [
      {
        title: 'Tasks',
        bandTone: date < today ? 'danger' : 'success',
        rows: entries.filter(({ kind }) => kind === 'task'),
      },
      {
        title: 'Ending soon',
        bandTone: 'warning',
        rows: entries.filter(({ kind }) => kind !== 'task'),
      },
    ];
  }, [allEntries, date, today]);

  return (
    <StackScreen title={`Due ${date === today ? 'today' : formatShortDate(date, today)}`}>
      {isLoading && groups.every(({ rows }) => rows.length === 0) ? (
        <LoadingState />
      ) : (
        <GroupedList
          groups={groups}
          renderRow={(entry) => <DueEntryRow entry={entry} dueListDate={date} />}
          emptyState={
            <EmptyState
              icon="check-all"
              title="Nothing left for this day"
              message="Everything in this reminder was finished or moved."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          }
        />
      )}
    </StackScreen>
  );
}
