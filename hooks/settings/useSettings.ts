import { callFunction } from '@/api/core/callable';
import { updatePreferences, updateProfile } from '@/api/settings';
import type { ProfileChanges } from '@/domain/auth/schemas';
import { refreshStaffNameContract } from '@/domain/settings/contracts';
import type { PreferenceName } from '@/domain/settings/schemas';
import { useIdentity, usePreferences } from '@/hooks/auth/useAccount';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useProfileStore } from '@/store/account';
import { useWorkspaceStore } from '@/store/workspace';

export function useProfileUpdate(): Action<ProfileChanges, void> {
  const { userId } = useIdentity();
  const isStaff = useWorkspaceStore((state) => state.clubs.length > 0);
  return useAction(async (changes) => {
    await updateProfile(userId, changes);
    if (isStaff && changes.displayName) await callFunction(refreshStaffNameContract, {});
  });
}

/** Applies a switch on the device at once, and reverts it if the server does not store it. */
export function usePreferenceUpdate(): Action<{ name: PreferenceName; isEnabled: boolean }, void> {
  const preferences = usePreferences();

  function setLocalPreference(name: PreferenceName, isEnabled: boolean): void {
    useProfileStore.setState((state) => ({
      preferences: { ...(state.preferences ?? preferences), [name]: isEnabled },
    }));
  }

  return useAction(async ({ name, isEnabled }) => {
    setLocalPreference(name, isEnabled);
    try {
      await updatePreferences(preferences.id, { [name]: isEnabled });
    } catch (error) {
      setLocalPreference(name, !isEnabled);
      throw error;
    }
  });
}
