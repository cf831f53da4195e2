import { MAX_PART_DEPTH } from '../limits';
import type { ImportKind } from './importFields';
import type { InvalidRow } from './importRows';
import { ItemResolver } from './itemResolver';
import { deriveRecordId, normalizeName } from './recordIdentity';
import { RowError } from './rowError';
import type { MatchedRow } from './rowMatching';
import type { HomeState } from '../models/homeState';
import { buildCreateEdit, type Edit } from '../mutations/mutation';
import { listLiveRecords } from '../rules/deletion';
import { listAncestors } from '../rules/parts';

export type LinkedTable = 'units' | 'contractors' | 'items';

function assertPartDepth(depth: number): void {
  if (depth > MAX_PART_DEPTH) {
    throw new RowError(`Parts can be nested up to ${MAX_PART_DEPTH} levels deep.`);
  }
}

/** Turns rows into edits, each after the edits that create the records it links to. */
export class EditPlanner {
  readonly edits: Edit[] = [];
  readonly newLinkedNames: Record<LinkedTable, string[]> = {
    units: [],
    contractors: [],
    items: [],
  };

  private readonly state: HomeState;
  private readonly kind: ImportKind;
  private readonly itemResolver: ItemResolver;
  private readonly rowByRecordId: Map<string, MatchedRow>;
  private readonly idByName: Record<'units' | 'contractors', Map<string, string>>;
  private readonly depthByItemId = new Map<string, number>();

  constructor(state: HomeState, kind: ImportKind, rows: MatchedRow[], invalidRows: InvalidRow[]) {
    const { units, contractors } = state.records;
    this.state = state;
    this.kind = kind;
    this.itemResolver = new ItemResolver(state, kind === 'items' ? [...rows, ...invalidRows] : []);
    this.rowByRecordId = new Map(rows.map((row) => [row.recordId, row]));
    this.idByName = {
      units: new Map(listLiveRecords(units).map(({ id, label }) => [normalizeName(label), id])),
      contractors: new Map(
        listLiveRecords(contractors).map(({ id, name }) => [normalizeName(name), id]),
      ),
    };
  }

  /** Throws a RowError when the row's link to an item is invalid. */
  planRow(row: MatchedRow): void {
    if (this.kind === 'items') this.planItem(row, []);
    else if (this.kind === 'expenses') this.planExpense(row);
    else this.planServiceEvent(row);
  }

  private planExpense(row: MatchedRow): void {
    const { content } = row;
    const unitId = this.planNamedRecord('units', content.unitName);
    const contractorId = this.planNamedRecord('contractors', content.contractorName);
    this.appendRowEdit(row, { unitId, contractorId });
  }

  private planServiceEvent(row: MatchedRow): void {
    const { content } = row;
    const itemId = this.itemResolver.resolveItemId(row);
    if (itemId !== null) this.planLinkedItem(itemId, content.itemName, []);
    const contractorId = this.planNamedRecord('contractors', content.contractorName);
    this.appendRowEdit(row, { itemId, contractorId });
  }

  /** Returns the item's depth. `descendants` are the rows that wait for this one. */
  private planItem(row: MatchedRow, descendants: MatchedRow[]): number {
    const { recordId, content } = row;
    const plannedDepth = this.depthByItemId.get(recordId);
    if (plannedDepth !== undefined) return plannedDepth;
    if (descendants.includes(row)) {
      throw new RowError('An item can’t be a part of itself or of one of its own parts.');
    }
    assertPartDepth(descendants.length + 1);

    const parentItemId = this.itemResolver.resolveItemId(row);
    const parentDepth =
      parentItemId === null
        ? 0
        : this.planLinkedItem(parentItemId, content.itemName, [...descendants, row]);
    const depth = parentDepth + 1;
    assertPartDepth(depth);

    const unitId = this.planNamedRecord('units', content.unitName);
    this.appendRowEdit(row, { unitId, parentItemId });
    this.depthByItemId.set(recordId, depth);
    return depth;
  }

  /** Makes sure that the item `itemId` exists before the next edit, and returns its depth. */
  private planLinkedItem(itemId: string, name: string, descendants: MatchedRow[]): number {
    const row = this.rowByRecordId.get(itemId);
    if (row && row.action !== 'skip') return this.planItem(row, descendants);

    const { items } = this.state.records;
    const item = items.get(itemId);
    if (item) return listAncestors(items, item).length + 1;

    if (!this.depthByItemId.has(itemId)) this.createLinkedRecord('items', itemId, name);
    this.depthByItemId.set(itemId, 1);
    return 1;
  }

  /** Returns the id of the record called `name`, which is created unless it exists. */
  private planNamedRecord(table: 'units' | 'contractors', name: string): string | null {
    if (name === '') return null;
    const normalizedName = normalizeName(name);
    const knownId = this.idByName[table].get(normalizedName);
    if (knownId !== undefined) return knownId;

    const id = deriveRecordId(this.state, table, `name:${normalizedName}`);
    // It exists when an earlier import created it and it was renamed since.
    if (!this.state.records[table].has(id)) this.createLinkedRecord(table, id, name);
    this.idByName[table].set(normalizedName, id);
    return id;
  }

  /** Omits null fields, which are the defaults, to keep the mutation queue small. */
  private appendRowEdit(row: MatchedRow, links: Record<string, string | null>): void {
    const entries = Object.entries({ ...row.content.values, ...links });
    this.edits.push({
      type: row.action === 'update' ? 'update' : 'create',
      table: this.kind,
      recordId: row.recordId,
      fields: Object.fromEntries(entries.filter(([, value]) => value !== null)),
    });
  }

  private createLinkedRecord(table: LinkedTable, id: string, name: string): void {
    this.edits.push(buildCreateEdit(table, id, table === 'units' ? { label: name } : { name }));
    this.newLinkedNames[table].push(name);
  }
}
