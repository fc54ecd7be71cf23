import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { BookFacilityScreen } from './BookFacilityScreen';
import { BookingConfirmationScreen } from './BookingConfirmationScreen';
import { BookingDetailScreen } from './BookingDetailScreen';
import { BookSessionScreen } from './BookSessionScreen';
import { BookSlotScreen } from './BookSlotScreen';
import { MyBookingsScreen } from './MyBookingsScreen';
import type { BookingsParams } from './params';

export const bookingsScreens: ScreenDefinitions<BookingsParams> = {
  BookSession: { component: BookSessionScreen, path: 'book/sessions/:sessionId' },
  BookFacility: { component: BookFacilityScreen, path: 'book/facilities/:facilityId' },
  BookSlot: { component: BookSlotScreen, path: 'book/facilities/:facilityId/:date/:startsAt' },
  BookingConfirmation: {
    component: BookingConfirmationScreen,
    path: 'bookings/:bookingId/confirmation',
  },
  MyBookings: { component: MyBookingsScreen, path: 'bookings' },
  BookingDetail: { component: BookingDetailScreen, path: 'bookings/:bookingId' },
};
