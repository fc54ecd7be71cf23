import { buildRecentCheckInsQuery } from '@/api/dashboard';
import { buildTotalsQuery } from '@/api/finances';
import type { Booking } from '@/domain/bookings/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { isActiveSession, needsSubstitute } from '@/domain/catalogue/sessions';
import { addToDate, getCalendarRange } from '@/domain/core/time';
import {
  buildRevenueTrend,
  getChartRange,
  getComparisonRange,
  type RevenueTrend,
} from '@/domain/dashboard/revenueTrend';
import { useClub } from '@/hooks/business/useClub';
import { useSessions } from '@/hooks/catalogue/useSessions';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';
import { useNow, useToday } from '@/hooks/core/useNow';

/** Watches the sessions that take place today or this week. An instructor gets only their own. */
export function useCurrentSessions(unit: 'day' | 'week'): Loadable<Session[]> {
  const { business, staff } = useClub();
  const range = getCalendarRange(useToday(business.timeZone), unit);
  const sessions = useSessions(business, range, staff.role === 'instructor' ? staff.userId : null);
  return mapLoadable(sessions, (data) => data.filter(isActiveSession));
}

/** Returns the classes of the next seven days whose instructor has left the staff. */
export function useUnstaffedSessions(): Session[] {
  const { business } = useClub();
  const now = useNow();
  const today = useToday(business.timeZone);
  const range = { from: today, to: addToDate(today, { days: 6 }) };
  const { data: sessions = [] } = useSessions(business, range);
  return sessions.filter((session) => needsSubstitute(session) && session.startsAt > now);
}

/** For the owner only. */
export function useRevenueTrend(): Loadable<RevenueTrend> {
  const { business } = useClub();
  const today = useToday(business.timeZone);
  const totals = combineLoadables({
    months: useLiveQuery(buildTotalsQuery(business.id, 'month', getChartRange(today))),
    days: useLiveQuery(buildTotalsQuery(business.id, 'day', getComparisonRange(today))),
  });
  return mapLoadable(totals, ({ months, days }) => buildRevenueTrend(today, months, days));
}

export function useRecentCheckIns(): Loadable<Booking[]> {
  return useLiveQuery(buildRecentCheckInsQuery(useClub().business.id));
}
