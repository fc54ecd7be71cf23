import { signOutUser } from '@/api/auth';
import { useAction, type Action } from '@/hooks/core/useAction';
import { usePendingChangeCount } from '@/hooks/sync/usePendingChanges';
import { selectHasPendingReceipt, useBookingsStore } from '@/store/bookings';
import { deleteDeviceData, hasUnsyncedData } from '@/store/deviceData';
import { usePurchaseStore } from '@/store/purchases';
import { useWorkoutStore } from '@/store/workout';
import { useIdentity } from './useAccount';

interface SignOutAction extends Action<void, void> {
  pendingChangeCount: number;
  hasActiveWorkout: boolean;
  hasUnconfirmedPayment: boolean;
}

/**
 * Signs out and deletes the account's data from the device. If some of it exists nowhere else, all
 * of it stays, under keys that only the same account loads.
 */
export function useSignOut(): SignOutAction {
  const { userId } = useIdentity();
  const pendingChangeCount = usePendingChangeCount();
  const hasActiveWorkout = useWorkoutStore((state) => state.activeWorkout !== null);
  const hasPendingReceipt = useBookingsStore(selectHasPendingReceipt);
  const hasUnconfirmedPurchase = usePurchaseStore((state) => state.hasUnconfirmedPurchase);
  const hasUnconfirmedPayment = hasPendingReceipt || hasUnconfirmedPurchase;
  const action = useAction(async () => {
    await signOutUser();
    if (!hasUnsyncedData()) await deleteDeviceData(userId);
  });
  return { ...action, pendingChangeCount, hasActiveWorkout, hasUnconfirmedPayment };
}

/** Signs out and deletes all of the account's data from the device, unsynchronized changes too. */
export function useSignOutAndDeleteData(): Action<void, void> {
  const { userId } = useIdentity();
  return useAction(async () => {
    await signOutUser();
    await deleteDeviceData(userId);
  });
}
