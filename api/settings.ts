import { userCollection, type ProfileChanges, type User } from '@/domain/auth/schemas';
import { normalizeText } from '@/domain/core/text';
import { preferencesCollection, type Preferences } from '@/domain/settings/schemas';
import { commitWrites, saveDocument } from './core/writes';

export function createProfile(
  profile: Pick<User, 'id' | 'displayName' | 'units' | 'locale'>
): Promise<void> {
  return saveDocument(userCollection, {
    ...profile,
    searchName: normalizeText(profile.displayName),
    avatarUrl: null,
    createdAt: Date.now(),
  });
}

export function updateProfile(userId: string, changes: ProfileChanges): Promise<void> {
  const { displayName } = changes;
  const searchFields = displayName === undefined ? {} : { searchName: normalizeText(displayName) };
  return commitWrites((batch) =>
    batch.update(userCollection, userId, { ...changes, ...searchFields })
  );
}

export function updatePreferences(userId: string, changes: Partial<Preferences>): Promise<void> {
  return commitWrites((batch) => batch.merge(preferencesCollection, userId, changes));
}
