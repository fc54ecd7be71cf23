import { omit } from 'es-toolkit/object';
import { callFunction } from '@/api/core/callable';
import { confirmBookingPaymentContract } from '@/domain/bookings/contracts';
import type { Booking } from '@/domain/bookings/schemas';
import { isRefusal } from '@/domain/core/refusal';
import { createAccountStore } from './createAccountStore';

interface BookingsState {
  /** The last known server state, kept so that a QR code opens without a connection. */
  recentBookings: Booking[] | null;
  /** Receipts of card charges that the server has not acknowledged, by booking ID. */
  pendingReceipts: Record<string, string>;
}

export const useBookingsStore = createAccountStore<BookingsState>({
  name: 'bookings',
  version: 1,
  initialState: { recentBookings: null, pendingReceipts: {} },
  isSharedBetweenTabs: true,
});

export function selectHasPendingReceipt({ pendingReceipts }: BookingsState): boolean {
  return Object.keys(pendingReceipts).length > 0;
}

function deleteReceipt(bookingId: string): void {
  useBookingsStore.setState(({ pendingReceipts }) => ({
    pendingReceipts: omit(pendingReceipts, [bookingId]),
  }));
}

/** Sends a receipt to the server, and keeps it on the device until the answer is final. */
export async function submitReceipt(
  bookingId: string,
  receipt: string
): Promise<'confirmed' | 'refunded'> {
  useBookingsStore.setState(({ pendingReceipts }) => ({
    pendingReceipts: { ...pendingReceipts, [bookingId]: receipt },
  }));
  try {
    const { result } = await callFunction(confirmBookingPaymentContract, { receipt });
    deleteReceipt(bookingId);
    return result;
  } catch (error) {
    if (isRefusal(error, 'invalid_receipt', 'not_found')) deleteReceipt(bookingId);
    throw error;
  }
}
