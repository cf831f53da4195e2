import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_SPEC_COUNT } from '../limits';
import { parseExpenseCategory, parseItemCategory } from './categoryCells';
import { parseSpecsCell } from './cellText';
import { CUSTOM_FIELD_PREFIX, type ImportKind } from './importFields';
import { SCIENTIFIC_NOTATION } from './numberCells';
import { RowError } from './rowError';
import type { RowReader } from './rowReader';
import type { ExpenseFields } from '../models/expense';
import { nameSchema, optionalShortTextSchema, shortTextSchema } from '../models/fields';
import type { Home } from '../models/home';
import { type ItemFields, itemFieldsSchema } from '../models/item';
import { type ServiceEventFields, serviceEventFieldsSchema } from '../models/serviceEvent';
import { getOdometerUnit } from '../rules/homes';
import type { CalendarDate } from '../values/calendarDate';
import { getCurrency } from '../values/money';
import { formatInteger, joinParts } from '../values/text';

type ItemValues = Omit<ItemFields, 'unitId' | 'parentItemId'>;
type ExpenseValues = Pick<ExpenseFields, 'date' | 'amountCents' | 'category' | 'vendor' | 'note'>;
type ServiceEventValues = Pick<
  ServiceEventFields,
  'date' | 'description' | 'costCents' | 'odometer'
>;

/** A record as a row describes it: validated values, and links by name. An absent name is empty. */
export interface RowContent {
  values: ItemValues | ExpenseValues | ServiceEventValues;
  unitName: string;
  contractorName: string;
  /** The parent of an item, or the item that was serviced. */
  itemName: string;
}

function joinNotes(parts: (string | null)[]): string {
  const text = joinParts(parts, '\n');
  if (text.length > MAX_NOTES_LENGTH) {
    throw new RowError(`Notes can have up to ${formatInteger(MAX_NOTES_LENGTH)} characters.`);
  }
  return text;
}

function listNotes(reader: RowReader): string[] {
  return reader.listCells('notes').map(({ cell }) => cell);
}

/** A category that Gable lacks becomes "Other", and its name is appended to the notes. */
function readNotesWithCategory(reader: RowReader, category: string | undefined): string | null {
  const categoryCell = reader.getCell('category');
  const categoryNote = category === undefined && categoryCell ? `Category: ${categoryCell}` : null;
  return joinNotes([...listNotes(reader), categoryNote]) || null;
}

function readRequiredDate(reader: RowReader): CalendarDate {
  return reader.readDate('date') ?? reader.rejectCell('date', 'Enter a date, like 2025-03-02.');
}

function readSerial(reader: RowReader): string | null {
  if (SCIENTIFIC_NOTATION.test(reader.getCell('serial'))) {
    reader.rejectCell(
      'serial',
      'A spreadsheet shortened it. Type it again in a cell formatted as text.',
    );
  }
  return reader.readText('serial', optionalShortTextSchema);
}

function readSpecs(reader: RowReader): ItemFields['specs'] {
  const entries = parseSpecsCell(reader.getCell('specs'));
  for (const { heading, cell } of reader.listCells('spec')) {
    entries.push([heading.replace(CUSTOM_FIELD_PREFIX, ''), cell]);
  }
  const { data: specs } = itemFieldsSchema.shape.specs.safeParse(Object.fromEntries(entries));
  if (!specs || Object.keys(specs).length < entries.length) {
    throw new RowError(
      `An item can have up to ${MAX_SPEC_COUNT} specs, each with its own name and up to ${MAX_NAME_LENGTH} characters.`,
    );
  }
  return specs;
}

function readItemValues(reader: RowReader, home: Home): ItemValues {
  const category = parseItemCategory(reader.getCell('category'));
  const priceCents = reader.readAmountCents(getCurrency(home.country));
  // Homebox writes 0 for an unset price.
  const isPriceUnset = priceCents === 0 && /^HB\./i.test(reader.getHeading('amount'));
  return {
    name: reader.readText('name', nameSchema),
    category: category ?? 'other',
    location: reader.readText('location', optionalShortTextSchema),
    brand: reader.readText('brand', optionalShortTextSchema),
    model: reader.readText('model', optionalShortTextSchema),
    serial: readSerial(reader),
    specs: readSpecs(reader),
    reorderUrl: reader.readText('reorderUrl', itemFieldsSchema.shape.reorderUrl),
    warrantyEnd: reader.readDate('warrantyEnd'),
    purchaseDate: reader.readDate('date'),
    purchasePriceCents: isPriceUnset ? null : priceCents,
    notes: readNotesWithCategory(reader, category),
  };
}

function readExpenseValues(reader: RowReader, home: Home): ExpenseValues {
  const category = parseExpenseCategory(reader.getCell('category'));
  return {
    date: readRequiredDate(reader),
    amountCents:
      reader.readAmountCents(getCurrency(home.country)) ??
      reader.rejectCell('amount', 'Enter an amount.'),
    category: category ?? 'other',
    vendor: reader.readText('vendor', shortTextSchema),
    note: readNotesWithCategory(reader, category),
  };
}

function readServiceEventValues(reader: RowReader, home: Home): ServiceEventValues {
  const description = reader.readText('description', serviceEventFieldsSchema.shape.description);
  return {
    date: readRequiredDate(reader),
    description: joinNotes([description, ...listNotes(reader)]),
    costCents: reader.readAmountCents(getCurrency(home.country)),
    odometer: reader.readOdometer(getOdometerUnit(home)),
  };
}

const VALUE_READERS = {
  items: readItemValues,
  expenses: readExpenseValues,
  serviceEvents: readServiceEventValues,
};

/** Throws a RowError for the first bad cell. */
export function readRowContent(reader: RowReader, kind: ImportKind, home: Home): RowContent {
  return {
    values: VALUE_READERS[kind](reader, home),
    unitName: reader.readText('unit', shortTextSchema),
    contractorName: reader.readText('contractor', shortTextSchema),
    itemName: reader.readText('item', shortTextSchema),
  };
}
