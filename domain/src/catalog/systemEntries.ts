import type { CatalogEntry } from './catalogEntry';

export const SYSTEM_ENTRIES: CatalogEntry[] = [
  {
    name: 'Furnace',
    icon: 'hvac',
    category: 'system',
    specLabels: ['Filter size', 'Fuel', 'Output'],
    tasks: [
      {
        title: 'Replace furnace filter',
        recurrence: 'quarterly',
        notes: 'The arrow on the filter’s frame points toward the furnace.',
      },
      {
        title: 'Tune up furnace',
        recurrence: 'yearly',
        month: 9,
        notes: 'Book a technician before the heating season.',
      },
    ],
  },
  {
    name: 'Air conditioner',
    icon: 'air-conditioner',
    category: 'system',
    aliases: ['AC', 'A/C', 'AC unit', 'Air conditioning', 'Central air'],
    specLabels: ['Capacity', 'Refrigerant', 'Filter size'],
    tasks: [
      {
        title: 'Service air conditioner',
        recurrence: 'yearly',
        month: 4,
        notes: 'Have the coils and the drain line cleaned before the first hot day.',
      },
    ],
  },
  {
    name: 'Heat pump',
    icon: 'heat-pump-outline',
    category: 'system',
    aliases: ['Mini split'],
    specLabels: ['Capacity', 'Refrigerant', 'Filter size'],
    tasks: [
      { title: 'Clean heat pump filters', recurrence: 'monthly', interval: 2 },
      { title: 'Service heat pump', recurrence: 'yearly', month: 9 },
    ],
  },
  {
    name: 'Boiler',
    icon: 'radiator',
    category: 'system',
    specLabels: ['Fuel', 'Output', 'Normal pressure'],
    tasks: [
      { title: 'Service boiler', recurrence: 'yearly', month: 9 },
      {
        title: 'Bleed radiators',
        recurrence: 'yearly',
        month: 10,
        notes: 'Let them cool first, and check the boiler’s pressure afterward.',
      },
    ],
  },
  {
    name: 'Water heater',
    icon: 'water-boiler',
    category: 'system',
    aliases: ['Hot water tank'],
    specLabels: ['Capacity', 'Fuel'],
    tasks: [
      {
        title: 'Flush water heater',
        recurrence: 'yearly',
        notes: 'Turn off the gas or power and let the water cool, then drain until it runs clear.',
      },
    ],
  },
  {
    name: 'Smoke alarms',
    icon: 'smoke-detector-variant',
    category: 'system',
    aliases: ['Smoke detector'],
    specLabels: ['Battery type', 'Replace by'],
    tasks: [
      {
        title: 'Test smoke alarms',
        recurrence: 'monthly',
        notes: 'Test the carbon monoxide alarms too.',
      },
      { title: 'Replace alarm batteries', recurrence: 'yearly' },
    ],
  },
  {
    name: 'Sump pump',
    icon: 'water-pump',
    category: 'system',
    specLabels: ['Horsepower', 'Backup battery'],
    tasks: [
      {
        title: 'Test sump pump',
        recurrence: 'quarterly',
        notes: 'Pour a bucket of water into the pit. The pump should start, empty it and stop.',
      },
    ],
  },
  {
    name: 'Water softener',
    icon: 'water-opacity',
    category: 'system',
    specLabels: ['Salt type', 'Hardness setting'],
    tasks: [{ title: 'Top up softener salt', recurrence: 'monthly', interval: 2 }],
  },
  {
    name: 'Garage door',
    icon: 'garage-variant',
    category: 'system',
    aliases: ['Garage door opener'],
    specLabels: ['Door size', 'Remote battery'],
    tasks: [
      {
        title: 'Lubricate garage door',
        recurrence: 'monthly',
        interval: 6,
        notes: 'Also check that it reverses when something is in its way.',
      },
    ],
  },
  {
    name: 'Fireplace',
    icon: 'fireplace',
    category: 'system',
    aliases: ['Chimney', 'Wood stove', 'Pellet stove'],
    specLabels: ['Fuel', 'Flue size'],
    tasks: [{ title: 'Have chimney inspected', recurrence: 'yearly', month: 8 }],
  },
  {
    name: 'Roof',
    icon: 'home-roof',
    category: 'system',
    specLabels: ['Material', 'Color', 'Year installed'],
    tasks: [
      {
        title: 'Check roof for damage',
        recurrence: 'yearly',
        month: 4,
        notes: 'Look for loose shingles and flashing from the ground, and for stains in the attic.',
      },
    ],
  },
  {
    name: 'Lawn sprinklers',
    icon: 'sprinkler-variant',
    category: 'system',
    aliases: ['Irrigation', 'Irrigation system'],
    specLabels: ['Zones', 'Shutoff location'],
    tasks: [
      { title: 'Start up sprinklers', recurrence: 'yearly', month: 5 },
      { title: 'Drain sprinklers for winter', recurrence: 'yearly', month: 10 },
    ],
  },
];
