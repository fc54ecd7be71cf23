export type BookingsParams = {
  BookSession: { sessionId: string };
  BookFacility: { facilityId: string };
  MyBookings: undefined;
  BookingDetail: { bookingId: string };
};
