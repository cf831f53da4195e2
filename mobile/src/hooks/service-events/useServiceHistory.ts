import {
  formatAmount,
  getYear,
  groupByKey,
  isHiddenWithItem,
  listServiceHistory,
  type ServiceEvent,
  sumValues,
} from '@gable/domain';
import { useMemo } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import { useCurrency, useRecord, useRecordMap } from '../core/useOpenHome';

/** The service events of the open home and of all its items, newest first. */
export function useServiceHistory(): ServiceEvent[] {
  const serviceEvents = useRecordMap('serviceEvents');
  const items = useRecordMap('items');
  return useMemo(() => listServiceHistory(serviceEvents, items), [items, serviceEvents]);
}

/** Undefined when `eventId` is null, or the event or its item is deleted. */
export function useVisibleServiceEvent(eventId: string | null): ServiceEvent | undefined {
  const event = useRecord('serviceEvents', eventId);
  const items = useRecordMap('items');
  return event && !isHiddenWithItem(event, items) ? event : undefined;
}

interface ServiceHistoryList {
  /** One group per year. */
  groups: ListGroup<ServiceEvent>[];
  eventCount: number;
  /** Undefined when no event has a cost. */
  totalCostText: string | undefined;
}

export function useServiceHistoryList(): ServiceHistoryList {
  const events = useServiceHistory();
  const currency = useCurrency();

  return useMemo(() => {
    function formatTotalCost(rows: ServiceEvent[]): string | undefined {
      const totalCents = sumValues(rows, (event) => event.costCents);
      return totalCents > 0 ? formatAmount(totalCents, currency) : undefined;
    }

    const groups = [...groupByKey(events, (event) => getYear(event.date))].map(([year, rows]) => ({
      title: String(year),
      value: formatTotalCost(rows),
      rows,
    }));
    return { groups, eventCount: events.length, totalCostText: formatTotalCost(events) };
  }, [currency, events]);
}
