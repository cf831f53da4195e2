import { formatShortDate, formatWeekday, groupEntriesByDay } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';

import { EmptyRow } from '../../components/data/EmptyRow';
import { GroupedList } from '../../components/data/GroupedList';
import { StackScreen } from '../../components/layout/StackScreen';
import { DueEntryRow } from '../../components/reminders/DueEntryRow';
import { ReminderControls } from '../../components/reminders/ReminderControls';
import { useToday } from '../../hooks/core/useToday';
import { useDueEntries } from '../../hooks/reminders/useDueEntries';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';

const LISTED_DAY_COUNT = 7;

/** The reminder settings, above the next days that have a reminder. */
export function RemindersScreen(): ReactElement {
  const isActive = useReminderSettings().status === 'on';
  const allEntries = useDueEntries();
  const today = useToday();

  const groups = useMemo(
    () =>
      groupEntriesByDay(allEntries, today, LISTED_DAY_COUNT).map(({ date, entries }) => ({
        title: date === today ? 'Today' : `${formatWeekday(date)}, ${formatShortDate(date, today)}`,
        rows: entries,
      })),
    [allEntries, today],
  );

  return (
    <StackScreen title="Reminders">
      <GroupedList
        header={
          <>
            <ReminderControls />
            {isActive && groups.length === 0 && (
              <EmptyRow
                icon="calendar-check-outline"
                title="No reminders coming up"
                message="Give a task a due date to get one."
              />
            )}
          </>
        }
        groups={isActive ? groups : []}
        renderRow={(entry) => <DueEntryRow entry={entry} />}
      />
    </StackScreen>
  );
}
