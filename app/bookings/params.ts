export type BookingsParams = {
  BookSession: { sessionId: string };
  BookFacility: { facilityId: string };
  /** `date` is the day whose opening hours contain the slot, which may start after midnight. */
  BookSlot: { facilityId: string; date: string; startsAt: string };
  BookingConfirmation: { bookingId: string };
  MyBookings: undefined;
  BookingDetail: { bookingId: string };
};
