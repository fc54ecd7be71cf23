import { buildFacilitySessionsQuery, buildSessionsQuery } from '@/api/catalogue';
import type { Business } from '@/domain/business/schemas';
import { listFacilitySlots } from '@/domain/catalogue/facilitySlots';
import type { Facility, Session } from '@/domain/catalogue/schemas';
import { isActiveSession, isVacantRental } from '@/domain/catalogue/sessions';
import { toTimeSpan, type DateRange } from '@/domain/core/time';
import { getEnclosingSpan, hasOverlap, type TimeSpan } from '@/domain/core/timeSpan';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/**
 * Watches the classes and booked rentals that start in `range` (club time), in order of their
 * start. Cancelled classes are included.
 */
export function useSessions(
  business: Pick<Business, 'id' | 'timeZone'>,
  range: DateRange,
  instructorId: string | null = null
): Loadable<Session[]> {
  const span = toTimeSpan(range, business.timeZone);
  const sessions = useLiveQuery(buildSessionsQuery(business.id, span, instructorId));
  return mapLoadable(sessions, (data) => data.filter((session) => !isVacantRental(session)));
}

export interface SlotAvailability extends TimeSpan {
  /** The class or rental that occupies the slot, or null when the slot is free. */
  occupant: Session | null;
}

/** Watches the slots of a facility on `localDate`, past ones included. */
export function useFacilitySlots(
  business: Business,
  facility: Facility,
  localDate: string
): Loadable<SlotAvailability[]> {
  const slots = listFacilitySlots(business, facility, localDate);
  const hasSlots = slots.length > 0;
  const sessions = useLiveQuery(
    hasSlots ? buildFacilitySessionsQuery(facility.id, getEnclosingSpan(slots)) : null
  );
  if (!hasSlots) return { ...sessions, data: [], error: null };

  return mapLoadable(sessions, (data) => {
    const activeSessions = data.filter(isActiveSession);
    return slots.map((slot) => ({
      ...slot,
      occupant: activeSessions.find((session) => hasOverlap(session, slot)) ?? null,
    }));
  });
}
