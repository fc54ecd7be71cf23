import fc from 'fast-check';
import { getDistanceKm } from '@/domain/business/coordinates';
import { getBoundingBox } from './boundingBox';

function buildDegrees(limit) {
  return fc.integer({ min: -1000 * limit, max: 1000 * limit }).map((value) => value / 1000);
}

test('the box contains every point of the circle', () => {
  const origins = fc.record({ lat: buildDegrees(89), lng: buildDegrees(179) });
  const offsets = fc.record({ lat: buildDegrees(1), lng: buildDegrees(1) });

  fc.assert(
    fc.property(origins, offsets, (origin, offset) => {
      const point = { lat: origin.lat + offset.lat, lng: origin.lng + offset.lng };
      const { south, north, west, east } = getBoundingBox(origin, getDistanceKm(origin, point));
      return south <= point.lat && point.lat <= north && west <= point.lng && point.lng <= east;
    }),
    { seed: 1 }
  );
});

test.each([
  ['the antimeridian', { lat: -16.8, lng: 179.95 }],
  ['a pole', { lat: 89.9, lng: 0 }],
])('a circle that reaches %s spans every longitude', (_, origin) => {
  expect(getBoundingBox(origin, 25)).toMatchObject({ west: -180, east: 180 });
});
