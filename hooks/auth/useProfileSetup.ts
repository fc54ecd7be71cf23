import { useTranslation } from 'react-i18next';
import { createProfile } from '@/api/settings';
import type { User } from '@/domain/auth/schemas';
import { toLocale } from '@/domain/core/locale';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useIdentity } from './useAccount';

export function useProfileSetup(): Action<Pick<User, 'displayName' | 'units'>, void> {
  const { i18n } = useTranslation();
  const { userId } = useIdentity();
  return useAction((fields) =>
    createProfile({ ...fields, id: userId, locale: toLocale(i18n.language) })
  );
}
