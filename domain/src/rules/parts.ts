import { DomainError } from '../errors';
import { MAX_PART_DEPTH } from '../limits';
import { findLiveRecord, listLiveRecords } from './deletion';
import type { Item } from '../models/item';
import { groupByKey } from '../utils/collections';

type ItemMap = ReadonlyMap<string, Item>;

/** The parent of `item`, its parent, and so on. A deleted item ends the chain. */
export function listAncestors(items: ItemMap, item: Item): Item[] {
  const ancestors: Item[] = [];
  let parent = findLiveRecord(items, item.parentItemId);
  while (parent && !ancestors.includes(parent)) {
    ancestors.push(parent);
    parent = findLiveRecord(items, parent.parentItemId);
  }
  return ancestors;
}

/** The parts of the item `itemId`, then their parts, and so on: one array per level. */
export function listPartLevels(items: ItemMap, itemId: string): Item[][] {
  const partsByParentId = groupByKey(listLiveRecords(items), (item) => item.parentItemId);
  const levels: Item[][] = [];
  let level = partsByParentId.get(itemId) ?? [];
  while (level.length > 0 && levels.length < MAX_PART_DEPTH) {
    levels.push(level);
    level = level.flatMap((part) => partsByParentId.get(part.id) ?? []);
  }
  return levels;
}

/** Why `item` cannot be stored under its `parentItemId`, or null when it can. */
export function findNestingError(items: ItemMap, item: Item): DomainError | null {
  if (item.parentItemId === null) return null;

  const ancestors = listAncestors(items, item);
  if ([item, ...ancestors].some((entry) => entry.parentItemId === item.id)) {
    return new DomainError(
      'part_cycle',
      `parentItemId ${item.parentItemId} makes item ${item.id} its own ancestor`,
    );
  }
  const partLevelCount = items.has(item.id) ? listPartLevels(items, item.id).length : 0;
  const depth = ancestors.length + 1 + partLevelCount;
  if (depth > MAX_PART_DEPTH) {
    return new DomainError(
      'part_depth_exceeded',
      `depth ${depth} exceeds MAX_PART_DEPTH ${MAX_PART_DEPTH}`,
    );
  }
  return null;
}
