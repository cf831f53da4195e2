import { validate as isUuid } from 'uuid';

import type { ImportKind } from './importFields';
import type { ValidRow } from './importRows';
import {
  computeFingerprint,
  computeRecordFingerprint,
  deriveRecordId,
  findBySourceId,
  normalizeName,
} from './recordIdentity';
import type { HomeState } from '../models/homeState';
import { ITEM_DEFAULTS } from '../models/item';
import type { RecordByTable } from '../models/tables';
import { listLiveRecords } from '../rules/deletion';
import { groupByKey } from '../utils/collections';

export interface MatchedRow extends ValidRow {
  recordId: string;
  /** `update` fills in an item that has only a name, such as one that a service row created. */
  action: 'create' | 'update' | 'skip';
}

function computeNameOnlyFingerprint(name: string): string {
  const values = { ...ITEM_DEFAULTS, name };
  return computeFingerprint({ values, unitName: '', contractorName: '', itemName: '' });
}

/**
 * Pairs rows with the home's records, one to one. Call `indexRecord` for every live record, then
 * `reserveRecord` for every row, then `matchRow`: a match by id outranks a match by content.
 */
export class RowMatcher {
  private readonly state: HomeState;
  private readonly kind: ImportKind;
  private readonly rowsBySourceId: Map<string, ValidRow[]>;
  private readonly rowsByName: Map<string, ValidRow[]>;
  private readonly parentItemIds: Set<string | null>;
  private readonly fingerprintByRecordId = new Map<string, string>();
  private readonly recordIdsByFingerprint = new Map<string, string[]>();
  private readonly rowCountByFingerprint = new Map<string, number>();
  private readonly reservedIds = new Set<string>();
  private readonly storedNameByRow = new Map<ValidRow, string>();

  constructor(state: HomeState, kind: ImportKind, rows: ValidRow[]) {
    this.state = state;
    this.kind = kind;
    this.rowsBySourceId = groupByKey(
      rows.filter((row) => row.sourceId !== ''),
      (row) => row.sourceId,
    );
    this.rowsByName = groupByKey(rows, (row) => normalizeName(row.name));
    this.parentItemIds = new Set(
      listLiveRecords(state.records.items).map((item) => item.parentItemId),
    );
  }

  indexRecord(record: RecordByTable[ImportKind]): void {
    const fingerprint = computeRecordFingerprint(record, this.state.records);
    const recordIds = this.recordIdsByFingerprint.get(fingerprint) ?? [];
    recordIds.push(record.id);
    this.recordIdsByFingerprint.set(fingerprint, recordIds);
    this.fingerprintByRecordId.set(record.id, fingerprint);
  }

  /** Returns the id of the record that `row` was exported from, was imported as, or would get. */
  reserveRecord(row: ValidRow): string {
    // A row that was copied in a spreadsheet repeats the id of its original.
    const hasOwnId = isUuid(row.sourceId) && this.rowsBySourceId.get(row.sourceId)?.length === 1;
    const record = hasOwnId ? findBySourceId(this.state, this.kind, row.sourceId) : undefined;
    const key = hasOwnId ? row.sourceId : this.createContentKey(row);
    const recordId = record?.id ?? deriveRecordId(this.state, this.kind, key);
    this.reservedIds.add(recordId);
    const item = this.state.records.items.get(recordId);
    if (item) this.storedNameByRow.set(row, item.name);
    return recordId;
  }

  matchRow(row: ValidRow, reservedId: string): MatchedRow {
    const fingerprint = this.computeRowFingerprint(row);
    const recordId = this.fingerprintByRecordId.has(reservedId)
      ? reservedId
      : (this.takeRecordId(fingerprint) ??
        this.takePartOfRenamedItem(row) ??
        this.takeNameOnlyItemId(row));
    if (recordId === undefined) return { ...row, recordId: reservedId, action: 'create' };

    const isChanged = this.fingerprintByRecordId.get(recordId) !== fingerprint;
    return {
      ...row,
      recordId,
      action: isChanged && this.canUpdateItem(recordId, row) ? 'update' : 'skip',
    };
  }

  private getItemName({ content, itemSourceId }: ValidRow): string {
    return content.itemName || (this.rowsBySourceId.get(itemSourceId)?.[0]?.name ?? '');
  }

  private findParentRow(row: ValidRow): ValidRow | undefined {
    const name = normalizeName(this.getItemName(row));
    const identifiedRow = this.rowsBySourceId.get(row.itemSourceId)?.[0];
    if (identifiedRow && normalizeName(identifiedRow.name) === name) return identifiedRow;
    const namedRows = this.rowsByName.get(name);
    return namedRows?.length === 1 ? namedRows[0] : undefined;
  }

  private computeRowFingerprint(row: ValidRow, itemName = this.getItemName(row)): string {
    return computeFingerprint({ ...row.content, itemName });
  }

  /** Numbers identical rows, so that each of them gets its own record. */
  private createContentKey(row: ValidRow): string {
    const fingerprint = this.computeRowFingerprint(row);
    const occurrence = this.rowCountByFingerprint.get(fingerprint) ?? 0;
    this.rowCountByFingerprint.set(fingerprint, occurrence + 1);
    return `${occurrence}:${fingerprint}`;
  }

  private takeRecordId(fingerprint: string): string | undefined {
    const recordIds = this.recordIdsByFingerprint.get(fingerprint) ?? [];
    let recordId = recordIds.pop();
    while (recordId !== undefined && this.reservedIds.has(recordId)) recordId = recordIds.pop();
    return recordId;
  }

  /** The file still calls the parent by the name that it had before it was renamed in the app. */
  private takePartOfRenamedItem(row: ValidRow): string | undefined {
    const parentRow = this.findParentRow(row);
    const storedName = parentRow && this.storedNameByRow.get(parentRow);
    return storedName ? this.takeRecordId(this.computeRowFingerprint(row, storedName)) : undefined;
  }

  private takeNameOnlyItemId(row: ValidRow): string | undefined {
    if (this.kind !== 'items') return undefined;
    const fingerprint = computeNameOnlyFingerprint(row.name);
    // Another row of the file describes that item exactly.
    if (this.rowCountByFingerprint.has(fingerprint)) return undefined;
    const itemId = this.takeRecordId(fingerprint);
    return itemId !== undefined && this.canUpdateItem(itemId, row) ? itemId : undefined;
  }

  /** An item that has parts is never moved, which could exceed the depth limit or form a cycle. */
  private canUpdateItem(recordId: string, row: ValidRow): boolean {
    const hasParent = row.content.itemName !== '' || row.itemSourceId !== '';
    if (hasParent && this.parentItemIds.has(recordId)) return false;
    return this.fingerprintByRecordId.get(recordId) === computeNameOnlyFingerprint(row.name);
  }
}
