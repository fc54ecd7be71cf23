import { sumBy } from 'es-toolkit/math';
import type { Session } from '@/domain/catalogue/schemas';
import { isActiveSession, isRental } from '@/domain/catalogue/sessions';

export interface Occupancy {
  bookedCount: number;
  capacity: number;
  /** From 0 to 1. It is 0 when there are no classes. */
  ratio: number;
}

/** Excludes rentals, which exist only once they are booked and so are always full. */
export function getOccupancy(sessions: Session[]): Occupancy {
  const classes = sessions.filter((session) => isActiveSession(session) && !isRental(session));
  const bookedCount = sumBy(classes, (session) => session.bookedCount);
  const capacity = sumBy(classes, (session) => session.capacity);
  return { bookedCount, capacity, ratio: capacity === 0 ? 0 : bookedCount / capacity };
}
