import type { Business } from '@/domain/business/schemas';
import { listFacilitySlots } from '@/domain/catalogue/facilitySlots';
import type { Facility } from '@/domain/catalogue/schemas';
import { addToDate, listDates, toLocalDate } from '@/domain/core/time';

/**
 * Returns the first date within a week that still has a slot, or else today. It is yesterday while
 * opening hours that run past midnight last.
 */
export function getFirstRentalDate(business: Business, facility: Facility, now: number): string {
  const today = toLocalDate(now, business.timeZone);
  const range = { from: addToDate(today, { days: -1 }), to: addToDate(today, { weeks: 1 }) };
  const firstDate = listDates(range).find((date) =>
    listFacilitySlots(business, facility, date).some((slot) => slot.startsAt > now)
  );
  return firstDate ?? today;
}
