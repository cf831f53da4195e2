import type { HomeCreateFields } from '@gable/domain';

import type { SeedBuilder } from './SeedBuilder';

export function buildTriplex(seed: SeedBuilder): HomeCreateFields {
  const [groundFloorId, secondFloorId, thirdFloorId] = [
    'Ground floor',
    'Second floor',
    'Third floor',
  ].map((label) => seed.addRecord('units', { label }));
  seed.addRecord('contractors', {
    name: 'Plomberie du Plateau',
    trade: 'Plumbing',
    phone: '(514) 555-0163',
  });

  const exchangerId = seed.addRecord('items', {
    name: 'Échangeur d’air',
    category: 'system',
    unitId: groundFloorId,
    brand: 'Venmar',
    model: 'E15',
    specs: { 'Filter size': '16x25x1' },
    purchasePriceCents: 165_000,
  });
  const heaterId = seed.addRecord('items', {
    name: 'Water heater',
    category: 'system',
    unitId: secondFloorId,
    brand: 'Giant',
    model: '172E',
    warrantyEnd: seed.getDate(19),
    purchasePriceCents: 89_900,
  });
  seed.addRecord('items', {
    name: 'Range',
    category: 'appliance',
    unitId: thirdFloorId,
    location: 'Kitchen',
    brand: 'Frigidaire',
    purchasePriceCents: 94_900,
  });

  seed.addPaidService('Plomberie du Plateau', 'repair', {
    itemId: heaterId,
    description: 'Replaced lower element',
    date: seed.getDate(-60),
    costCents: 31_040,
  });
  seed.addRecord('expenses', {
    vendor: 'Quincaillerie Mont-Royal',
    category: 'maintenance',
    unitId: thirdFloorId,
    date: seed.getDate(-1),
    amountCents: 2307,
  });
  seed.addRecord('tasks', {
    title: 'Clean exchanger filters',
    due: seed.getDate(6),
    recurrence: 'quarterly',
    itemId: exchangerId,
  });
  seed.addRecord('tasks', {
    title: 'Send lease renewals',
    due: seed.getDate(45),
    recurrence: 'yearly',
  });

  return {
    kind: 'property',
    propertyType: 'multifamily',
    name: 'Rue Fabre triplex',
    addressLine: '4520 rue Fabre',
    city: 'Montréal',
    region: 'QC',
    postal: 'H2J 3V6',
    country: 'CA',
    purchaseDate: seed.getDate(-1500),
    purchasePriceCents: 112_500_000,
  };
}
