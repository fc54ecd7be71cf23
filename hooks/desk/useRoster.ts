import { sortBy } from 'es-toolkit/array';
import { buildSessionBookingsQuery, buildSessionWaitlistQuery } from '@/api/desk';
import type { Booking, WaitlistEntry } from '@/domain/bookings/schemas';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { normalizeText } from '@/domain/core/text';
import { useClub } from '@/hooks/business/useClub';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveDocument, useLiveQuery } from '@/hooks/core/useLiveData';

export interface Roster {
  session: Session;
  /** By name, with cancelled bookings last. */
  bookings: Booking[];
  waitlist: WaitlistEntry[];
}

function sortBookings(bookings: Booking[]): Booking[] {
  return sortBy(bookings, [
    ({ status }) => Number(status === 'cancelled'),
    ({ clientName }) => normalizeText(clientName),
  ]);
}

export function useRoster(sessionId: string): Loadable<Roster> {
  const businessId = useClub().business.id;
  const bookings = useLiveQuery(buildSessionBookingsQuery(businessId, [sessionId]));
  const waitlist = useLiveQuery(buildSessionWaitlistQuery(businessId, sessionId));
  return combineLoadables({
    session: useLiveDocument(sessionCollection, sessionId),
    bookings: mapLoadable(bookings, sortBookings),
    waitlist: mapLoadable(waitlist, (entries) => sortBy(entries, ['position'])),
  });
}
