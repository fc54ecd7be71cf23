import { sortBy } from 'es-toolkit/array';
import { buildSessionsQuery } from '@/api/catalogue';
import { buildBookingsInRangeQuery, buildSessionBookingsQuery } from '@/api/desk';
import type { Booking } from '@/domain/bookings/schemas';
import { matchesSearch, normalizeText } from '@/domain/core/text';
import { HOUR_MS } from '@/domain/core/time';
import { useClub, useHasRole } from '@/hooks/business/useClub';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';
import { useNow } from '@/hooks/core/useNow';

const SEARCH_RADIUS_MS = 2 * HOUR_MS;

/** Below `MAX_RULE_LOOKUP_COUNT`, since the rules look up the staff record and each session. */
const MAX_INSTRUCTOR_SESSION_COUNT = 8;

/** Searches by name the bookings that start within about two hours of now. */
export function useArrivalSearch(searchText: string): Loadable<Booking[]> {
  const { business, staff } = useClub();
  const now = useNow();
  const isManager = useHasRole('manager');

  // Rounded, so that the listeners restart hourly instead of every minute.
  const hourStart = now - (now % HOUR_MS);
  const span = {
    startsAt: hourStart - SEARCH_RADIUS_MS,
    endsAt: hourStart + HOUR_MS + SEARCH_RADIUS_MS,
  };
  const ownSessions = useLiveQuery(
    isManager ? null : buildSessionsQuery(business.id, span, staff.userId)
  );

  function sortByProximity<T extends { startsAt: number }>(items: T[]): T[] {
    return sortBy(items, [({ startsAt }) => Math.abs(startsAt - now)]);
  }

  const sessionIds = sortByProximity(ownSessions.data ?? [])
    .slice(0, MAX_INSTRUCTOR_SESSION_COUNT)
    .map(({ id }) => id)
    .sort();
  const instructorQuery =
    sessionIds.length > 0 ? buildSessionBookingsQuery(business.id, sessionIds) : null;
  const bookings = useLiveQuery(
    isManager ? buildBookingsInRangeQuery(business.id, span) : instructorQuery
  );

  if (!isManager && !instructorQuery) return mapLoadable(ownSessions, () => []);
  return mapLoadable(bookings, (data) => {
    const matches = data.filter(({ clientName }) => matchesSearch(clientName, searchText));
    const matchesByName = sortBy(matches, [({ clientName }) => normalizeText(clientName)]);
    // Clients who are still expected come first.
    return sortBy(sortByProximity(matchesByName), [({ status }) => Number(status !== 'confirmed')]);
  });
}
