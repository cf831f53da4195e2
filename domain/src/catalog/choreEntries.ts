import type { CatalogEntry } from './catalogEntry';

/** A property's recurring work that has no item. */
export const CHORE_ENTRIES: CatalogEntry[] = [
  {
    name: 'Housekeeping',
    icon: 'broom',
    category: null,
    tasks: [{ title: 'Housekeeping', recurrence: 'weekly', interval: 2 }],
  },
  {
    name: 'Gutters',
    icon: 'leaf',
    category: null,
    tasks: [
      {
        title: 'Clean gutters',
        recurrence: 'monthly',
        interval: 6,
        month: 11,
        notes: 'Run water through each downspout to check that it drains.',
      },
    ],
  },
  {
    name: 'Windows',
    icon: 'window-closed-variant',
    category: null,
    tasks: [{ title: 'Wash windows', recurrence: 'monthly', interval: 6, month: 4 }],
  },
  {
    name: 'Dog walking',
    icon: 'dog-side',
    category: null,
    tasks: [{ title: 'Walk the dog', recurrence: 'daily' }],
  },
  {
    name: 'Pool service',
    icon: 'pool',
    category: null,
    tasks: [
      {
        title: 'Service pool',
        recurrence: 'weekly',
        notes: 'Skim, empty the baskets and test the water.',
      },
    ],
  },
  {
    name: 'Outdoor faucets',
    icon: 'snowflake',
    category: null,
    tasks: [
      {
        title: 'Drain outdoor faucets',
        recurrence: 'yearly',
        month: 10,
        notes: 'Take the hoses off before the first frost.',
      },
    ],
  },
];
