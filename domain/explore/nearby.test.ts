import { sortBy } from 'es-toolkit/array';
import { geohashForLocation } from 'geofire-common';
import { MAX_BUSINESSES_PER_RANGE, searchNearby } from './nearby';

const ORIGIN = { lat: 40.4168, lng: -3.7038 };
const KM_PER_DEGREE = 111.2;

function buildBusiness(id, kmNorth) {
  const lat = ORIGIN.lat + kmNorth / KM_PER_DEGREE;
  return { id, lat, lng: ORIGIN.lng, geohash: geohashForLocation([lat, ORIGIN.lng]) };
}

async function searchIds(businesses, radiusKm) {
  const result = await searchNearby(ORIGIN, radiusKm, async ([start, end]) =>
    sortBy(businesses, ['geohash'])
      .filter(({ geohash }) => start <= geohash && geohash <= end)
      .slice(0, MAX_BUSINESSES_PER_RANGE)
  );
  return { ids: result.businesses.map(({ id }) => id), radiusKm: result.radiusKm };
}

test('lists the businesses within the radius, nearest first', async () => {
  const businesses = [
    buildBusiness('edge', -9.9),
    buildBusiness('outside', 10.1),
    buildBusiness('near', 1),
  ];

  expect(await searchIds(businesses, 10)).toEqual({ ids: ['near', 'edge'], radiusKm: 10 });
});

test('reduces the radius instead of losing the nearest business to the read limit', async () => {
  const distantBusinesses = Array.from({ length: MAX_BUSINESSES_PER_RANGE }, (_, index) =>
    buildBusiness(`distant-${index}`, -22)
  );

  expect(await searchIds([...distantBusinesses, buildBusiness('near', 1)], 25)).toEqual({
    ids: ['near'],
    radiusKm: 5,
  });
});
