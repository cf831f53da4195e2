import type { HomeCreateFields } from '@gable/domain';

import type { SeedBuilder } from './SeedBuilder';

export function buildOutback(seed: SeedBuilder): HomeCreateFields {
  seed.addRecord('contractors', {
    name: 'Eastside Auto',
    trade: 'Mechanic',
    phone: '(608) 555-0131',
  });
  const tiresId = seed.addRecord('items', {
    name: 'Tires',
    category: 'vehicle_part',
    brand: 'Michelin',
    model: 'CrossClimate 2',
    specs: { Size: '225/65R17', Pressure: '35 psi' },
    purchasePriceCents: 92_000,
  });
  seed.addRecord('items', {
    name: 'Battery',
    category: 'vehicle_part',
    brand: 'Interstate',
    specs: { 'Group size': '25' },
    warrantyEnd: seed.getDate(400),
    purchasePriceCents: 18_900,
  });
  seed.addPaidService('Eastside Auto', 'vehicle', {
    description: 'Oil and filter change',
    date: seed.getDate(-150),
    odometer: 56_500,
    costCents: 8995,
  });
  seed.addPaidService('Eastside Auto', 'vehicle', {
    itemId: tiresId,
    description: 'Rotated and balanced',
    date: seed.getDate(-4),
    odometer: 61_100,
    costCents: 6000,
  });
  const oilId = seed.addRecord('items', {
    name: 'Engine oil',
    category: 'vehicle_part',
    brand: 'Idemitsu',
    specs: { 'Oil type': '0W-20', Capacity: '5.1 qt' },
    reorderUrl: 'https://example.com/oil/0w-20',
  });
  seed.addRecord('tasks', {
    title: 'Change the oil',
    itemId: oilId,
    notes: 'Book at https://example.com/eastside-auto.',
    due: seed.getDate(32),
    recurrence: 'monthly',
    interval: 6,
    recurrenceBasis: 'completion',
    dueOdometer: 61_500,
    odometerInterval: 5000,
  });
  seed.addRecord('tasks', {
    title: 'Renew registration',
    due: seed.getDate(70),
    recurrence: 'yearly',
  });
  return {
    kind: 'car',
    name: 'Outback',
    country: 'US',
    make: 'Subaru',
    model: 'Outback',
    year: 2019,
    plate: 'AKD-4821',
    odometer: 61_240,
  };
}

export function buildCivic(seed: SeedBuilder): HomeCreateFields {
  seed.addRecord('serviceEvents', {
    description: 'Replaced front brake pads',
    date: seed.getDate(-200),
    odometer: 114_300,
  });
  seed.addRecord('tasks', {
    title: 'Replace wiper blades',
    due: seed.getDate(20),
    recurrence: 'yearly',
  });
  return {
    kind: 'car',
    name: 'Civic',
    country: 'US',
    make: 'Honda',
    model: 'Civic',
    year: 2014,
    odometer: 118_905,
  };
}
