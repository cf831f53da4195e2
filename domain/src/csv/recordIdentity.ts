import { v5 as createUuidV5, validate as isUuid } from 'uuid';

import type { ImportKind } from './importFields';
import type { RowContent } from './rowContent';
import { type HomeState, mergeChanges, type RecordMaps } from '../models/homeState';
import type { RecordByTable, TableName } from '../models/tables';
import { findLiveRecord, listLiveRecords } from '../rules/deletion';
import { listSpecs } from '../rules/inventory';
import { foldText } from '../values/text';

/**
 * The id that every phone derives for `key` in this home: that of a live record, or an unused one.
 * Deleted records keep their ids permanently, so each deletion moves the key to its next generation.
 */
export function deriveRecordId(state: HomeState, table: TableName, key: string): string {
  for (let generation = 0; ; generation += 1) {
    const id = createUuidV5(`${table}:${generation}:${key}`, state.home.id);
    if (!state.records[table].get(id)?.deletedAt) return id;
  }
}

/**
 * The record that was exported with `sourceId`, or imported from it. Only a UUID identifies a
 * record outside its file: any two spreadsheets can have a row 1.
 */
export function findBySourceId<Table extends TableName>(
  state: HomeState,
  table: Table,
  sourceId: string,
): RecordByTable[Table] | undefined {
  if (!isUuid(sourceId) || state.records[table].size === 0) return undefined;
  const records: ReadonlyMap<string, RecordByTable[Table]> = state.records[table];
  return (
    findLiveRecord(records, sourceId) ??
    findLiveRecord(records, deriveRecordId(state, table, sourceId))
  );
}

/** A deleted item's service events are hidden, so an import must treat them as deleted too. */
export function markHiddenEventsDeleted(state: HomeState): HomeState {
  const serviceEvents = listLiveRecords(state.records.serviceEvents).flatMap((event) => {
    const deletedAt = event.itemId && state.records.items.get(event.itemId)?.deletedAt;
    return deletedAt ? [{ ...event, deletedAt }] : [];
  });
  return mergeChanges(state, { records: { serviceEvents } });
}

export function normalizeName(name: string): string {
  return foldText(name).replace(/\s+/g, ' ');
}

function listComparedValues(values: RowContent['values']): unknown[] {
  if ('description' in values) {
    return [values.date, values.description, values.costCents, values.odometer];
  }
  if ('vendor' in values) {
    return [values.date, values.amountCents, values.category, values.vendor, values.note];
  }
  return [
    values.name,
    values.category,
    values.location,
    values.brand,
    values.model,
    values.serial,
    listSpecs(values),
    values.reorderUrl,
    values.warrantyEnd,
    values.purchaseDate,
    values.purchasePriceCents,
    values.notes,
  ];
}

/** Equal for rows that describe the same record. Ids derive from it, so its format is stable. */
export function computeFingerprint({
  values,
  unitName,
  contractorName,
  itemName,
}: RowContent): string {
  return normalizeName(
    JSON.stringify([listComparedValues(values), unitName, contractorName, itemName]),
  );
}

/** The fingerprint of the row that would describe `record`. */
export function computeRecordFingerprint(
  record: RecordByTable[ImportKind],
  records: RecordMaps,
): string {
  const unitId = 'unitId' in record ? record.unitId : null;
  const contractorId = 'contractorId' in record ? record.contractorId : null;
  const parentItemId = 'parentItemId' in record ? record.parentItemId : null;
  const itemId = 'itemId' in record ? record.itemId : parentItemId;
  return computeFingerprint({
    values: record,
    unitName: findLiveRecord(records.units, unitId)?.label ?? '',
    contractorName: findLiveRecord(records.contractors, contractorId)?.name ?? '',
    itemName: findLiveRecord(records.items, itemId)?.name ?? '',
  });
}
