import { useQuery } from '@tanstack/react-query';
import { toLoadable, type Loadable } from '@/hooks/core/loadable';
import { loadAccountStores } from '@/store/createAccountStore';

/** Loads what the device has stored for `userId`. No account store may be read before this. */
export function useDeviceData(userId: string): Loadable<true> {
  return toLoadable(
    useQuery({
      queryKey: ['deviceData', userId],
      queryFn: async () => {
        await loadAccountStores(userId);
        return true as const;
      },
      staleTime: 'static',
    })
  );
}
