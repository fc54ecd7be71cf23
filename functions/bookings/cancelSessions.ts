import { z } from 'zod';
import { cancelSessionContract } from '@/domain/bookings/contracts';
import {
  bookingCollection,
  LIVE_BOOKING_STATUSES,
  waitlistCollection,
} from '@/domain/bookings/schemas';
import { summarizeSession } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { processDocuments } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { getSessionParams } from './noticeParams';
import { listWaitlist } from './queries';
import { releaseBooking, SESSION_CANCELLATION } from './releaseBooking';

const BOOKINGS_PER_TRANSACTION = 25;

/** Holds the ID of each cancelled session whose bookings are not all released yet. */
const pendingCancellationCollection = defineCollection(
  'pendingSessionCancellations',
  z.object({ id: idSchema })
);

async function clearWaitlist(work: UnitOfWork, sessionId: string): Promise<void> {
  for (const entry of await listWaitlist(work, sessionId)) {
    work.delete(waitlistCollection, entry.id);
    sendNotice(work, {
      userId: entry.userId,
      type: 'session_cancelled',
      params: getSessionParams(entry),
      target: { kind: 'business', id: entry.businessId },
    });
  }
  work.update(sessionCollection, sessionId, { waitlistCount: 0 });
}

/** Releases one batch of bookings, and returns whether the cancellation is complete. */
async function releaseNextBatch(work: UnitOfWork, sessionId: string): Promise<boolean> {
  const bookings = await work.query(bookingCollection, (query) =>
    query
      .where('sessionId', '==', sessionId)
      .where('status', 'in', LIVE_BOOKING_STATUSES)
      .limit(BOOKINGS_PER_TRANSACTION)
  );
  for (const { id } of bookings) await releaseBooking(work, id, SESSION_CANCELLATION);
  if (bookings.length === BOOKINGS_PER_TRANSACTION) return false;

  await clearWaitlist(work, sessionId);
  work.delete(pendingCancellationCollection, sessionId);
  return true;
}

async function completeCancellation(ports: Ports, sessionId: string): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    isComplete = await runUnitOfWork(ports, (work) => releaseNextBatch(work, sessionId));
  }
}

async function auditCancellation(
  work: UnitOfWork,
  session: Session,
  actor: StaffMember
): Promise<void> {
  const business = await work.get(businessCollection, session.businessId);
  recordAudit(work, actor, {
    category: 'money',
    action: 'session_cancelled',
    subjectId: null,
    subjectName: session.name,
    params: getSessionParams(summarizeSession(session, business)),
  });
}

/**
 * Closes the sessions in this unit of work. Their bookings are refunded and notified after the
 * commit, and a job resumes that if it is interrupted. Repeating the call changes nothing more.
 */
export async function cancelSessions(
  work: UnitOfWork,
  sessionIds: string[],
  actor: StaffMember | null
): Promise<void> {
  await work.prefetch(sessionIds.map((id) => [sessionCollection, id]));
  const pendingSessionIds: string[] = [];

  for (const id of sessionIds) {
    const session = await work.get(sessionCollection, id);
    work.update(sessionCollection, id, { status: 'cancelled' });
    if (session.bookedCount + session.waitlistCount === 0) continue;

    work.save(pendingCancellationCollection, { id });
    pendingSessionIds.push(id);
    if (actor && session.status === 'scheduled') await auditCancellation(work, session, actor);
  }

  // Sequential, since the sessions of a series refund the same memberships.
  work.runAfterCommit(async (ports) => {
    for (const id of pendingSessionIds) await completeCancellation(ports, id);
  });
}

export const cancelSession = defineCallable(cancelSessionContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const session = await work.getInBusiness(sessionCollection, input.sessionId, input.businessId);
    if (session.status === 'scheduled' && session.endsAt <= work.now) {
      throw new Refusal('session_already_over');
    }
    await cancelSessions(work, [session.id], context.staff);
    return null;
  })
);

export const resumeSessionCancellations: Job = {
  name: 'resumeSessionCancellations',
  intervalMinutes: 5,
  run: (ports) =>
    processDocuments(getCollection(ports.db, pendingCancellationCollection), ({ id }) =>
      completeCancellation(ports, id)
    ),
};
