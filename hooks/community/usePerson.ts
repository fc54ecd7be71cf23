import { useTranslation } from 'react-i18next';
import { userCollection } from '@/domain/auth/schemas';
import { useOptionalLiveDocument } from '@/hooks/core/useLiveData';

/** Reads the current profile, since community documents hold no copy. `name` is empty while loading. */
export function usePerson(userId: string): { name: string; avatarUrl: string | null } {
  const { t } = useTranslation();
  const { data: user } = useOptionalLiveDocument(userCollection, userId);
  if (user === null) return { name: t('common.deletedUser'), avatarUrl: null };
  return { name: user?.displayName ?? '', avatarUrl: user?.avatarUrl ?? null };
}
