import type { CatalogEntry } from './catalogEntry';

export const CAR_ENTRIES: CatalogEntry[] = [
  {
    name: 'Engine oil',
    icon: 'oil',
    category: 'vehicle_part',
    aliases: ['Motor oil', 'Oil filter'],
    specLabels: ['Oil type', 'Capacity', 'Filter number'],
    tasks: [
      {
        title: 'Change the oil',
        recurrence: 'monthly',
        interval: 6,
        odometerInterval: { mi: 5_000, km: 8_000 },
      },
    ],
  },
  {
    name: 'Tires',
    icon: 'tire',
    category: 'vehicle_part',
    aliases: ['Tyres'],
    specLabels: ['Size', 'Pressure'],
    tasks: [
      {
        title: 'Check tire pressure',
        recurrence: 'monthly',
        notes: 'Measure when the tires are cold. The right pressure is on the driver’s door frame.',
      },
      { title: 'Rotate tires', recurrence: 'yearly', odometerInterval: { mi: 7_500, km: 12_000 } },
    ],
  },
  {
    name: 'Brakes',
    icon: 'car-brake-alert',
    category: 'vehicle_part',
    aliases: ['Brake pads'],
    specLabels: ['Pad number', 'Fluid type'],
    tasks: [
      {
        title: 'Have brakes inspected',
        recurrence: 'yearly',
        odometerInterval: { mi: 12_000, km: 20_000 },
      },
      {
        title: 'Replace brake fluid',
        recurrence: 'yearly',
        interval: 2,
        odometerInterval: { mi: 30_000, km: 50_000 },
      },
    ],
  },
  {
    name: 'Battery',
    icon: 'car-battery',
    category: 'vehicle_part',
    specLabels: ['Group size', 'Cold cranking amps'],
    tasks: [
      {
        title: 'Test battery',
        recurrence: 'yearly',
        month: 10,
        notes: 'A weak battery tends to fail in the first cold weather.',
      },
    ],
  },
  {
    name: 'Wiper blades',
    icon: 'wiper',
    category: 'vehicle_part',
    aliases: ['Wipers'],
    specLabels: ['Driver side', 'Passenger side', 'Rear'],
    tasks: [{ title: 'Replace wiper blades', recurrence: 'yearly', month: 10 }],
  },
  {
    name: 'Engine air filter',
    icon: 'air-filter',
    category: 'vehicle_part',
    aliases: ['Air filter'],
    specLabels: ['Part number'],
    tasks: [
      {
        title: 'Replace engine air filter',
        recurrence: 'yearly',
        interval: 2,
        odometerInterval: { mi: 30_000, km: 50_000 },
      },
    ],
  },
  {
    name: 'Cabin air filter',
    icon: 'car-seat',
    category: 'vehicle_part',
    aliases: ['Cabin filter'],
    specLabels: ['Part number'],
    tasks: [
      {
        title: 'Replace cabin air filter',
        recurrence: 'yearly',
        odometerInterval: { mi: 15_000, km: 25_000 },
      },
    ],
  },
  {
    name: 'Coolant',
    icon: 'car-coolant-level',
    category: 'vehicle_part',
    aliases: ['Antifreeze'],
    specLabels: ['Type', 'Capacity'],
    tasks: [
      {
        title: 'Check coolant level',
        recurrence: 'monthly',
        interval: 6,
        month: 5,
        notes: 'Open the cap only when the engine is cold.',
      },
    ],
  },
  {
    name: 'Car wash',
    icon: 'car-wash',
    category: null,
    tasks: [{ title: 'Wash the car', recurrence: 'monthly' }],
  },
  {
    name: 'Light check',
    icon: 'car-light-high',
    category: null,
    tasks: [{ title: 'Check exterior lights', recurrence: 'quarterly' }],
  },
  {
    name: 'Winter tire swap',
    icon: 'snowflake',
    category: null,
    tasks: [
      { title: 'Put winter tires on', recurrence: 'yearly', month: 11 },
      { title: 'Take winter tires off', recurrence: 'yearly', month: 4 },
    ],
  },
];
