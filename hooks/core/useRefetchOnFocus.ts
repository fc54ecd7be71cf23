import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the stale queries of a collection when a tab, which stays mounted, is shown again. */
export function useRefetchOnFocus({ name }: { name: string }): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { type: 'active', stale: true, predicate: ({ queryKey }) => queryKey.includes(name) },
        { cancelRefetch: false }
      );
    }, [queryClient, name])
  );
}
