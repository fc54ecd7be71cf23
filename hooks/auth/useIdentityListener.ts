import { useEffect } from 'react';
import { watchIdentity, type Identity } from '@/api/auth';
import { useIdentityStore } from '@/store/account';
import { queryClient } from '@/store/queryClient';
import { localNotifications } from '@/utility/localNotifications';

function applyIdentity(identity: Identity | null): void {
  const previousIdentity = useIdentityStore.getState().identity;
  const isOtherAccount = previousIdentity && previousIdentity.userId !== identity?.userId;
  // Notifications outlive the app, and a sign-in can also end while the app is closed.
  if (identity === null || isOtherAccount) localNotifications.cancelAll();
  queryClient.clear();
  useIdentityStore.setState({ identity });
}

/** Tracks who is signed in. Returns undefined until the stored sign-in has been restored. */
export function useIdentityListener(): Identity | null | undefined {
  useEffect(() => watchIdentity(applyIdentity), []);
  return useIdentityStore((state) => state.identity);
}
