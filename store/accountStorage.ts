import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { RecordStorage } from '@/domain/sync/ports';
import { reportError } from '@/utility/crashReports';

const ACCOUNT_KEY_PATTERN = /^rallyset\/([^/]+)\//;

/** The storage keys whose most recent write failed. The app shows a warning while there are any. */
export const useStorageFailureStore = create<{ failedKeys: string[] }>(() => ({ failedKeys: [] }));

/** Every key of an account has this prefix, so that another account never reads it. */
export function getAccountKeyPrefix(userId: string): string {
  return `rallyset/${userId}/`;
}

function setWriteFailed(key: string, hasFailed: boolean): void {
  const { failedKeys } = useStorageFailureStore.getState();
  if (failedKeys.includes(key) === hasFailed) return;
  useStorageFailureStore.setState({
    failedKeys: hasFailed
      ? [...failedKeys, key]
      : failedKeys.filter((failedKey) => failedKey !== key),
  });
}

async function listKeysWithPrefix(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Writes a value in the background; a failure is shown to the user instead of thrown. */
export async function writeStoredValue(key: string, value: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, value);
    setWriteFailed(key, false);
  } catch (error) {
    reportError(error, 'write device storage');
    setWriteFailed(key, true);
  }
}

/** Returns the part of AsyncStorage whose keys start with `prefix`. */
export function createRecordStorage(prefix: string): RecordStorage {
  return {
    listKeys: async () => (await listKeysWithPrefix(prefix)).map((key) => key.slice(prefix.length)),
    readValue: (key) => AsyncStorage.getItem(prefix + key),
    deleteValues: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    async writeValue(key, value) {
      try {
        await AsyncStorage.setItem(prefix + key, value);
        setWriteFailed(prefix, false);
      } catch (error) {
        setWriteFailed(prefix, true);
        throw error;
      }
    },
  };
}

export async function deleteAccountStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeysWithPrefix(getAccountKeyPrefix(userId)));
}

/** Lists the accounts that have data on this device. */
export async function listStoredUserIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return [...new Set(keys.flatMap((key) => ACCOUNT_KEY_PATTERN.exec(key)?.[1] ?? []))];
}
