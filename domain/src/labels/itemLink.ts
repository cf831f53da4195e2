import { idSchema } from '../models/fields';
import type { HomeState } from '../models/homeState';

/** The path on the server, and in the app's URL scheme, that precedes an item's id. */
export const ITEM_LINK_PATH = '/label';

const ITEM_LINK_PATTERN =
  /^(?:https?:\/\/[^\s?#]+|gable:\/{1,2})\/label\/([\da-f-]{36})\/?(?:[?#]\S*)?$/i;

/** The content of an item's QR label. `publicUrl` has no trailing slash. */
export function buildItemLink(publicUrl: string, itemId: string): string {
  return `${publicUrl}${ITEM_LINK_PATH}/${itemId}`;
}

/** The link with which the page behind a label opens the app. */
export function buildItemAppLink(itemId: string): string {
  return `gable:/${ITEM_LINK_PATH}/${itemId}`;
}

/**
 * Returns the item id in either kind of link, or null for any other `text`. The host is ignored,
 * so that printed labels still scan after the server moves.
 */
export function parseItemLink(text: string): string | null {
  return idSchema.safeParse(ITEM_LINK_PATTERN.exec(text.trim())?.[1]).data ?? null;
}

/** A link does not name its item's home, so the item is looked up in each of the user's `homes`. */
export function findItemHomeId(
  homes: ReadonlyMap<string, HomeState>,
  itemId: string,
): string | undefined {
  return [...homes.values()].find(({ records }) => records.items.has(itemId))?.home.id;
}
