import { noop } from 'es-toolkit/function';
import { useEffect, type ReactNode } from 'react';
import { useRecentBookings } from '@/hooks/bookings/useMyBookings';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useNow } from '@/hooks/core/useNow';
import { submitReceipt, useBookingsStore } from '@/store/bookings';

/** Mounted once. Copies recent bookings to the device, and resends pending receipts every minute. */
export function BookingSync(): ReactNode {
  const recentBookings = useRecentBookings().data;
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => {
    if (recentBookings) useBookingsStore.setState({ recentBookings });
  }, [recentBookings]);

  useEffect(() => {
    if (!isOnline) return;
    const { pendingReceipts } = useBookingsStore.getState();
    for (const [bookingId, receipt] of Object.entries(pendingReceipts)) {
      submitReceipt(bookingId, receipt).catch(noop);
    }
  }, [isOnline, now]);

  return null;
}
