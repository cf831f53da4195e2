import type { SeedBuilder } from './SeedBuilder';

export function addHouseItems(seed: SeedBuilder): void {
  const furnaceId = seed.addRecord('items', {
    name: 'Furnace',
    category: 'system',
    location: 'Basement',
    brand: 'Carrier',
    model: '59SC5',
    serial: '1219A48210',
    specs: { 'Filter size': '16x25x1', Fuel: 'Natural gas' },
    purchaseDate: seed.getDate(-1400),
    purchasePriceCents: 485_000,
    warrantyEnd: seed.getDate(790),
  });
  seed.addRecord('items', {
    name: 'Air filter',
    category: 'part',
    parentItemId: furnaceId,
    specs: { Rating: 'MERV 11', Size: '16x25x1' },
    reorderUrl: 'https://example.com/filters/16x25x1',
    purchasePriceCents: 1800,
  });
  seed.addRecord('items', {
    name: 'Water heater',
    category: 'system',
    location: 'Basement',
    brand: 'Rheem',
    model: 'XG50',
    serial: 'Q431920755',
    specs: { Capacity: '50 gal' },
    purchaseDate: seed.getDate(-900),
    purchasePriceCents: 132_900,
    notes: 'The shut-off valve is behind the tank, on the left.',
  });
  seed.addRecord('items', {
    name: 'Dishwasher',
    category: 'appliance',
    location: 'Kitchen',
    brand: 'Bosch',
    model: 'SHX78',
    serial: 'FD030700412',
    purchaseDate: seed.getDate(-324),
    purchasePriceCents: 119_900,
    warrantyEnd: seed.getDate(41),
  });
  const refrigeratorId = seed.addRecord('items', {
    name: 'Refrigerator',
    category: 'appliance',
    location: 'Kitchen',
    brand: 'LG',
    model: 'LRFX28',
    serial: '207KRBY4C118',
    purchaseDate: seed.getDate(-1100),
    purchasePriceCents: 229_900,
  });
  seed.addRecord('items', {
    name: 'Water filter',
    category: 'part',
    parentItemId: refrigeratorId,
    model: 'LT1000P',
    reorderUrl: 'https://example.com/filters/lt1000p',
  });
  seed.addRecord('items', {
    name: 'Washer',
    category: 'appliance',
    location: 'Laundry room',
    brand: 'Speed Queen',
    model: 'TR5',
    purchasePriceCents: 139_900,
  });
  seed.addRecord('items', {
    name: 'Sofa',
    category: 'furniture',
    location: 'Living room',
    specs: { Fabric: 'Gray wool' },
    purchasePriceCents: 189_000,
  });
  seed.addRecord('items', {
    name: 'Television',
    category: 'electronics',
    location: 'Living room',
    brand: 'Sony',
    model: 'XR-55A80',
    serial: '5012876',
    purchasePriceCents: 139_800,
  });
}
