import {
  findOpenPeriod,
  listOpenPeriods,
  type OpeningCalendar,
} from '@/domain/business/openingHours';
import { MINUTE_MS } from '@/domain/core/time';
import type { TimeSpan } from '@/domain/core/timeSpan';
import type { Facility, Session } from './schemas';

type SlotLength = Pick<Facility, 'slotMinutes'>;

function splitIntoSlots(period: TimeSpan, { slotMinutes }: SlotLength): TimeSpan[] {
  const slotMs = slotMinutes * MINUTE_MS;
  const slotCount = Math.floor((period.endsAt - period.startsAt) / slotMs);
  return Array.from({ length: slotCount }, (_, index) => {
    const startsAt = period.startsAt + index * slotMs;
    return { startsAt, endsAt: startsAt + slotMs };
  });
}

/** Lists the whole slots of the periods that open on `localDate`, whether or not they are taken. */
export function listFacilitySlots(
  calendar: OpeningCalendar,
  facility: SlotLength,
  localDate: string
): TimeSpan[] {
  return listOpenPeriods(calendar, localDate).flatMap((period) => splitIntoSlots(period, facility));
}

/** Returns the slot that starts exactly at `startsAt`, or null when the club offers none. */
export function findFacilitySlot(
  calendar: OpeningCalendar,
  facility: SlotLength,
  startsAt: number
): TimeSpan | null {
  const period = findOpenPeriod(calendar, startsAt);
  if (!period) return null;
  return splitIntoSlots(period, facility).find((slot) => slot.startsAt === startsAt) ?? null;
}

export function buildRentalSession(id: string, facility: Facility, slot: TimeSpan): Session {
  return {
    id,
    businessId: facility.businessId,
    activityId: null,
    facilityId: facility.id,
    seriesId: null,
    seriesIndex: null,
    instructorId: null,
    instructorName: null,
    name: facility.name,
    sport: facility.sport,
    priceCents: facility.pricePerSlotCents,
    startsAt: slot.startsAt,
    endsAt: slot.endsAt,
    capacity: 1,
    bookedCount: 0,
    waitlistCount: 0,
    status: 'scheduled',
  };
}
