import { useEffect } from 'react';
import { watchClubs, type Club } from '@/api/workspace';
import { userCollection, type User } from '@/domain/auth/schemas';
import { preferencesCollection } from '@/domain/settings/schemas';
import type { Loadable } from '@/hooks/core/loadable';
import { useOptionalLiveDocument } from '@/hooks/core/useLiveData';
import { useSubscription } from '@/hooks/core/useSubscription';
import { i18n } from '@/locales/i18n';
import { useProfileStore } from '@/store/account';
import { useWorkspaceStore } from '@/store/workspace';

/**
 * Mirrors the account's profile, preferences and clubs to the device. Returns the profile, which
 * is null for a new account.
 */
export function useAccountListeners(userId: string): Loadable<User | null> {
  const profile = useOptionalLiveDocument(userCollection, userId);
  const preferences = useOptionalLiveDocument(preferencesCollection, userId);
  const clubs = useSubscription<Club[]>(['clubs', userId], (observer) =>
    watchClubs(userId, observer)
  );
  const storedProfile = useProfileStore((state) => state.profile);
  const locale = storedProfile?.locale;

  useEffect(() => {
    if (profile.data) useProfileStore.setState({ profile: profile.data });
  }, [profile.data]);

  useEffect(() => {
    if (preferences.data) useProfileStore.setState({ preferences: preferences.data });
  }, [preferences.data]);

  useEffect(() => {
    if (clubs.data) useWorkspaceStore.setState({ clubs: clubs.data });
  }, [clubs.data]);

  useEffect(() => {
    if (locale) void i18n.changeLanguage(locale);
  }, [locale]);

  if (storedProfile) return { ...profile, data: storedProfile, error: null };
  return { ...profile, data: profile.data === null ? null : undefined };
}
