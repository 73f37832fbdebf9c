import * as fc from 'fast-check';
import { createPinIndex, findPinGroups, hasSharedPosition } from './pinGroups';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

function findGroups(positions, zoom, bounds = WORLD) {
  const pins = positions.map((position, index) => ({ id: `${index}`, lat: 45.5, ...position }));
  return findPinGroups(createPinIndex(pins, zoom), bounds);
}

test.each([
  [11, 1],
  [12, 2],
])('at zoom %i, pins 1.5 km apart form %i groups', (zoom, expectedCount) => {
  expect(findGroups([{ lon: 38.98 }, { lon: 39 }], zoom)).toHaveLength(expectedCount);
});

test.each([
  [39, true],
  [39.0001, true],
  [39.001, false],
])('pins at longitudes 39 and %d share a position: %s', (lon, expected) => {
  const [group] = findGroups([{ lon: 39 }, { lon }], 5);

  expect(hasSharedPosition(group)).toBe(expected);
});

test('pins more than one screen away are left out', () => {
  const bounds = { west: 38, south: 45, east: 39, north: 46 };

  const groups = findGroups([{ lon: 39.9 }, { lon: 40.1 }], 12, bounds);

  expect(groups).toMatchObject([{ id: 'pin:0' }]);
});

test('every pin belongs to exactly one group at any zoom', () => {
  const position = fc.record({
    lat: fc.double({ min: 41, max: 78, noNaN: true }),
    lon: fc.double({ min: 19, max: 179, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(position), fc.integer({ min: -1, max: 22 }), (positions, zoom) => {
      const ids = findGroups(positions, zoom).flatMap((group) => group.pins.map((pin) => pin.id));
      expect(ids.sort()).toEqual(Object.keys(positions).sort());
    }),
    { seed: 1 },
  );
});
