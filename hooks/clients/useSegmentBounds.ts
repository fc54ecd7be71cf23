import { useMemo } from 'react';
import { getSegmentBounds, type SegmentBounds } from '@/domain/clients/segments';
import { useClub } from '@/hooks/business/useClub';
import { useNow } from '@/hooks/core/useNow';

export function useSegmentBounds(): SegmentBounds {
  const { timeZone } = useClub().business;
  const now = useNow();
  return useMemo(() => getSegmentBounds(now, timeZone), [now, timeZone]);
}
