import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { MINUTE_MS } from '@/domain/core/time';

const COUNT_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Firestore has no listener for a count, so counts are refetched while the screen is focused. */
export function useCountRefresh(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function refetchCounts(): void {
        void queryClient.refetchQueries({ queryKey: ['count'], type: 'active', stale: true });
      }
      refetchCounts();
      const timer = setInterval(refetchCounts, COUNT_REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient])
  );
}
