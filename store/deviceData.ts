import { deleteSharedFiles } from '@/utility/shareCsv';
import { deleteAccountStorage, useStorageFailureStore } from './accountStorage';
import { selectHasPendingReceipt, useBookingsStore } from './bookings';
import { closeAccountStores, loadAccountStores } from './createAccountStore';
import { usePurchaseStore } from './purchases';
import { closeRecords, getSyncEngine, openRecords } from './records';
import { useWorkoutStore } from './workout';

export async function loadDeviceData(userId: string): Promise<void> {
  useStorageFailureStore.setState({ failedKeys: [] });
  await Promise.all([loadAccountStores(userId), openRecords(userId)]);
}

/** Returns whether the device holds a change, workout or payment that the server lacks. */
export function hasUnsyncedData(): boolean {
  return (
    getSyncEngine().listPendingChanges().length > 0 ||
    useWorkoutStore.getState().activeWorkout !== null ||
    selectHasPendingReceipt(useBookingsStore.getState()) ||
    usePurchaseStore.getState().hasUnconfirmedPurchase
  );
}

/** Removes everything that the device has stored for `userId`, including its pending changes. */
export async function deleteDeviceData(userId: string): Promise<void> {
  closeAccountStores();
  await closeRecords();
  await deleteAccountStorage(userId);
  deleteSharedFiles();
}
