import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getAccountKeyPrefix, writeStoredValue } from './accountStorage';

interface AccountStoreOptions<State> {
  name: string;
  /** Increment it, and add `migrate`, whenever the stored shape changes. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const storeLoaders: ((userId: string) => Promise<void>)[] = [];

/** Creates a zustand store that is persisted on the device, separately for each account. */
export function createAccountStore<State extends object>({
  name,
  version,
  initialState,
  migrate,
}: AccountStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version,
      migrate,
      skipHydration: true,
      // Merging into the initial state discards what the previous account left in memory.
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
      storage: createJSONStorage(() => ({
        getItem: AsyncStorage.getItem,
        setItem: writeStoredValue,
        removeItem: AsyncStorage.removeItem,
      })),
    })
  );

  storeLoaders.push(async (userId) => {
    store.persist.setOptions({ name: getAccountKeyPrefix(userId) + name });
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) throw new Error(`Store ${name} could not be read`);
  });
  return store;
}

export async function loadAccountStores(userId: string): Promise<void> {
  await Promise.all(storeLoaders.map((loadStore) => loadStore(userId)));
}
