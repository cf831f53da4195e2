import {
  buildOcrText,
  buildUpdateEdit,
  type DocumentFields,
  formatAmount,
  joinPageTexts,
} from '@gable/domain';

import type { SeedBuilder } from './SeedBuilder';
import { buildPaperSvg, type PrintedRow, SAMPLE_IMAGES } from '../samples/sampleImages';

interface Receipt extends Partial<DocumentFields> {
  /** Also names the expense that the receipt is attached to: the vendor's last in the seed. */
  vendor: string;
  docDate: string;
  centsByLine: Record<string, number>;
  paperColor?: string;
}

function addDocument(
  seed: SeedBuilder,
  fields: Partial<DocumentFields>,
  pages: PrintedRow[][],
  paperColor?: string,
): string {
  const pageTexts = pages.map((rows) =>
    buildOcrText(rows.map((row) => ({ text: [row].flat().join(' ') }))),
  );
  const documentId = seed.addRecord('documents', { ...fields, ocrText: joinPageTexts(pageTexts) });
  seed.pageSvgsByDocumentId.set(
    documentId,
    pages.map((rows) => buildPaperSvg(rows, paperColor)),
  );
  return documentId;
}

function addReceipt(seed: SeedBuilder, { centsByLine, paperColor, ...fields }: Receipt): string {
  const amountCents = Object.values(centsByLine).reduce((total, cents) => total + cents);
  const amountRows = Object.entries({ ...centsByLine, Total: amountCents }).map(
    ([label, cents]): PrintedRow => [label, formatAmount(cents, 'USD')],
  );
  const documentId = addDocument(
    seed,
    { type: 'receipt', ...fields, amountCents },
    [[fields.vendor, 'Madison, WI', fields.docDate, '', ...amountRows, '', 'Paid. Thank you!']],
    paperColor,
  );
  seed.edits.push(
    buildUpdateEdit('expenses', seed.getId('expenses', fields.vendor), { documentId }),
  );
  return documentId;
}

function addReceipts(seed: SeedBuilder): void {
  addReceipt(seed, {
    title: 'Filters and gutter guard',
    vendor: 'Northside Hardware',
    docDate: seed.getDate(-2),
    itemId: seed.getId('items', 'Air filter'),
    centsByLine: { '3 furnace filters': 5400, 'Gutter guard': 2609, Tax: 441 },
  });
  addReceipt(seed, {
    title: 'Roof invoice',
    vendor: 'Lakeview Exteriors',
    docDate: seed.getDate(-640),
    centsByLine: { 'Tear-off': 210_000, Shingles: 560_000, Labor: 470_000 },
  });
  addReceipt(seed, {
    title: 'Relief valve',
    vendor: 'Isthmus Plumbing',
    docDate: seed.getDate(-5),
    itemId: seed.getId('items', 'Water heater'),
    centsByLine: { 'Relief valve': 4500, Labor: 15_500 },
    paperColor: '#fdeef0',
  });
  const workOrderId = addReceipt(seed, {
    title: 'Igniter repair',
    type: 'work_order',
    vendor: 'Dane Heating',
    docDate: seed.getDate(-281),
    itemId: seed.getId('items', 'Furnace'),
    centsByLine: { 'Hot surface igniter': 9500, Labor: 19_000 },
    paperColor: '#fdf8dc',
  });
  const serviceEventId = seed.getId('serviceEvents', 'Replaced igniter');
  seed.edits.push(buildUpdateEdit('serviceEvents', serviceEventId, { documentIds: [workOrderId] }));
}

function addPolicy(seed: SeedBuilder): void {
  const policyNumber = 'HO-2208114';
  const expiresOn = seed.getDate(47);
  addDocument(
    seed,
    {
      title: 'Home insurance',
      type: 'insurance',
      vendor: 'Badger Mutual',
      docDate: seed.getDate(-135),
      amountCents: 148_000,
      policyNumber,
      expiresOn,
    },
    [
      [
        'Badger Mutual',
        'Homeowners declarations',
        '48 Maple St, Madison WI',
        '',
        ['Policy', policyNumber],
        ['Expires', expiresOn],
        ['Premium', '$1,480.00'],
      ],
      [
        'Coverage',
        ['Dwelling', '$410,000'],
        ['Personal property', '$205,000'],
        ['Sewer backup', '$10,000'],
        ['Deductible', '$1,000'],
      ],
    ],
  );
}

function addProductDocuments(seed: SeedBuilder): void {
  const furnaceId = seed.getId('items', 'Furnace');
  const expiresOn = seed.getDate(1290);
  addDocument(
    seed,
    {
      title: 'Tank warranty',
      type: 'warranty',
      itemId: seed.getId('items', 'Water heater'),
      docDate: seed.getDate(-900),
      policyNumber: 'W-550193',
      expiresOn,
    },
    [['Limited warranty', 'Gas water heater', '', ['Number', 'W-550193'], ['Expires', expiresOn]]],
    '#eef6fb',
  );
  addDocument(seed, { title: 'Furnace manual', type: 'manual', itemId: furnaceId }, [
    ['Gas furnace', 'Owner’s manual', '', ['Changing the filter', '2']],
    [
      'Changing the filter',
      'Turn off the power.',
      'Slide out the old filter.',
      'Point the arrow at the blower.',
    ],
  ]);
  const photoId = seed.addRecord('documents', {
    title: 'Furnace photo',
    type: 'photo',
    itemId: furnaceId,
  });
  seed.pageSvgsByDocumentId.set(photoId, [SAMPLE_IMAGES.Furnace]);
}

export function addHouseDocuments(seed: SeedBuilder): void {
  addReceipts(seed);
  addPolicy(seed);
  addProductDocuments(seed);
}
