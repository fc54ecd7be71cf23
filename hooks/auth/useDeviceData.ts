import { useQuery } from '@tanstack/react-query';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';
import { loadDeviceData } from '@/store/deviceData';

/** Loads what the device has stored for `userId`. No account store may be read before this. */
export function useDeviceData(userId: string): Loadable<true> {
  return toLoadable(
    useQuery({
      queryKey: ['deviceData', userId],
      queryFn: async () => {
        await loadDeviceData(userId);
        return true as const;
      },
      staleTime: 'static',
    })
  );
}
