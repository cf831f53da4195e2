import {
  findActiveShare,
  getCurrency,
  getOdometerUnit,
  groupByKey,
  type Project,
  type SharedProject,
  sortByText,
} from '@gable/domain';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/database';
import { homes } from '../db/schema/homes';
import { items, projects, serviceEvents } from '../db/schema/records';

async function listSharedItems(
  db: Queryable,
  { homeId, itemIds }: Project,
): Promise<SharedProject['items']> {
  const [linkedItems, events] = await Promise.all([
    db
      .select({ id: items.id, name: items.name })
      .from(items)
      .where(and(eq(items.homeId, homeId), isAnyOf(items.id, itemIds), isNull(items.deletedAt))),
    db
      .select({
        itemId: serviceEvents.itemId,
        fields: {
          date: serviceEvents.date,
          description: serviceEvents.description,
          odometer: serviceEvents.odometer,
        },
      })
      .from(serviceEvents)
      .where(and(isAnyOf(serviceEvents.itemId, itemIds), isNull(serviceEvents.deletedAt)))
      .orderBy(desc(serviceEvents.date), desc(serviceEvents.createdAt)),
  ]);
  const eventsByItemId = groupByKey(events, (event) => event.itemId);
  return sortByText(linkedItems, (item) => item.name).map(({ id, name }) => ({
    name,
    serviceEvents: (eventsByItemId.get(id) ?? []).map((event) => event.fields),
  }));
}

/** The allow-listed fields for `token`. Null unless it is the active link of a live project. */
export async function findSharedProject(
  db: Queryable,
  token: string,
): Promise<SharedProject | null> {
  // PostgreSQL fails a query whose parameter holds NUL.
  if (!z.regexes.base64url.test(token)) return null;
  const [row] = await db
    .select({ project: projects, home: homes })
    .from(projects)
    .innerJoin(homes, eq(homes.id, projects.homeId))
    .where(and(eq(projects.shareToken, token), isNull(projects.deletedAt)));
  if (!row || !findActiveShare(row.project, new Date().toISOString())) return null;

  const { title, scope, estimateCents, scheduledDate, status } = row.project;
  return {
    project: { title, scope, estimateCents, scheduledDate, status },
    items: await listSharedItems(db, row.project),
    currency: getCurrency(row.home.country),
    odometerUnit: getOdometerUnit(row.home),
  };
}
