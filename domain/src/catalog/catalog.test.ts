import { expect, it } from 'vitest';

import { CATALOG, findCatalogEntry, STARTER_ITEM_NAMES } from './catalog';
import { HOME_KINDS } from '../models/home';

it.each([
  ['Gas furnace', 'Furnace'],
  ['FURNACE (attic)', 'Furnace'],
  ['Water heater #2', 'Water heater'],
  ['Rheem water heater XG50', 'Water heater'],
  ['Fridge – garage', 'Refrigerator'],
  ['Upstairs A/C', 'Air conditioner'],
  ['Smoke detectors', 'Smoke alarms'],
  ['Wood stove', 'Fireplace'],
  ['Furnace filter', 'Air filter'],
])('matches the item name %s to the entry %s', (itemName, expectedName) => {
  expect(findCatalogEntry(itemName, 'property').name).toBe(expectedName);
});

it.each([
  'Furnace blower',
  'Pressure washer',
  'Hair dryer',
  'Battery',
  'Gutters',
  'constructor',
  '冷蔵庫',
  '',
])('matches no property entry for the item name "%s"', (itemName) => {
  expect(findCatalogEntry(itemName, 'property')).toBeUndefined();
});

it.each(HOME_KINDS)('resolves every %s item name and alias to its own entry', (homeKind) => {
  for (const entry of CATALOG[homeKind].filter(({ category }) => category !== null)) {
    for (const name of [entry.name, ...(entry.aliases ?? [])]) {
      expect(findCatalogEntry(name, homeKind), name).toBe(entry);
    }
  }
});

it.each(HOME_KINDS)('has an entry for every %s starter item', (homeKind) => {
  const names = STARTER_ITEM_NAMES[homeKind];

  expect(names.map((name) => findCatalogEntry(name, homeKind).name)).toEqual(names);
});

it('has unique task titles', () => {
  const titles = Object.values(CATALOG)
    .flat()
    .flatMap((entry) => entry.tasks.map((task) => task.title));

  expect([...new Set(titles)]).toEqual(titles);
});
