import type { ReactNode } from 'react';
import { useRecentBookings } from '@/hooks/bookings/useMyBookings';
import { AttendanceOffer } from './AttendanceOffer';

/** Offers the sessions attended today and yesterday for the training history. */
export function AttendanceOffers(): ReactNode {
  return useRecentBookings()
    .data?.filter(({ status }) => status === 'checked_in')
    .map((booking) => <AttendanceOffer key={booking.id} booking={booking} />);
}
