import { sortBy, uniqBy } from 'es-toolkit/array';
import { geohashQueryBounds, type GeohashRange } from 'geofire-common';
import { getDistanceKm, type Coordinates } from '@/domain/business/coordinates';
import { isOpenAt } from '@/domain/business/openingHours';
import type { Business } from '@/domain/business/schemas';
import type { Sport } from '@/domain/core/sports';
import { getBoundingBox, type BoundingBox } from './boundingBox';

export const MAX_BUSINESSES_PER_RANGE = 250;
const MIN_RADIUS_KM = 0.5;
const RADIUS_DIVISOR = 5;

export interface NearbyBusiness extends Business {
  distanceKm: number;
}

export interface NearbyResult {
  /** Every business within `radiusKm`, nearest first. */
  businesses: NearbyBusiness[];
  /** Smaller than the requested radius when that held too many businesses. */
  radiusKm: number;
}

export interface BusinessFilters {
  sport: Sport | null;
  isOpenNow: boolean;
}

/**
 * `fetchRange` returns at most `MAX_BUSINESSES_PER_RANGE` businesses in geohash order, so a full
 * range may lack the nearest ones. The search then repeats with a smaller radius.
 */
export async function searchNearby(
  origin: Coordinates,
  radiusKm: number,
  fetchRange: (range: GeohashRange, box: BoundingBox) => Promise<Business[]>
): Promise<NearbyResult> {
  const ranges = geohashQueryBounds([origin.lat, origin.lng], radiusKm * 1000);
  const box = getBoundingBox(origin, radiusKm);
  const pages = await Promise.all(ranges.map((range) => fetchRange(range, box)));
  const isTruncated = pages.some((page) => page.length >= MAX_BUSINESSES_PER_RANGE);
  if (isTruncated && radiusKm > MIN_RADIUS_KM) {
    return searchNearby(origin, radiusKm / RADIUS_DIVISOR, fetchRange);
  }

  const businesses = uniqBy(pages.flat(), (business) => business.id)
    .map((business) => ({ ...business, distanceKm: getDistanceKm(origin, business) }))
    .filter((business) => business.distanceKm <= radiusKm);
  return { businesses: sortBy(businesses, ['distanceKm']), radiusKm };
}

export function matchesFilters(business: Business, filters: BusinessFilters, now: number): boolean {
  if (filters.sport !== null && !business.sports.includes(filters.sport)) return false;
  return !filters.isOpenNow || isOpenAt(business, now);
}
