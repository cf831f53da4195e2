import {
  buildItemLink,
  buildTaskQrContent,
  createHomeState,
  describeItemLocation,
  describeRecurrence,
  DomainError,
  findLiveRecord,
  type Home,
  type LabelSheet,
  type RecordMetadata,
} from '@gable/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { items, tasks, units } from '../db/schema/records';
import type { ServerContext } from '../serverContext';

export interface Label {
  qrContent: string;
  title: string;
  detail: string;
  instruction: string;
}

function getLiveRecord<Value extends RecordMetadata>(
  records: ReadonlyMap<string, Value>,
  recordId: string,
): Value {
  const record = findLiveRecord(records, recordId);
  if (!record) throw new DomainError('not_found', `record ${recordId} is not in this home`);
  return record;
}

/** The labels of `sheet` in its order, items first. The caller checks membership of `home`. */
export async function loadLabels(
  { db, publicUrl }: ServerContext,
  home: Home,
  sheet: LabelSheet,
): Promise<Label[]> {
  const { records } = createHomeState(home, [], {
    // A part's location comes from its ancestors, which need not be on the sheet.
    items: await db.select().from(items).where(eq(items.homeId, home.id)),
    units: await db.select().from(units).where(eq(units.homeId, home.id)),
    tasks: await db
      .select()
      .from(tasks)
      .where(and(eq(tasks.homeId, home.id), inArray(tasks.id, sheet.taskIds))),
  });

  const itemLabels = sheet.itemIds.map((itemId): Label => {
    const item = getLiveRecord(records.items, itemId);
    return {
      qrContent: buildItemLink(publicUrl, itemId),
      title: item.name,
      detail: describeItemLocation(item, records),
      instruction: 'Scan to open in Gable',
    };
  });
  const taskLabels = sheet.taskIds.map((taskId): Label => {
    const task = getLiveRecord(records.tasks, taskId);
    return {
      qrContent: buildTaskQrContent(task),
      title: task.title,
      detail: describeRecurrence(task, home) ?? '',
      instruction: 'Scan in Gable to add this task',
    };
  });
  return [...itemLabels, ...taskLabels];
}
