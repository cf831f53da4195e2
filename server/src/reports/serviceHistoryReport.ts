import {
  compareStrings,
  describeItemLocation,
  findLiveRecord,
  formatDate,
  formatDistance,
  formatInteger,
  type Item,
  type ItemCategory,
  listLiveRecords,
  listServiceHistory,
  REPORT_TITLES,
  type ServiceEvent,
  sortByText,
} from '@gable/domain';

import { buildDateColumn, ITEM_COLUMN, SERIAL_COLUMN } from './columns';
import { type Column, drawTable } from './layout/drawTable';
import type { Report, ReportContext } from './reportContext';

/** What normally stays with a house or car when it is sold. */
const SYSTEM_CATEGORIES: ItemCategory[] = ['system', 'appliance', 'vehicle_part'];

function drawServiceEvents(
  { writer, home, records }: ReportContext,
  events: ServiceEvent[],
): Promise<void> {
  const columns: Column<ServiceEvent>[] = [
    buildDateColumn('Date', (event) => event.date),
    {
      label: 'Work done',
      getText: (event) => event.description,
      getDetail: (event) => findLiveRecord(records.items, event.itemId)?.name,
    },
    {
      label: 'Done by',
      width: 140,
      getText: (event) => findLiveRecord(records.contractors, event.contractorId)?.name,
    },
  ];
  if (home.kind === 'car') {
    columns.push({
      label: 'Odometer',
      width: 80,
      isRightAligned: true,
      getText: ({ odometer }) => (odometer === null ? null : formatDistance(odometer, home)),
    });
  }
  return drawTable(writer, {
    heading: 'Service records',
    emptyMessage: 'No service was recorded.',
    rows: events,
    columns,
  });
}

/** For a buyer, so it prints no amount, document or note. */
async function drawServiceHistory(context: ReportContext): Promise<void> {
  const { writer, home, records, today } = context;
  const items = sortByText(listLiveRecords(records.items), (item) => item.name);
  const events = listServiceHistory(records.serviceEvents, records.items);
  const servicedItemIds = new Set(events.map((event) => event.itemId));
  const warrantedItems = items
    .filter((item) => item.warrantyEnd !== null)
    .sort((left, right) => compareStrings(right.warrantyEnd ?? '', left.warrantyEnd ?? ''));
  const isUnderWarranty = (item: Item): boolean => (item.warrantyEnd ?? '') >= today;

  writer.drawFigures([
    { label: 'Service records', value: formatInteger(events.length) },
    { label: 'Last service', value: events[0] ? formatDate(events[0].date) : 'None' },
    { label: 'Active warranties', value: formatInteger(items.filter(isUnderWarranty).length) },
    ...(home.odometer === null
      ? []
      : [{ label: 'Odometer', value: formatDistance(home.odometer, home) }]),
  ]);
  await drawTable<Item>(writer, {
    heading: home.kind === 'car' ? 'Parts and equipment' : 'Systems and appliances',
    emptyMessage: 'None were recorded.',
    rows: items.filter(
      (item) => SYSTEM_CATEGORIES.includes(item.category) || servicedItemIds.has(item.id),
    ),
    columns: [
      ITEM_COLUMN,
      { label: 'Location', width: 120, getText: (item) => describeItemLocation(item, records) },
      SERIAL_COLUMN,
      buildDateColumn('Purchased', (item) => item.purchaseDate),
    ],
  });
  await drawTable<Item>(writer, {
    heading: 'Warranties',
    emptyMessage: 'No warranties were recorded.',
    rows: warrantedItems,
    columns: [
      ITEM_COLUMN,
      {
        label: 'Status',
        width: 112,
        getText: (item) => (isUnderWarranty(item) ? 'Active' : 'Expired'),
      },
      buildDateColumn('Ends', (item) => item.warrantyEnd),
    ],
  });
  await drawServiceEvents(context, events);
}

export const SERVICE_HISTORY_REPORT: Report = {
  title: REPORT_TITLES['service-history'],
  fileName: 'service-history.pdf',
  tableNames: ['units', 'contractors', 'items', 'serviceEvents'],
  drawContent: drawServiceHistory,
};
