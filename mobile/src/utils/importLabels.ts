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
/** Enough for every Homebox column that has no field in Gable. */
const MAX_LISTED_HEADING_COUNT = 20;

/** "3 service records" */
export function formatImportCount(count: number, kind: ImportKind): string {
  return formatCount(count, RECORD_NOUNS[kind]);
}

/** "Tags, Quantity, Color, Size and 2 more" */
function formatNameList(names: string[], maxCount: number): string {
  const hiddenCount = names.length - maxCount;
  const listedText = names.slice(0, maxCount).join(', ');
  return hiddenCount > 0 ? `${listedText} and ${formatInteger(hiddenCount)} more` : listedText;
}

export function describeIgnoredColumns({ ignoredHeadings }: ImportPreview): string {
  return formatNameList(ignoredHeadings, MAX_LISTED_HEADING_COUNT);
}

function describeNames(names: string[], noun: string): string | null {
  return names.length > 0
    ? `${formatCount(names.length, noun)} (${formatNameList(names, MAX_LISTED_NAME_COUNT)})`
    : null;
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
