import type { GeohashRange } from 'geofire-common';
import { businessCollection, type Business } from '@/domain/business/schemas';
import { MAX_BUSINESSES_PER_RANGE } from '@/domain/explore/nearby';
import { fetchPage } from './core/reads';

export async function fetchBusinessesInRange([start, end]: GeohashRange): Promise<Business[]> {
  const page = await fetchPage({
    collection: businessCollection,
    where: [
      ['status', '==', 'open'],
      ['geohash', '>=', start],
      ['geohash', '<=', end],
    ],
    orderBy: [['geohash', 'asc']],
    limit: MAX_BUSINESSES_PER_RANGE,
  });
  return page.documents;
}
