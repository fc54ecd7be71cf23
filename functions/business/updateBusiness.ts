import { bookingCollection } from '@/domain/bookings/schemas';
import { updateBusinessContract } from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { isActiveSession } from '@/domain/catalogue/sessions';
import { Refusal } from '@/domain/core/refusal';
import { getDayStart, toLocalDate } from '@/domain/core/time';
import { LIVE_MEMBERSHIP_STATUSES, membershipCollection } from '@/domain/memberships/schemas';
import { listUpcomingSessions } from '@/functions/catalogue/listUpcomingSessions';
import { processDocuments, updateDocuments } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import { updateMembership } from '@/functions/memberships/updateMembership';
import { buildEditableFields } from './businessFields';
import { getOpenBusiness } from './getOpenBusiness';

async function propagateName(
  { db, clock }: Ports,
  businessId: string,
  businessName: string
): Promise<void> {
  const bookings = getCollection(db, bookingCollection).where('businessId', '==', businessId);
  const memberships = getCollection(db, membershipCollection).where('businessId', '==', businessId);
  await updateDocuments(bookings.where('startsAt', '>', clock.now()), { businessName });
  await updateDocuments(memberships, { businessName });
}

/** Keeps the dates of each membership. One that is not reached stays valid in its previous zone. */
function propagateTimeZone(ports: Ports, businessId: string, timeZone: string): Promise<void> {
  const memberships = getCollection(ports.db, membershipCollection)
    .where('businessId', '==', businessId)
    .where('status', 'in', LIVE_MEMBERSHIP_STATUSES);
  return processDocuments(memberships, ({ id }) =>
    runUnitOfWork(ports, async (work) => {
      const membership = await work.get(membershipCollection, id);
      const endDate = toLocalDate(membership.periodEnd, membership.timeZone);
      await updateMembership(work, id, { timeZone, periodEnd: getDayStart(endDate, timeZone) });
    })
  );
}

export const updateBusiness = defineCallable(
  updateBusinessContract,
  ({ businessId, ...details }, context) =>
    runUnitOfWork(context, async (work) => {
      const business = await getOpenBusiness(work, businessId);
      if (details.timeZone !== business.timeZone) {
        // A new zone would change the wall-clock time of every published session.
        const sessions = await listUpcomingSessions(work, 'businessId', businessId);
        if (sessions.some(isActiveSession)) throw new Refusal('time_zone_in_use');
        work.runAfterCommit((ports) => propagateTimeZone(ports, businessId, details.timeZone));
      }

      work.update(businessCollection, businessId, buildEditableFields(details));
      if (details.name !== business.name) {
        work.runAfterCommit((ports) => propagateName(ports, businessId, details.name));
      }
      return null;
    })
);
