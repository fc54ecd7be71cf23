import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema } from '@/domain/auth/schemas';
import { bookingSchema } from '@/domain/bookings/schemas';
import { businessSchema } from '@/domain/business/schemas';
import { staffCollection } from '@/domain/staff/schemas';
import { SYNCED_COLLECTIONS } from '@/domain/sync/collections';
import { completePendingSets, createLogFromWorkout } from '@/domain/train/finish';
import { workoutLogCollection } from '@/domain/train/schemas';
import storedValues from '@/test/fixtures/device-storage-v1.json';
import { watchExternalWrites } from '@/utility/storageEvents';
import { useProfileStore } from './account';
import { useBookingsStore } from './bookings';
import { useDraftImageStore, useViewedStoryStore } from './community';
import { useDashboardStore } from './dashboard';
import { deleteDeviceData, hasUnsyncedData, loadDeviceData } from './deviceData';
import { saveDraft, useDraftStore } from './drafts';
import { useExploreStore } from './explore';
import { usePurchaseStore } from './purchases';
import { getSyncEngine, saveRecords } from './records';
import { useTrainingSettingsStore } from './trainingSettings';
import { useWorkoutStore } from './workout';
import { useWorkspaceStore } from './workspace';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@/api/core/callable', () => ({}));
jest.mock('@/api/core/services', () => ({ getServices: () => ({ firebase: {} }) }));
jest.mock('@/api/sync', () => ({ FirestoreRemote: jest.fn() }));
jest.mock('@/utility/connectivity', () => ({}));
jest.mock('@/utility/crashReports', () => ({ reportError: jest.fn() }));
jest.mock('@/utility/createId', () => ({ createId: () => crypto.randomUUID() }));
jest.mock('@/utility/shareCsv', () => ({ deleteSharedFiles: jest.fn() }));
jest.mock('@/utility/storageEvents');

const WORKOUT_KEY = 'rallyset/ana/workout';

beforeEach(async () => {
  watchExternalWrites.mockClear();
  await AsyncStorage.clear();
  for (const [key, value] of Object.entries(storedValues)) {
    await AsyncStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  await loadDeviceData('ana');
});

// The fixture is what released apps have stored. If a test fails, add a migration; never edit it.
describe('device storage in format version 1', () => {
  test.each([
    ['profile', useProfileStore],
    ['workspace', useWorkspaceStore],
    ['workout', useWorkoutStore],
    ['trainingSettings', useTrainingSettingsStore],
    ['bookings', useBookingsStore],
    ['purchases', usePurchaseStore],
    ['drafts', useDraftStore],
    ['draftImages', useDraftImageStore],
    ['viewedStories', useViewedStoryStore],
    ['explore', useExploreStore],
    ['dashboard', useDashboardStore],
  ])('loads every value of the %s store', (name, store) => {
    expect(store.getState()).toMatchObject(storedValues[`rallyset/ana/${name}`].state);
  });

  test.each(SYNCED_COLLECTIONS)('loads one complete record of $name', (collection) => {
    const records = getSyncEngine().listRecords(collection);

    expect(records).toEqual([collection.schema.parse(records[0])]);
  });

  test.each([
    ['profile', userSchema, () => useProfileStore.getState().profile],
    ['booking', bookingSchema, () => useBookingsStore.getState().recentBookings[0]],
    ['business', businessSchema, () => useWorkspaceStore.getState().clubs[0].business],
    ['staff record', staffCollection.schema, () => useWorkspaceStore.getState().clubs[0].staff],
  ])('loads a cached %s that has every current field', (_, schema, getDocument) => {
    expect(getDocument()).toMatchObject(schema.parse(getDocument()));
  });

  test('loads the write queue', () => {
    expect(getSyncEngine().listPendingChanges()).toMatchObject([
      { change: { id: 'log', record: { name: 'Día de pierna 🦵' } } },
      { change: { id: 'deletedFood', record: null } },
    ]);
  });

  test('loads a running workout that can be finished', async () => {
    const workout = useWorkoutStore.getState().activeWorkout;
    const exercises = completePendingSets(workout.exercises, () => []);

    await saveRecords(workoutLogCollection, [createLogFromWorkout({ ...workout, exercises }, 600)]);

    expect(getSyncEngine().findRecord(workoutLogCollection, workout.id).sets).toMatchObject([
      { weightKg: 102.5, reps: 5 },
      { weightKg: 102.5, reps: 5 },
    ]);
  });
});

describe('loading', () => {
  test('fails on a newer store version, and never overwrites it', async () => {
    const newerValue = JSON.stringify({ version: 99, state: { drafts: { post: 'Unsent' } } });
    await AsyncStorage.setItem('rallyset/ana/drafts', newerValue);

    await expect(loadDeviceData('ana')).rejects.toThrow('Store drafts could not be read');
    saveDraft('post', '');

    expect(await AsyncStorage.getItem('rallyset/ana/drafts')).toBe(newerValue);
  });

  test('gives a store with corrupt JSON its initial state', async () => {
    await AsyncStorage.setItem(WORKOUT_KEY, '{"state":');

    await loadDeviceData('ana');

    expect(useWorkoutStore.getState()).toEqual(useWorkoutStore.getInitialState());
  });

  test("discards the previous account's state", async () => {
    await loadDeviceData('luis');

    expect(useBookingsStore.getState()).toEqual(useBookingsStore.getInitialState());
  });
});

test('a workout that another browser tab has ended stops running', async () => {
  await AsyncStorage.setItem(WORKOUT_KEY, JSON.stringify({ version: 1, state: {} }));
  const stateChange = new Promise((resolve) => useWorkoutStore.subscribe(resolve));

  watchExternalWrites.mock.calls.forEach(([onWrite]) => onWrite(WORKOUT_KEY));

  expect(await stateChange).toMatchObject({ activeWorkout: null });
});

describe('signing out', () => {
  test.each([
    ['a card receipt', useBookingsStore, { pendingReceipts: { booking: 'receipt' } }, true],
    ['an unconfirmed purchase', usePurchaseStore, { hasUnconfirmedPurchase: true }, true],
    ['a cached list of bookings', useBookingsStore, { recentBookings: [] }, false],
  ])('checks whether %s exists only on the device', async (_, store, state, expected) => {
    await loadDeviceData('luis');

    store.setState(state);

    expect(hasUnsyncedData()).toBe(expected);
  });

  test('leaves no data behind when a request settles afterwards', async () => {
    await deleteDeviceData('ana');

    await useBookingsStore.setState({ pendingReceipts: {} });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
