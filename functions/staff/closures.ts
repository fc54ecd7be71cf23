import { z } from 'zod';
import type { Business } from '@/domain/business/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { linkOfferCollection } from '@/domain/clients/schemas';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import {
  LIVE_MEMBERSHIP_STATUSES,
  membershipCollection,
  type Membership,
} from '@/domain/memberships/schemas';
import { cancelSessions } from '@/functions/bookings/cancelSessions';
import { deleteDocuments, iteratePages, processDocuments } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listLiveMemberships } from '@/functions/memberships/credits';
import { endMembership } from '@/functions/memberships/endMembership';
import { sendNotice } from '@/functions/notices/sendNotice';

/** A closed business whose sessions and memberships have not all ended. The ID is the business's. */
const closureSchema = z.object({
  id: idSchema,
  businessName: z.string(),
  closedAt: timestampSchema,
});
type Closure = z.infer<typeof closureSchema>;
const pendingClosureCollection = defineCollection('pendingClosures', closureSchema);

export function sendClosureNotice(
  work: UnitOfWork,
  userId: string | null,
  businessName: string
): void {
  sendNotice(work, {
    userId,
    type: 'club_closed',
    params: { businessName },
    target: null,
    isUrgent: true,
  });
}

async function cancelUpcomingSessions(ports: Ports, closure: Closure): Promise<void> {
  const sessions = getCollection(ports.db, sessionCollection)
    .where('businessId', '==', closure.id)
    .where('startsAt', '>', closure.closedAt);
  for await (const page of iteratePages(sessions)) {
    const sessionIds = page.map((snapshot) => snapshot.id);
    await runUnitOfWork(ports, (work) => cancelSessions(work, sessionIds, null));
  }
}

/** Ends all of a client's memberships together, so that the client gets one notice. */
async function endClientMemberships(
  work: UnitOfWork,
  { clientId, userId }: Membership,
  closure: Closure
): Promise<void> {
  const memberships = await listLiveMemberships(work, clientId);
  for (const { id } of memberships) await endMembership(work, id, { refundsUnusedPart: true });
  if (memberships.length > 0) sendClosureNotice(work, userId, closure.businessName);
}

async function completeClosure(ports: Ports, closure: Closure): Promise<void> {
  const { db } = ports;
  // Sessions come first: a seat that an ending membership frees would go to the waitlist.
  await cancelUpcomingSessions(ports, closure);

  const memberships = getCollection(db, membershipCollection)
    .where('businessId', '==', closure.id)
    .where('status', 'in', LIVE_MEMBERSHIP_STATUSES);
  await processDocuments(memberships, (membership) =>
    runUnitOfWork(ports, (work) => endClientMemberships(work, membership, closure))
  );

  await deleteDocuments(
    getCollection(db, linkOfferCollection).where('businessId', '==', closure.id)
  );
  await getCollection(db, pendingClosureCollection).doc(closure.id).delete();
}

/** Ends sessions and memberships after the commit. A job resumes that if it is interrupted. */
export function scheduleClosure(work: UnitOfWork, { id, name: businessName }: Business): void {
  const closure = work.save(pendingClosureCollection, { id, businessName, closedAt: work.now });
  work.runAfterCommit((ports) => completeClosure(ports, closure));
}

export const resumeClosures: Job = {
  name: 'resumeClosures',
  intervalMinutes: 10,
  run: (ports) =>
    processDocuments(getCollection(ports.db, pendingClosureCollection), (closure) =>
      completeClosure(ports, closure)
    ),
};
