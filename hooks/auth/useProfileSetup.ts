import { createProfile } from '@/api/settings';
import type { User } from '@/domain/auth/schemas';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useLocale } from '@/hooks/core/useLocale';
import { useIdentity } from './useAccount';

export function useProfileSetup(): Action<Pick<User, 'displayName' | 'units'>, void> {
  const locale = useLocale();
  const { userId } = useIdentity();
  return useAction((fields) => createProfile({ ...fields, id: userId, locale }));
}
