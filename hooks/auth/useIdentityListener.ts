import { useEffect } from 'react';
import { watchIdentity, type Identity } from '@/api/auth';
import { useIdentityStore } from '@/store/account';
import { queryClient } from '@/store/queryClient';

/** Tracks who is signed in. Returns undefined until the stored sign-in has been restored. */
export function useIdentityListener(): Identity | null | undefined {
  useEffect(
    () =>
      watchIdentity((identity) => {
        queryClient.clear();
        useIdentityStore.setState({ identity });
      }),
    []
  );
  return useIdentityStore((state) => state.identity);
}
