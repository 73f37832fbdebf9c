import fc from 'fast-check';
import { createPinIndex, findPinGroups } from './pinGroups';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

function findGroups(positions, viewport) {
  const pins = positions.map(([lat, lon], index) => ({
    id: `${index}`,
    lat,
    lon,
    label: '',
    title: '',
  }));
  return findPinGroups(createPinIndex(pins), { bounds: WORLD, ...viewport });
}

const NEARBY_POSITIONS = [
  [45.04, 38.98],
  [45.04, 39.0],
];

test('nearby pins form a cluster at a low zoom', () => {
  expect(findGroups(NEARBY_POSITIONS, { zoom: 5 })).toMatchObject([
    { pinCount: 2, expansionZoom: 12 },
  ]);
});

test('a cluster splits when the camera stops just short of its expansion zoom', () => {
  expect(findGroups(NEARBY_POSITIONS, { zoom: 11.9999 })).toHaveLength(2);
});

test.each([3, 22])('pins that share coordinates are one selectable group at zoom %i', (zoom) => {
  const groups = findGroups(
    [
      [45.04, 38.98],
      [45.04, 38.98],
    ],
    { zoom },
  );

  expect(groups).toMatchObject([{ pins: [{ id: '0' }, { id: '1' }] }]);
});

test('pins more than one screen away are left out', () => {
  const bounds = { west: 38, south: 45, east: 39, north: 46 };

  const groups = findGroups(
    [
      [45.5, 39.9],
      [45.5, 40.1],
    ],
    { bounds, zoom: 12 },
  );

  expect(groups).toMatchObject([{ id: 'pin:0' }]);
});

test('every pin belongs to exactly one group at any zoom', () => {
  const position = fc.tuple(
    fc.double({ min: 41, max: 78, noNaN: true }),
    fc.double({ min: 19, max: 179, noNaN: true }),
  );

  fc.assert(
    fc.property(fc.array(position), fc.integer({ min: -1, max: 22 }), (positions, zoom) => {
      const pinCount = findGroups(positions, { zoom }).reduce(
        (sum, group) => sum + group.pinCount,
        0,
      );
      expect(pinCount).toBe(positions.length);
    }),
    { seed: 1 },
  );
});
