import { sortBy } from 'es-toolkit/array';
import { buildBookingsQuery, buildMyWaitlistQuery } from '@/api/bookings';
import { bookingCollection, type Booking, type WaitlistEntry } from '@/domain/bookings/schemas';
import { isUpcoming } from '@/domain/bookings/seats';
import { addToDate, DEVICE_TIME_ZONE, getDayStart } from '@/domain/core/time';
import { useIdentity } from '@/hooks/auth/useAccount';
import { mapLoadable, type Loadable, type PagedLoadable } from '@/hooks/core/loadable';
import { usePagedQuery } from '@/hooks/core/useFetchedData';
import { useLiveDocument, useLiveQuery } from '@/hooks/core/useLiveData';
import { useNow, useToday } from '@/hooks/core/useNow';
import { useBookingsStore } from '@/store/bookings';

const MAX_RECENT_BOOKING_COUNT = 200;
const PAGE_SIZE = 30;

/** Returns the start of yesterday. It changes once a day, so that listeners rarely restart. */
function useRecentCutoff(): number {
  return getDayStart(addToDate(useToday(), { days: -1 }), DEVICE_TIME_ZONE);
}

/** Watches the bookings from yesterday on. The device's copy is used until the server answers. */
export function useRecentBookings(): Loadable<Booking[]> {
  const { userId } = useIdentity();
  const cutoff = useRecentCutoff();
  const storedBookings = useBookingsStore((state) => state.recentBookings);
  const bookings = useLiveQuery(
    buildBookingsQuery({ userId }, 'after', cutoff, MAX_RECENT_BOOKING_COUNT)
  );
  if (bookings.data || !storedBookings) return bookings;
  return { ...bookings, data: storedBookings, error: null };
}

export function useBooking(bookingId: string): Loadable<Booking> {
  const recentBookings = useRecentBookings();
  const recentBooking = recentBookings.data?.find(({ id }) => id === bookingId);
  const olderBooking = useLiveDocument(bookingCollection, recentBooking ? null : bookingId);
  return recentBooking ? { ...recentBookings, data: recentBooking } : olderBooking;
}

export function useMyWaitlistEntries(): Loadable<WaitlistEntry[]> {
  return useLiveQuery(buildMyWaitlistQuery(useIdentity().userId));
}

/** Watches upcoming bookings and waitlist entries: offers and holds first, then by start. */
export function useUpcomingItems(): Loadable<(Booking | WaitlistEntry)[]> {
  const now = useNow();
  const entries = useMyWaitlistEntries().data ?? [];
  return mapLoadable(useRecentBookings(), (bookings) =>
    sortBy(
      [
        ...bookings.filter((booking) => isUpcoming(booking, now)),
        ...entries.filter((entry) => entry.expiresAt > now),
      ],
      [({ status }) => status !== 'offered' && status !== 'pending_payment', 'startsAt']
    )
  );
}

/** Lists the bookings that have ended or were cancelled, latest first. */
export function usePastBookings(): PagedLoadable<Booking> {
  const { userId } = useIdentity();
  const now = useNow();
  const cutoff = useRecentCutoff();
  const olderBookings = usePagedQuery(buildBookingsQuery({ userId }, 'before', cutoff, PAGE_SIZE));
  const recentBookings = (useRecentBookings().data ?? [])
    .filter((booking) => !isUpcoming(booking, now))
    .reverse();

  if (recentBookings.length === 0) return olderBookings;
  return { ...olderBookings, data: [...recentBookings, ...(olderBookings.data ?? [])] };
}
