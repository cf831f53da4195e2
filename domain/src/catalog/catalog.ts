import { APPLIANCE_ENTRIES } from './applianceEntries';
import { CAR_ENTRIES } from './carEntries';
import type { CatalogEntry } from './catalogEntry';
import { CHORE_ENTRIES } from './choreEntries';
import { SYSTEM_ENTRIES } from './systemEntries';
import type { HomeKind } from '../models/home';
import { foldText } from '../values/text';

export const CATALOG: Record<HomeKind, CatalogEntry[]> = {
  property: [...SYSTEM_ENTRIES, ...APPLIANCE_ENTRIES, ...CHORE_ENTRIES],
  car: CAR_ENTRIES,
};

/** The items that an empty inventory offers. */
export const STARTER_ITEM_NAMES: Record<HomeKind, string[]> = {
  property: ['Furnace', 'Water heater', 'Refrigerator'],
  car: ['Engine oil', 'Tires', 'Battery'],
};

/** Names that end in the name of an entry but denote another kind of item. */
const EXCLUDED_NAMES = [
  'Pressure washer',
  'Power washer',
  'Rubber washer',
  'Hair dryer',
  'Blow dryer',
  'Hand dryer',
  'Boot dryer',
  'Microwave oven',
  'Toaster oven',
  'Dutch oven',
  'Camp stove',
  'Camping stove',
  'Electric fireplace',
  'Fob battery',
  'Key battery',
  'Remote battery',
  'Spare tire',
];

const MAX_NAME_WORD_COUNT = 3;
/** Starts the qualifier of "Furnace (attic)", "Furnace, attic" or "Furnace - attic". */
const QUALIFIER_SEPARATOR = /[(,]| - /;

/** The folded words of `name` without its qualifier, numbers and plural endings. */
function listNameWords(name: string): string[] {
  const [baseName = ''] = foldText(name).split(QUALIFIER_SEPARATOR, 1);
  return (baseName.match(/\b[a-z]+\b/g) ?? []).map((word) => word.replace(/s$/, ''));
}

/** Maps each name and alias to its entry, and each excluded name to undefined. */
function buildNameIndex(entries: CatalogEntry[]): Map<string, CatalogEntry | undefined> {
  const index = new Map<string, CatalogEntry | undefined>();
  for (const name of EXCLUDED_NAMES) index.set(listNameWords(name).join(' '), undefined);
  for (const entry of entries.filter(({ category }) => category !== null)) {
    for (const name of [entry.name, ...(entry.aliases ?? [])]) {
      index.set(listNameWords(name).join(' '), entry);
    }
  }
  return index;
}

const NAME_INDEXES = {
  property: buildNameIndex(CATALOG.property),
  car: buildNameIndex(CATALOG.car),
};

/** Matches the last words of `itemName`: "Gas furnace" is a furnace, and "Furnace blower" is not. */
export function findCatalogEntry(itemName: string, homeKind: HomeKind): CatalogEntry | undefined {
  const index = NAME_INDEXES[homeKind];
  const words = listNameWords(itemName);
  for (let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount--) {
    const suffix = words.slice(-wordCount).join(' ');
    if (index.has(suffix)) return index.get(suffix);
  }
  return undefined;
}
