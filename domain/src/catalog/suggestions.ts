import { CATALOG, findCatalogEntry } from './catalog';
import type { CatalogEntry, CatalogTask } from './catalogEntry';
import type { HomeKind } from '../models/home';
import type { Item } from '../models/item';
import type { Task } from '../models/task';
import { findLiveRecord, listLiveRecords } from '../rules/deletion';
import { groupByKey } from '../utils/collections';
import { foldText } from '../values/text';

/** What a catalog entry would add to a home. */
export interface MaintenanceSuggestion {
  entry: CatalogEntry;
  /** The item that receives the tasks. Without it, an entry that has a category creates one. */
  existingItem: Item | undefined;
  missingTasks: CatalogTask[];
}

export interface MaintenanceRecords {
  homeKind: HomeKind;
  items: ReadonlyMap<string, Item>;
  tasks: ReadonlyMap<string, Task>;
}

function groupOpenTasksByTitle(tasks: ReadonlyMap<string, Task>): Map<string, Task[]> {
  const openTasks = listLiveRecords(tasks).filter((task) => task.status === 'open');
  return groupByKey(openTasks, (task) => foldText(task.title));
}

/** One suggestion per checklist entry, without the items and tasks that the home already has. */
export function listChecklistSuggestions({
  homeKind,
  items,
  tasks,
}: MaintenanceRecords): MaintenanceSuggestion[] {
  const tasksByTitle = groupOpenTasksByTitle(tasks);
  const itemsByEntry = groupByKey(listLiveRecords(items), (item) =>
    findCatalogEntry(item.name, homeKind),
  );
  return CATALOG[homeKind]
    .filter((entry) => entry.tasks.length > 0)
    .map((entry) => ({
      entry,
      existingItem: itemsByEntry.get(entry)?.[0],
      missingTasks: entry.tasks.filter((task) => !tasksByTitle.has(foldText(task.title))),
    }));
}

/** The usual tasks that `item` lacks. Undefined when there are none. */
export function findItemSuggestion(
  item: Item,
  { homeKind, items, tasks }: MaintenanceRecords,
): MaintenanceSuggestion | undefined {
  const entry = findCatalogEntry(item.name, homeKind);
  if (!entry) return undefined;

  // A second furnace needs its own tasks, so those of the first do not count.
  function belongsToOtherItemOfEntry(task: Task): boolean {
    const linkedItem = findLiveRecord(items, task.itemId);
    if (!linkedItem || linkedItem.id === item.id) return false;
    return findCatalogEntry(linkedItem.name, homeKind) === entry;
  }

  const tasksByTitle = groupOpenTasksByTitle(tasks);
  const missingTasks = entry.tasks.filter(({ title }) =>
    (tasksByTitle.get(foldText(title)) ?? []).every(belongsToOtherItemOfEntry),
  );
  return missingTasks.length > 0 ? { entry, existingItem: item, missingTasks } : undefined;
}

export function needsNewItem({
  entry,
  existingItem,
}: Pick<MaintenanceSuggestion, 'entry' | 'existingItem'>): boolean {
  return entry.category !== null && existingItem === undefined;
}
