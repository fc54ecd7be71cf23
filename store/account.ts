import { create } from 'zustand';
import type { Identity } from '@/api/auth';
import type { User } from '@/domain/auth/schemas';
import type { Preferences } from '@/domain/settings/schemas';
import { createAccountStore } from './createAccountStore';

/** `identity` is undefined until Firebase has restored the stored sign-in. */
export const useIdentityStore = create<{ identity: Identity | null | undefined }>(() => ({
  identity: undefined,
}));

interface ProfileState {
  profile: User | null;
  preferences: Preferences | null;
}

/** The last known server state, kept so that the app opens without a connection. */
export const useProfileStore = createAccountStore<ProfileState>({
  name: 'profile',
  version: 1,
  initialState: { profile: null, preferences: null },
});
