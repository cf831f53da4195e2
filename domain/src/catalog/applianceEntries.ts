import type { CatalogEntry } from './catalogEntry';

export const APPLIANCE_ENTRIES: CatalogEntry[] = [
  {
    name: 'Refrigerator',
    icon: 'fridge-outline',
    category: 'appliance',
    aliases: ['Fridge'],
    specLabels: ['Water filter', 'Capacity', 'Width'],
    tasks: [
      { title: 'Replace fridge water filter', recurrence: 'monthly', interval: 6 },
      {
        title: 'Vacuum fridge coils',
        recurrence: 'yearly',
        notes: 'Unplug it first. The coils are at the back or behind the bottom grille.',
      },
    ],
  },
  {
    name: 'Dishwasher',
    icon: 'dishwasher',
    category: 'appliance',
    aliases: ['Dish washer'],
    specLabels: ['Width', 'Detergent'],
    tasks: [{ title: 'Clean dishwasher filter', recurrence: 'monthly' }],
  },
  {
    name: 'Range',
    icon: 'stove',
    category: 'appliance',
    aliases: ['Stove', 'Oven'],
    specLabels: ['Fuel', 'Width', 'Bulb type'],
    tasks: [{ title: 'Clean oven', recurrence: 'monthly', interval: 6 }],
  },
  {
    name: 'Range hood',
    icon: 'fan',
    category: 'appliance',
    aliases: ['Vent hood', 'Cooker hood'],
    specLabels: ['Filter size', 'Bulb type'],
    tasks: [{ title: 'Degrease range hood filter', recurrence: 'quarterly' }],
  },
  {
    name: 'Washer',
    icon: 'washing-machine',
    category: 'appliance',
    aliases: ['Washing machine'],
    specLabels: ['Capacity', 'Detergent'],
    tasks: [
      { title: 'Run washer cleaning cycle', recurrence: 'monthly', interval: 2 },
      {
        title: 'Check washer hoses',
        recurrence: 'yearly',
        notes: 'Replace a hose that is cracked, bulging or damp.',
      },
    ],
  },
  {
    name: 'Dryer',
    icon: 'tumble-dryer',
    category: 'appliance',
    specLabels: ['Fuel', 'Capacity', 'Vent size'],
    tasks: [
      {
        title: 'Clean dryer vent',
        recurrence: 'yearly',
        notes: 'Clear lint from the whole duct, up to the flap outside.',
      },
    ],
  },
  {
    name: 'Fire extinguisher',
    icon: 'fire-extinguisher',
    category: 'other',
    specLabels: ['Class', 'Replace by'],
    tasks: [{ title: 'Check extinguisher gauge', recurrence: 'monthly' }],
  },
  {
    name: 'Lawn mower',
    icon: 'mower',
    category: 'other',
    aliases: ['Mower', 'Lawnmower'],
    specLabels: ['Blade length', 'Oil type', 'Spark plug'],
    tasks: [
      { title: 'Sharpen mower blade', recurrence: 'yearly', month: 3 },
      { title: 'Store mower for winter', recurrence: 'yearly', month: 11 },
    ],
  },
  {
    name: 'Grill',
    icon: 'grill-outline',
    category: 'other',
    aliases: ['Barbecue', 'BBQ'],
    specLabels: ['Fuel', 'Grate size'],
    tasks: [{ title: 'Deep clean grill', recurrence: 'yearly', month: 5 }],
  },
  {
    name: 'Air filter',
    icon: 'air-filter',
    category: 'part',
    aliases: ['Furnace filter'],
    specLabels: ['Size', 'MERV rating'],
    tasks: [],
  },
  {
    name: 'Water filter',
    icon: 'water-outline',
    category: 'part',
    specLabels: ['Part number'],
    tasks: [],
  },
];
