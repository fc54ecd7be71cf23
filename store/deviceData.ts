import { deleteAccountStorage, useStorageFailureStore } from './accountStorage';
import { loadAccountStores } from './createAccountStore';
import { closeRecords, openRecords } from './records';

export async function loadDeviceData(userId: string): Promise<void> {
  useStorageFailureStore.setState({ failedKeys: [] });
  await Promise.all([loadAccountStores(userId), openRecords(userId)]);
}

/** Removes everything that the device has stored for `userId`, including its pending changes. */
export async function deleteDeviceData(userId: string): Promise<void> {
  await closeRecords();
  await deleteAccountStorage(userId);
}
