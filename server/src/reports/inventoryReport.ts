import {
  formatAmount,
  formatInteger,
  groupItemsByLocation,
  type Item,
  listLiveRecords,
  type LocationGroup,
  REPORT_TITLES,
  sortByText,
  sortDocumentsNewestFirst,
  sumItemValues,
} from '@gable/domain';

import { buildAmountColumn, buildDateColumn, ITEM_COLUMN, SERIAL_COLUMN } from './columns';
import { drawTable } from './layout/drawTable';
import type { Report, ReportContext } from './reportContext';

function getLocationLabel(group: LocationGroup): string {
  return group.location || 'No location';
}

/** The page key of each item's newest photo, by item id. */
function indexPhotoKeys({ records }: ReportContext): Map<string | null, string> {
  const keyByItemId = new Map<string | null, string>();
  for (const document of sortDocumentsNewestFirst(listLiveRecords(records.documents)).reverse()) {
    const [pageKey] = document.pageKeys;
    if (document.type === 'photo' && pageKey) keyByItemId.set(document.itemId, pageKey);
  }
  return keyByItemId;
}

function drawLocationTotals(
  { writer, currency }: ReportContext,
  groups: LocationGroup[],
  items: Item[],
): Promise<void> {
  return drawTable<LocationGroup>(writer, {
    heading: 'Totals by location',
    emptyMessage: 'No items were recorded.',
    rows: groups,
    columns: [
      { label: 'Location', getText: getLocationLabel, total: 'Total' },
      {
        label: 'Items',
        width: 60,
        isRightAligned: true,
        getText: (group) => formatInteger(group.items.length),
        total: formatInteger(items.length),
      },
      buildAmountColumn(
        'Purchase price',
        currency,
        (group) => sumItemValues(group.items),
        sumItemValues(items),
      ),
    ],
  });
}

async function drawLocations(context: ReportContext, groups: LocationGroup[]): Promise<void> {
  const { writer, images, currency } = context;
  const photoKeys = indexPhotoKeys(context);

  async function loadPhoto(item: Item): Promise<Buffer | null> {
    const pageKey = photoKeys.get(item.id);
    return pageKey ? images.loadThumbnail(pageKey) : null;
  }

  for (const group of groups) {
    await drawTable<Item>(writer, {
      heading: getLocationLabel(group),
      headingValue: formatAmount(sumItemValues(group.items), currency),
      rows: group.items,
      loadPhoto: group.items.some((item) => photoKeys.has(item.id)) ? loadPhoto : undefined,
      columns: [
        ITEM_COLUMN,
        SERIAL_COLUMN,
        buildDateColumn('Purchased', (item) => item.purchaseDate),
        buildAmountColumn('Price', currency, (item) => item.purchasePriceCents),
      ],
    });
  }
}

async function drawInventory(context: ReportContext): Promise<void> {
  const { writer, records, currency } = context;
  const items = sortByText(listLiveRecords(records.items), (item) => item.name);
  const groups = groupItemsByLocation(items, records);
  const unpricedCount = items.filter((item) => item.purchasePriceCents === null).length;

  writer.drawFigures([
    {
      label: `Total purchase price (${currency})`,
      value: formatAmount(sumItemValues(items), currency),
    },
    { label: 'Items', value: formatInteger(items.length) },
    { label: 'Items with no price', value: formatInteger(unpricedCount) },
  ]);
  await drawLocationTotals(context, groups, items);
  await drawLocations(context, groups);
}

export const INVENTORY_REPORT: Report = {
  title: REPORT_TITLES.inventory,
  fileName: 'inventory.pdf',
  tableNames: ['units', 'items', 'documents'],
  drawContent: drawInventory,
};
