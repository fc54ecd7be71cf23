import type { GeohashRange } from 'geofire-common';
import { businessCollection, type Business } from '@/domain/business/schemas';
import type { BoundingBox } from '@/domain/explore/boundingBox';
import { MAX_BUSINESSES_PER_RANGE } from '@/domain/explore/nearby';
import { fetchPage } from './core/reads';

/** Geohash ranges cover several times the searched area, so the box excludes most of the rest. */
export async function fetchBusinessesInRange(
  [start, end]: GeohashRange,
  { south, north, west, east }: BoundingBox
): Promise<Business[]> {
  const page = await fetchPage({
    collection: businessCollection,
    where: [
      ['status', '==', 'open'],
      ['geohash', '>=', start],
      ['geohash', '<=', end],
      ['lat', '>=', south],
      ['lat', '<=', north],
      ['lng', '>=', west],
      ['lng', '<=', east],
    ],
    orderBy: [['geohash', 'asc']],
    limit: MAX_BUSINESSES_PER_RANGE,
  });
  return page.documents;
}
