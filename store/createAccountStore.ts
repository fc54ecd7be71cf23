import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';
import { reportError } from '@/utility/crashReports';
import { watchExternalWrites } from '@/utility/storageEvents';
import { getAccountKeyPrefix, writeStoredValue } from './accountStorage';

interface AccountStoreOptions<State> {
  name: string;
  /** Increment it, and add `migrate`, whenever the stored shape changes. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  /** Reloads the state when another browser tab writes it, so that no tab overwrites newer data. */
  isSharedBetweenTabs?: boolean;
}

interface StoreLifecycle {
  load(userId: string): Promise<void>;
  close(): void;
}

const lifecycles: StoreLifecycle[] = [];

/** Returns null for corrupt JSON, which would otherwise fail every start of the app. */
async function readStoredState<State>(key: string): Promise<StorageValue<State> | null> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) return null;
  try {
    return JSON.parse(json) as StorageValue<State>;
  } catch (error) {
    reportError(error, 'parse stored state');
    return null;
  }
}

/** Creates a zustand store that is persisted on the device, separately for each account. */
export function createAccountStore<State extends object>({
  name,
  version,
  initialState,
  migrate,
  isSharedBetweenTabs = false,
}: AccountStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  let isOpen = false;
  let unwatchStorage: (() => void) | undefined;

  const store = create<State>()(
    persist(() => initialState, {
      name,
      version,
      skipHydration: true,
      // Without this error zustand would use `initialState`, and then overwrite the stored value.
      migrate(storedState, storedVersion) {
        if (migrate && storedVersion < version) return migrate(storedState, storedVersion);
        throw new Error(`Store ${name} has no migration from version ${storedVersion}`);
      },
      // Merging into the initial state discards what the previous account left in memory.
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
      storage: {
        getItem: readStoredState<State>,
        setItem: (key, value) =>
          isOpen ? writeStoredValue(key, JSON.stringify(value)) : undefined,
        removeItem: AsyncStorage.removeItem,
      },
    })
  );

  function close(): void {
    isOpen = false;
    unwatchStorage?.();
  }

  async function load(userId: string): Promise<void> {
    close();
    const key = getAccountKeyPrefix(userId) + name;
    store.persist.setOptions({ name: key });
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) throw new Error(`Store ${name} could not be read`);

    isOpen = true;
    if (!isSharedBetweenTabs) return;
    unwatchStorage = watchExternalWrites((writtenKey) => {
      if (writtenKey === key) void store.persist.rehydrate();
    });
  }

  lifecycles.push({ load, close });
  return store;
}

export async function loadAccountStores(userId: string): Promise<void> {
  await Promise.all(lifecycles.map((lifecycle) => lifecycle.load(userId)));
}

/** Stops persisting, so that a request which settles after sign-out stores nothing. */
export function closeAccountStores(): void {
  lifecycles.forEach((lifecycle) => lifecycle.close());
}
