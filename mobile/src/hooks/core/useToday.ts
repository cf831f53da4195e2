import { type CalendarDate, toCalendarDate } from '@gable/domain';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getLocalDate(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Timers do not run in the background, so the date is also read on foreground. */
function subscribeToDateChanges(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    listener();
    clearTimeout(timer);
    const nextMidnightMs = new Date().setHours(24, 0, 0, 0);
    timer = setTimeout(notifyAndReschedule, nextMidnightMs - Date.now());
  }

  notifyAndReschedule();
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const TodayContext = createContext<CalendarDate>(getLocalDate());

/** The value for `TodayContext`. */
export function useLocalDate(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChanges, getLocalDate);
}

/** The phone's local date, which updates at midnight and on foreground. */
export function useToday(): CalendarDate {
  return useContext(TodayContext);
}
