import type { Business } from '@/domain/business/schemas';
import { buildRentalSession } from '@/domain/catalogue/facilitySlots';
import type { Facility, Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import { localDateSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { useFacilitySlots } from '@/hooks/catalogue/useSessions';
import type { Loadable } from '@/hooks/core/loadable';
import { useToday } from '@/hooks/core/useNow';

const UNSAVED_SESSION_ID = 'unsaved';

/** Watches the rental of a slot: the stored one, or the one that booking the slot would create. */
export function useSlotRental(
  business: Business,
  facility: Facility,
  date: string,
  startsAt: number
): Loadable<Session> {
  const today = useToday(business.timeZone);
  const slots = useFacilitySlots(business, facility, localDateSchema.catch(today).parse(date));
  if (!slots.data) return { ...slots, data: undefined };

  const slot = slots.data.find((candidate) => candidate.startsAt === startsAt);
  if (!slot || (slot.occupant && !isRental(slot.occupant))) {
    return { ...slots, data: undefined, error: new Refusal('slot_not_offered') };
  }
  return {
    ...slots,
    data: slot.occupant ?? buildRentalSession(UNSAVED_SESSION_ID, facility, slot),
  };
}
