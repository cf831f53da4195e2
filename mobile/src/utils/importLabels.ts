import {
  formatCount,
  formatInteger,
  type ImportKind,
  type ImportPreview,
  joinParts,
} from '@gable/domain';

const RECORD_NOUNS: Record<ImportKind, string> = {
  items: 'item',
  expenses: 'expense',
  serviceEvents: 'service record',
};

const MAX_LISTED_NAME_COUNT = 4;

/** "3 service records" */
export function formatImportCount(count: number, kind: ImportKind): string {
  return formatCount(count, RECORD_NOUNS[kind]);
}

/** "Tags, Quantity, Color, Size and 2 more" */
export function formatNameList(names: string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedText = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return hiddenCount > 0 ? `${listedText} and ${formatInteger(hiddenCount)} more` : listedText;
}

function describeNames(names: string[], noun: string): string | null {
  return names.length > 0 ? `${formatCount(names.length, noun)} (${formatNameList(names)})` : null;
}

/** "1 unit (Upstairs), 2 contractors (Dane Heating, Ortiz)"; empty when there are none. */
export function describeLinkedRecords({ newLinkedNames }: ImportPreview): string {
  return joinParts(
    [
      describeNames(newLinkedNames.items, 'item'),
      describeNames(newLinkedNames.units, 'unit'),
      describeNames(newLinkedNames.contractors, 'contractor'),
    ],
    ', ',
  );
}
