import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@/domain/business/coordinates';
import { useExploreStore } from '@/store/explore';
import { readApproximatePosition } from '@/utility/position';
import { POSITION_QUERY_KEY } from './usePositionRequest';

/** Returns the chosen city, or else the device's position. `origin` is null without either. */
export function useSearchOrigin(): { origin: Coordinates | null; isLocating: boolean } {
  const city = useExploreStore((state) => state.city);
  const position = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: readApproximatePosition,
    enabled: city === null,
  });
  return { origin: city ?? position.data?.coordinates ?? null, isLocating: position.isLoading };
}
