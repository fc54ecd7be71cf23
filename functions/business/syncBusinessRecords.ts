import { z } from 'zod';
import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { businessCollection, type Business } from '@/domain/business/schemas';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { getDayStart, toLocalDate } from '@/domain/core/time';
import { LIVE_MEMBERSHIP_STATUSES, membershipCollection } from '@/domain/memberships/schemas';
import { processDocuments, updateDocuments } from '@/functions/core/batches';
import { createId, getCollection, getDocument } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { updateMembership } from '@/functions/memberships/updateMembership';

/** A change of name or time zone that has not reached every record that copies it. */
const syncSchema = z.object({ id: idSchema, businessId: idSchema });
type BusinessSync = z.infer<typeof syncSchema>;
const pendingSyncCollection = defineCollection('pendingBusinessSyncs', syncSchema);

async function propagateName({ db, clock }: Ports, { id, name }: Business): Promise<void> {
  const bookings = getCollection(db, bookingCollection).where('businessId', '==', id);
  const waitlistEntries = getCollection(db, waitlistCollection).where('businessId', '==', id);
  const memberships = getCollection(db, membershipCollection).where('businessId', '==', id);
  await updateDocuments(bookings.where('startsAt', '>', clock.now()), { businessName: name });
  await updateDocuments(waitlistEntries, { businessName: name });
  await updateDocuments(memberships, { businessName: name });
}

/** Keeps the dates of the membership. */
async function applyTimeZone(work: UnitOfWork, membershipId: string): Promise<void> {
  const membership = await work.get(membershipCollection, membershipId);
  const { timeZone } = await work.get(businessCollection, membership.businessId);
  const periodEnd = getDayStart(toLocalDate(membership.periodEnd, membership.timeZone), timeZone);
  await updateMembership(work, membershipId, { timeZone, periodEnd });
}

function propagateTimeZone(ports: Ports, business: Business): Promise<void> {
  const memberships = getCollection(ports.db, membershipCollection)
    .where('businessId', '==', business.id)
    .where('status', 'in', LIVE_MEMBERSHIP_STATUSES);
  return processDocuments(memberships, async ({ id, timeZone }) => {
    if (timeZone === business.timeZone) return;
    await runUnitOfWork(ports, (work) => applyTimeZone(work, id));
  });
}

async function syncBusinessRecords(ports: Ports, sync: BusinessSync): Promise<void> {
  const business = await getDocument(ports.db, businessCollection, sync.businessId);
  await propagateName(ports, business);
  await propagateTimeZone(ports, business);

  // After a concurrent rename, this run may have overwritten the newer name, so the job repeats it.
  const { name } = await getDocument(ports.db, businessCollection, sync.businessId);
  if (name !== business.name) return;
  await getCollection(ports.db, pendingSyncCollection).doc(sync.id).delete();
}

/** Updates the business's records after the commit. A job resumes that if it is interrupted. */
export function scheduleBusinessSync(work: UnitOfWork, businessId: string): void {
  const sync = work.save(pendingSyncCollection, { id: createId(), businessId });
  work.runAfterCommit((ports) => syncBusinessRecords(ports, sync));
}

export const resumeBusinessSyncs: Job = {
  name: 'resumeBusinessSyncs',
  intervalMinutes: 5,
  run: (ports) =>
    processDocuments(getCollection(ports.db, pendingSyncCollection), (sync) =>
      syncBusinessRecords(ports, sync)
    ),
};
