import { buildBookingsInRangeQuery } from '@/api/desk';
import type { Booking } from '@/domain/bookings/schemas';
import { toTimeSpan } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery } from '@/hooks/core/useLiveData';

export function useDayBookings(date: string): PagedLoadable<Booking> {
  const { id, timeZone } = useClub().business;
  return useLivePagedQuery(
    buildBookingsInRangeQuery(id, toTimeSpan({ from: date, to: date }, timeZone))
  );
}
