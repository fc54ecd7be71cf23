import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { MINUTE_MS, toLocalDate } from '@/domain/core/time';
import { hasOverlap, type TimeSpan } from '@/domain/core/timeSpan';
import { MAX_SESSION_MINUTES, type Session } from './schemas';

export function isRental(session: Session): boolean {
  return session.activityId === null;
}

/** A rental whose booking was cancelled or has expired. Its document remains, but its slot is free. */
export function isVacantRental(session: Session): boolean {
  return isRental(session) && session.bookedCount === 0;
}

/** Returns whether the session takes place, and therefore occupies its facility and instructor. */
export function isActiveSession(session: Session): boolean {
  return session.status === 'scheduled' && !isVacantRental(session);
}

export function isScheduledClass(session: Session): boolean {
  return session.status === 'scheduled' && !isRental(session);
}

/** Returns whether the instructor has left the staff and no substitute is assigned. */
export function needsSubstitute(session: Session): boolean {
  return (
    session.status === 'scheduled' &&
    session.instructorId === null &&
    session.instructorName !== null
  );
}

/** Sessions are indexed by `startsAt`; one that starts before this bound cannot overlap `span`. */
export function getEarliestOverlappingStart(span: TimeSpan): number {
  return span.startsAt - MAX_SESSION_MINUTES * MINUTE_MS;
}

/** Lists the stored sessions whose instructor would teach one of `plannedSessions` at the same time. */
export function listInstructorOverlaps(
  storedSessions: Session[],
  plannedSessions: Session[]
): Session[] {
  const plannedIds = new Set(plannedSessions.map(({ id }) => id));
  return storedSessions
    .filter((stored) => isScheduledClass(stored) && !plannedIds.has(stored.id))
    .filter((stored) =>
      plannedSessions.some(
        (planned) => planned.instructorId === stored.instructorId && hasOverlap(planned, stored)
      )
    );
}

/** Returns the booked share of the seats of scheduled classes, or null when there are none. */
export function getOccupancyRatio(sessions: Session[]): number | null {
  const classes = sessions.filter(isScheduledClass);
  if (classes.length === 0) return null;
  return (
    sumBy(classes, ({ bookedCount }) => bookedCount) / sumBy(classes, ({ capacity }) => capacity)
  );
}

export function groupSessionsByDate(
  sessions: Session[],
  timeZone: string
): Record<string, Session[]> {
  return groupBy(sessions, (session) => toLocalDate(session.startsAt, timeZone));
}

export const SESSION_FILTERS = [
  'scheduled',
  'classes',
  'rentals',
  'unstaffed',
  'cancelled',
] as const;
export type SessionFilter = (typeof SESSION_FILTERS)[number];

const FILTER_PREDICATES: Record<SessionFilter, (session: Session) => boolean> = {
  scheduled: isActiveSession,
  classes: isScheduledClass,
  rentals: (session) => isActiveSession(session) && isRental(session),
  unstaffed: needsSubstitute,
  cancelled: (session) => session.status === 'cancelled',
};

export function filterSessions(sessions: Session[], filter: SessionFilter): Session[] {
  return sessions.filter(FILTER_PREDICATES[filter]);
}
