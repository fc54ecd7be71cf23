import { useMemo } from 'react';
import type { Identity } from '@/api/auth';
import type { User } from '@/domain/auth/schemas';
import { preferencesSchema, type Preferences } from '@/domain/settings/schemas';
import { useRequiredValue } from '@/hooks/core/useRequiredValue';
import { useIdentityStore, useProfileStore } from '@/store/account';

export function useIdentity(): Identity {
  const identity = useIdentityStore((state) => state.identity);
  return useRequiredValue(identity, 'a signed-in user');
}

export function useProfile(): User {
  const profile = useProfileStore((state) => state.profile);
  return useRequiredValue(profile, 'a profile');
}

export function usePreferences(): Preferences {
  const { userId } = useIdentity();
  const preferences = useProfileStore((state) => state.preferences);
  return useMemo(
    () => preferences ?? preferencesSchema.parse({ id: userId }),
    [preferences, userId]
  );
}
