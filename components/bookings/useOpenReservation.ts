import { useNavigation } from '@react-navigation/native';
import type { Booking, WaitlistEntry } from '@/domain/bookings/schemas';

/** Returns a function that opens a booking's ticket, or the checkout while there is no ticket. */
export function useOpenReservation(): (reservation: Booking | WaitlistEntry) => void {
  const navigation = useNavigation();

  return function openReservation(reservation) {
    if ('position' in reservation || reservation.status === 'pending_payment') {
      navigation.navigate('BookSession', { sessionId: reservation.sessionId });
    } else {
      navigation.navigate('BookingDetail', { bookingId: reservation.id });
    }
  };
}
