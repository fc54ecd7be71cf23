import { bookingCollection } from '@/domain/bookings/schemas';
import { updateBusinessContract } from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { isActiveSession } from '@/domain/catalogue/sessions';
import { Refusal } from '@/domain/core/refusal';
import { membershipCollection } from '@/domain/memberships/schemas';
import { listUpcomingSessions } from '@/functions/catalogue/listUpcomingSessions';
import { updateDocuments } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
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

export const updateBusiness = defineCallable(
  updateBusinessContract,
  ({ businessId, ...details }, context) =>
    runUnitOfWork(context, async (work) => {
      const business = await getOpenBusiness(work, businessId);
      if (details.timeZone !== business.timeZone) {
        // A new zone would change the wall-clock time of every published session.
        const sessions = await listUpcomingSessions(work, 'businessId', businessId);
        if (sessions.some(isActiveSession)) throw new Refusal('time_zone_in_use');
      }

      work.update(businessCollection, businessId, buildEditableFields(details));
      if (details.name !== business.name) {
        work.runAfterCommit((ports) => propagateName(ports, businessId, details.name));
      }
      return null;
    })
);
