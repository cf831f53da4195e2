import {
  computeCostBasis,
  describeHome,
  formatAmount,
  type Home,
  listLiveRecords,
  REPORT_TITLES,
} from '@gable/domain';

import { buildAmountColumn, buildDateColumn } from './columns';
import { drawExpenseTable, drawReceipts, indexReceipts } from './expenseSections';
import { drawTable } from './layout/drawTable';
import type { Report, ReportContext } from './reportContext';

async function drawCostBasis(context: ReportContext): Promise<void> {
  const { writer, home, records, currency } = context;
  const costBasis = computeCostBasis(home, listLiveRecords(records.expenses));
  const improvements = [...costBasis.improvements].reverse();
  const receipts = indexReceipts(context, improvements);
  const formatFigure = (cents: number | null): string =>
    cents === null ? 'Unknown' : formatAmount(cents, currency);

  writer.drawFigures([
    { label: `Cost basis (${currency})`, value: formatFigure(costBasis.totalCents) },
    { label: 'Purchase price', value: formatFigure(home.purchasePriceCents) },
    { label: 'Capital improvements', value: formatFigure(costBasis.improvementsCents) },
  ]);
  await drawTable<Home>(writer, {
    heading: 'Purchase',
    emptyMessage: 'The purchase price was not recorded.',
    rows: home.purchasePriceCents === null ? [] : [home],
    columns: [
      buildDateColumn('Date', (row) => row.purchaseDate),
      {
        label: home.kind === 'car' ? 'Car' : 'Property',
        getText: (row) => describeHome(row) || row.name,
      },
      buildAmountColumn('Price', currency, (row) => row.purchasePriceCents),
    ],
  });
  await drawExpenseTable(
    context,
    {
      heading: 'Capital improvements',
      emptyMessage: 'No capital improvements were recorded.',
      rows: improvements,
    },
    receipts,
  );
  await writer.drawParagraph(
    'The cost basis shown is the purchase price plus the expenses recorded as capital improvements. It makes no other adjustment, such as for closing costs or depreciation.',
  );
  await drawReceipts(context, receipts);
}

export const COST_BASIS_REPORT: Report = {
  title: REPORT_TITLES['cost-basis'],
  fileName: 'cost-basis.pdf',
  tableNames: ['units', 'contractors', 'documents', 'serviceEvents', 'expenses'],
  drawContent: drawCostBasis,
};
