import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Observer, Unsubscribe } from '@/api/core/listeners';
import { Refusal } from '@/domain/core/refusal';
import type { Loadable } from './loadable';
import { useIsOnline } from './useIsOnline';

const FIRST_DATA_TIMEOUT_MS = 20_000;

/** Keeps a listener open while mounted, and restarts it when `key` changes. Null disables it. */
export function useSubscription<T>(
  key: unknown[],
  subscribe: ((observer: Observer<T>) => Unsubscribe) | null
): Loadable<T> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const keyHash = hashKey(key);
  const isEnabled = subscribe !== null;
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{ keyHash: string; error: Refusal } | null>(null);
  const { data } = useQuery<T>({ queryKey: ['live', keyHash], queryFn: skipToken });
  const startListener = useEffectEvent((observer: Observer<T>) => subscribe?.(observer));

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(
      () => setFailure({ keyHash, error: new Refusal('timeout') }),
      FIRST_DATA_TIMEOUT_MS
    );
    const unsubscribe = startListener({
      onData(nextData) {
        clearTimeout(timer);
        setFailure(null);
        queryClient.setQueryData(['live', keyHash], () => nextData);
      },
      onError(error) {
        clearTimeout(timer);
        setFailure({ keyHash, error });
        // A retry or a remount would otherwise show the cached data again.
        if (error.code === 'forbidden') {
          void queryClient.resetQueries({ queryKey: ['live', keyHash] });
        }
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [keyHash, isEnabled, attemptCount, queryClient]);

  function reload(): void {
    setFailure(null);
    setAttemptCount((count) => count + 1);
  }

  if (!isOnline && data === undefined) return { data, error: new Refusal('offline'), reload };
  const error = failure?.keyHash === keyHash ? failure.error : null;
  // Data that the user may no longer read must leave the screen.
  return { data: error?.code === 'forbidden' ? undefined : data, error, reload };
}
