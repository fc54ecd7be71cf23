import type { TimeSpan } from '@/domain/business/timeSpan';
import { MINUTE_MS } from '@/domain/core/time';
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
