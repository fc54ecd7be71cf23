import { useQuery } from '@tanstack/react-query';
import { round } from 'es-toolkit/math';
import { fetchBusinessesInRange } from '@/api/explore';
import type { Coordinates } from '@/domain/business/coordinates';
import { searchNearby, type NearbyResult } from '@/domain/explore/nearby';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';

/** About 100 m, so that a drifting position does not repeat the search. */
const ORIGIN_DECIMALS = 3;

/** Fetches only while `isVisible`, and refreshes a stale result when it becomes visible again. */
export function useNearbyBusinesses(
  origin: Coordinates,
  radiusKm: number,
  isVisible: boolean
): Loadable<NearbyResult> {
  const center = {
    lat: round(origin.lat, ORIGIN_DECIMALS),
    lng: round(origin.lng, ORIGIN_DECIMALS),
  };
  return toLoadable(
    useQuery({
      queryKey: ['nearbyBusinesses', center, radiusKm],
      queryFn: () => searchNearby(center, radiusKm, fetchBusinessesInRange),
      enabled: isVisible,
    })
  );
}
