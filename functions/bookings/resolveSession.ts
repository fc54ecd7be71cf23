import type { SeatTarget } from '@/domain/bookings/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { buildRentalSession, findFacilitySlot } from '@/domain/catalogue/facilitySlots';
import { facilityCollection, sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { isVacantRental } from '@/domain/catalogue/sessions';
import { Refusal } from '@/domain/core/refusal';
import { requireFacilityFree } from '@/functions/catalogue/facilityOccupancy';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { reclaimExpiredSeats } from './expiry';

/** Returns the rental that occupies the slot, or else a vacant one on the facility's current terms. */
async function resolveRental(
  work: UnitOfWork,
  businessId: string,
  facilityId: string,
  startsAt: number
): Promise<Session> {
  const [business, facility, rentals] = await Promise.all([
    work.get(businessCollection, businessId),
    work.getInBusiness(facilityCollection, facilityId, businessId),
    work.findWhere(sessionCollection, {
      facilityId,
      startsAt,
      activityId: null,
      status: 'scheduled',
    }),
  ]);
  for (const { id } of rentals) {
    const rental = await reclaimExpiredSeats(work, id);
    if (!isVacantRental(rental)) return rental;
  }

  const slot = findFacilitySlot(business, facility, startsAt);
  if (!slot || facility.archived) throw new Refusal('slot_not_offered');
  await requireFacilityFree(work, { businessId, facilityId, spans: [slot] });
  const sessionId = rentals[0]?.id ?? createId();
  return work.save(sessionCollection, buildRentalSession(sessionId, facility, slot));
}

/** Returns the session of `target`, after reclaiming its expired holds and offers. */
export async function resolveSession(
  work: UnitOfWork,
  businessId: string,
  target: SeatTarget
): Promise<Session> {
  if ('facilityId' in target) {
    return resolveRental(work, businessId, target.facilityId, target.startsAt);
  }

  await work.prefetch([
    [businessCollection, businessId],
    [sessionCollection, target.sessionId],
  ]);
  await work.getInBusiness(sessionCollection, target.sessionId, businessId);
  const session = await reclaimExpiredSeats(work, target.sessionId);
  // A vacant rental no longer reserves its facility, so its slot must be checked again.
  return isVacantRental(session) && session.facilityId !== null
    ? resolveRental(work, businessId, session.facilityId, session.startsAt)
    : session;
}
