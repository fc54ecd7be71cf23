import { sortBy } from 'es-toolkit/array';
import { buildBookingsInRangeQuery } from '@/api/desk';
import type { Booking } from '@/domain/bookings/schemas';
import { normalizeText } from '@/domain/core/text';
import { toTimeSpan } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery } from '@/hooks/core/useLiveData';

function sortBookings(bookings: Booking[]): Booking[] {
  return sortBy(bookings, ['startsAt', 'sessionId', ({ clientName }) => normalizeText(clientName)]);
}

export function useDayBookings(date: string): PagedLoadable<Booking> {
  const { id, timeZone } = useClub().business;
  const bookings = useLivePagedQuery(
    buildBookingsInRangeQuery(id, toTimeSpan({ from: date, to: date }, timeZone))
  );
  return { ...bookings, data: bookings.data && sortBookings(bookings.data) };
}
