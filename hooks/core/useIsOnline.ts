import { useSyncExternalStore } from 'react';
import { isOnline, watchConnectivity } from '@/utility/connectivity';

export function useIsOnline(): boolean {
  return useSyncExternalStore(watchConnectivity, isOnline);
}
