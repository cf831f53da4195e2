import { buildHomeState, buildItem, buildUnit } from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import { describeItemLocation, groupItemsByLocation } from './inventory';

function listLocations(items) {
  return groupItemsByLocation(items, buildHomeState({ items }).records).map(
    (group) => group.location,
  );
}

describe('groupItemsByLocation', () => {
  it('merges locations that differ in case', () => {
    expect(
      listLocations([buildItem({ location: 'Kitchen' }), buildItem({ location: 'kitchen' })]),
    ).toEqual(['Kitchen']);
  });

  it('lists items with no location last', () => {
    const items = [
      buildItem(),
      buildItem({ location: 'Kitchen' }),
      buildItem({ location: 'Attic' }),
    ];

    expect(listLocations(items)).toEqual(['Attic', 'Kitchen', '']);
  });
});

describe('describeItemLocation', () => {
  it('inherits the unit and location of the parent', () => {
    const unit = buildUnit({ label: 'Unit 2' });
    const furnace = buildItem({ unitId: unit.id, location: 'Basement' });
    const filter = buildItem({ parentItemId: furnace.id });
    const { records } = buildHomeState({ units: [unit], items: [furnace, filter] });

    expect(describeItemLocation(filter, records)).toBe('Unit 2 · Basement');
  });
});
