import type { HomeCreateFields } from '@gable/domain';

import { addHouseDocuments } from './documents';
import { addHouseItems } from './houseItems';
import type { SeedBuilder } from './SeedBuilder';

const UTILITY_BILL_CENTS = [
  21_435, 19_880, 14_210, 9_875, 11_240, 13_990, 14_530, 10_420, 9_310, 12_760, 17_145, 20_690,
  22_015,
];

function addContractors(seed: SeedBuilder): void {
  seed.addRecord('contractors', {
    name: 'Dane Heating',
    trade: 'Heating and cooling',
    phone: '(608) 555-0142',
    email: 'service@daneheating.example',
    notes: 'The yearly plan covers one tune-up.',
  });
  seed.addRecord('contractors', {
    name: 'Lakeview Exteriors',
    trade: 'Roofing and gutters',
    phone: '(608) 555-0177',
  });
  seed.addRecord('contractors', {
    name: 'Isthmus Plumbing',
    trade: 'Plumbing',
    phone: '(608) 555-0119',
    email: 'office@isthmusplumbing.example',
  });
}

function addServiceHistory(seed: SeedBuilder): void {
  const furnaceId = seed.getId('items', 'Furnace');
  seed.addPaidService('Dane Heating', 'maintenance', {
    itemId: furnaceId,
    description: 'Annual tune-up',
    date: seed.getDate(-26),
    costCents: 14_900,
  });
  seed.addPaidService('Dane Heating', 'repair', {
    itemId: furnaceId,
    description: 'Replaced igniter',
    date: seed.getDate(-281),
    costCents: 28_500,
  });
  seed.addPaidService('Isthmus Plumbing', 'repair', {
    itemId: seed.getId('items', 'Water heater'),
    description: 'Replaced relief valve',
    date: seed.getDate(-5),
    costCents: 20_000,
  });
}

function addTasks(seed: SeedBuilder): void {
  seed.addRecord('tasks', {
    title: 'Replace furnace filter',
    due: seed.getDate(-3),
    recurrence: 'quarterly',
    itemId: seed.getId('items', 'Air filter'),
    notes: 'The arrow on the frame points toward the furnace.',
  });
  seed.addRecord('tasks', {
    title: 'Clean gutters',
    due: seed.getDate(1),
    contractorId: seed.getId('contractors', 'Lakeview Exteriors'),
  });
  seed.addRecord('tasks', {
    title: 'Test smoke alarms',
    due: seed.getDate(4),
    recurrence: 'monthly',
  });
  seed.addRecord('tasks', {
    title: 'Flush water heater',
    due: seed.getDate(25),
    recurrence: 'yearly',
    itemId: seed.getId('items', 'Water heater'),
  });
  seed.addRecord('tasks', { title: 'Touch up hallway paint' });
  seed.addCompletedTask({ title: 'Housekeeping', recurrence: 'weekly', interval: 2 }, -2);
  seed.addCompletedTask({ title: 'Fix the gate latch' }, -12);
}

function addExpenses(seed: SeedBuilder): void {
  UTILITY_BILL_CENTS.forEach((amountCents, monthIndex) => {
    seed.addRecord('expenses', {
      vendor: 'Capitol Gas and Electric',
      category: 'utility',
      date: seed.getDateInMonth(-monthIndex, 1),
      amountCents,
    });
  });
  seed.addRecord('expenses', {
    vendor: 'Northside Hardware',
    category: 'maintenance',
    date: seed.getDate(-2),
    amountCents: 8450,
    note: 'Filters and a gutter guard',
  });
  seed.addRecord('expenses', {
    vendor: 'Badger Mutual',
    category: 'insurance',
    date: seed.getDate(-135),
    amountCents: 148_000,
  });
  const contractorId = seed.getId('contractors', 'Lakeview Exteriors');
  seed.addRecord('expenses', {
    vendor: 'Lakeview Exteriors',
    category: 'capital_improvement',
    contractorId,
    date: seed.getDate(-108),
    amountCents: 500_000,
    note: 'New gutters and soffits',
  });
  seed.addRecord('expenses', {
    vendor: 'Lakeview Exteriors',
    category: 'capital_improvement',
    contractorId,
    date: seed.getDate(-640),
    amountCents: 1_240_000,
    note: 'New roof',
  });
}

function addProjects(seed: SeedBuilder): void {
  seed.addRecord('projects', {
    title: 'Replace furnace blower',
    scope: 'The blower rattles at start-up. Replace the motor and capacitor.',
    contractorId: seed.getId('contractors', 'Dane Heating'),
    estimateCents: 86_000,
    scheduledDate: seed.getDate(14),
    itemIds: [seed.getId('items', 'Furnace')],
  });
  seed.addRecord('projects', {
    title: 'Insulate the attic',
    scope: 'Seal the gaps and top up to R-49.',
  });
  seed.addRecord('projects', {
    title: 'New gutters and soffits',
    contractorId: seed.getId('contractors', 'Lakeview Exteriors'),
    estimateCents: 480_000,
    scheduledDate: seed.getDate(-110),
    status: 'done',
  });
}

export function buildHouse(seed: SeedBuilder): HomeCreateFields {
  addContractors(seed);
  addHouseItems(seed);
  addServiceHistory(seed);
  addTasks(seed);
  addExpenses(seed);
  addHouseDocuments(seed);
  addProjects(seed);
  return {
    kind: 'property',
    propertyType: 'house',
    name: 'Maple Street',
    addressLine: '48 Maple St',
    city: 'Madison',
    region: 'WI',
    postal: '53703',
    country: 'US',
    purchaseDate: seed.getDate(-2200),
    purchasePriceCents: 34_200_000,
  };
}
