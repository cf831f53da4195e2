import { validate as isUuid } from 'uuid';

import type { InvalidRow } from './importRows';
import { deriveRecordId, findBySourceId, normalizeName } from './recordIdentity';
import { quoteExcerpt, RowError } from './rowError';
import type { MatchedRow } from './rowMatching';
import type { HomeState } from '../models/homeState';
import type { Item } from '../models/item';
import { listLiveRecords } from '../rules/deletion';
import { groupByKey } from '../utils/collections';
import { formatInteger } from '../values/text';

type ItemRow = MatchedRow | InvalidRow;
type NamedItem = Pick<Item, 'id' | 'name'>;
type Candidate = ItemRow | NamedItem;

function getCandidateId(candidate: Candidate): string {
  if ('reason' in candidate) {
    const lineNumber = formatInteger(candidate.csvRow.lineNumber);
    throw new RowError(
      `This is a part of the item on line ${lineNumber}, which can’t be imported.`,
    );
  }
  return 'recordId' in candidate ? candidate.recordId : candidate.id;
}

/** The only one of `candidates` other than `row`. Throws a RowError when there are several. */
function findUniqueCandidate(
  candidates: Candidate[] | undefined,
  row: MatchedRow,
): Candidate | undefined {
  // Three are enough to tell none, one and several apart in constant time.
  const [candidate, otherCandidate] = (candidates ?? [])
    .slice(0, 3)
    .filter((entry) => entry !== row);
  if (otherCandidate) {
    const reference = quoteExcerpt(row.content.itemName);
    throw new RowError(`${reference} could mean more than one item. Rename one of them.`);
  }
  return candidate;
}

/** Finds the item that a row links to, among the file's items and then the home's. */
export class ItemResolver {
  private readonly state: HomeState;
  private readonly rowsBySourceId: Map<string, ItemRow[]>;
  private readonly rowsByName: Map<string, ItemRow[]>;
  private readonly itemsByName: Map<string, Item[]>;
  private readonly missingItemBySourceId = new Map<string, NamedItem>();

  constructor(state: HomeState, itemRows: ItemRow[]) {
    this.state = state;
    this.rowsBySourceId = groupByKey(itemRows, (row) => row.sourceId);
    this.rowsByName = groupByKey(itemRows, (row) => normalizeName(row.name));
    this.itemsByName = groupByKey(listLiveRecords(state.records.items), (item) =>
      normalizeName(item.name),
    );
  }

  /** Null when `row` has no link. A name that matches no item gets a derived id. */
  resolveItemId(row: MatchedRow): string | null {
    const { itemSourceId } = row;
    const name = normalizeName(row.content.itemName);
    if (name === '') return itemSourceId === '' ? null : this.resolveSourceId(itemSourceId);

    // The name outranks the id: people edit the name in a spreadsheet and leave the id as it was.
    const identifiedItem =
      this.findIdentifiedItem(itemSourceId) ?? this.missingItemBySourceId.get(itemSourceId);
    if (identifiedItem && normalizeName(identifiedItem.name) === name) {
      return getCandidateId(identifiedItem);
    }

    const namedItem =
      findUniqueCandidate(this.rowsByName.get(name), row) ??
      findUniqueCandidate(this.itemsByName.get(name), row);
    if (namedItem) return getCandidateId(namedItem);
    if (name === normalizeName(row.name)) return row.recordId;
    if (identifiedItem || !isUuid(itemSourceId)) {
      return deriveRecordId(this.state, 'items', `name:${name}`);
    }

    // The id that the item's own row will get, if the items file is imported later.
    const id = deriveRecordId(this.state, 'items', itemSourceId);
    this.missingItemBySourceId.set(itemSourceId, { id, name });
    return id;
  }

  private findIdentifiedItem(sourceId: string): Candidate | undefined {
    if (sourceId === '') return undefined;
    return this.rowsBySourceId.get(sourceId)?.[0] ?? findBySourceId(this.state, 'items', sourceId);
  }

  private resolveSourceId(sourceId: string): string {
    if ((this.rowsBySourceId.get(sourceId)?.length ?? 0) > 1) {
      throw new RowError(`More than one item has the ID ${quoteExcerpt(sourceId)}.`);
    }
    const item = this.findIdentifiedItem(sourceId);
    if (!item) throw new RowError(`No item has the ID ${quoteExcerpt(sourceId)}.`);
    return getCandidateId(item);
  }
}
