import { RESTORE_WINDOW_DAYS } from '../limits';
import type { RecordMetadata } from '../models/fields';
import { MILLISECONDS_PER_DAY } from '../values/calendarDate';

/** Resolves a link. A link to a deleted record reads as empty. */
export function findLiveRecord<Value extends RecordMetadata>(
  records: ReadonlyMap<string, Value>,
  id: string | null | undefined,
): Value | undefined {
  const record = id ? records.get(id) : undefined;
  return record?.deletedAt === null ? record : undefined;
}

export function listLiveRecords<Value extends RecordMetadata>(
  records: ReadonlyMap<string, Value>,
): Value[] {
  return [...records.values()].filter((record) => record.deletedAt === null);
}

/** Whether `record` was deleted too long before the timestamp `now` to be restored. */
export function isPastRestoreWindow(record: RecordMetadata, now: string): boolean {
  if (record.deletedAt === null) return false;
  return (
    Date.parse(now) - Date.parse(record.deletedAt) > RESTORE_WINDOW_DAYS * MILLISECONDS_PER_DAY
  );
}
