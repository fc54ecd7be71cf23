import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { waitlistCollection, type WaitlistEntry } from '@/domain/bookings/schemas';
import {
  countAvailableSeats,
  findBookingRestriction,
  summarizeSession,
} from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import { Refusal } from '@/domain/core/refusal';
import { resolveMemberClient } from '@/functions/clients/resolveMemberClient';
import { defineCallable } from '@/functions/core/callable';
import type { Caller } from '@/functions/core/context';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { createGroupCommit } from './createGroupCommit';
import { reclaimExpiredSeats } from './expiry';
import { findWaitlistEntry, listLiveBookings, requireClientUnbooked } from './queries';

const MAX_WAITLIST_LENGTH = 50;
const MAX_WAITLISTS_PER_USER = 10;

interface JoinRequest {
  sessionId: string;
  caller: Caller;
}

async function requireWaitlistOpen(
  work: UnitOfWork,
  session: Session,
  userId: string
): Promise<void> {
  if (isRental(session)) throw new Refusal('not_found');
  const bookings = await listLiveBookings(work, session.id);
  if (bookings.some((booking) => booking.userId === userId)) throw new Refusal('already_booked');
  if (countAvailableSeats(session) > 0) throw new Refusal('seats_available');
  if (session.waitlistCount >= MAX_WAITLIST_LENGTH) throw new Refusal('waitlist_full');

  const userEntries = await work.findWhere(waitlistCollection, { userId });
  if (userEntries.length >= MAX_WAITLISTS_PER_USER) {
    throw new Refusal('too_many_waitlists', { limit: MAX_WAITLISTS_PER_USER });
  }
}

async function appendEntry(
  work: UnitOfWork,
  { sessionId, caller }: JoinRequest
): Promise<WaitlistEntry> {
  const { userId } = caller;
  const session = await reclaimExpiredSeats(work, sessionId);
  const business = await work.get(businessCollection, session.businessId);
  const restriction = findBookingRestriction(session, business, work.now);
  if (restriction) throw new Refusal(restriction);

  const existingEntry = await findWaitlistEntry(work, sessionId, userId);
  if (existingEntry) return existingEntry;
  await requireWaitlistOpen(work, session, userId);

  const client = await resolveMemberClient(work, business.id, caller);
  await requireClientUnbooked(work, sessionId, client.id);

  const position = session.waitlistCount + 1;
  work.update(sessionCollection, sessionId, { waitlistCount: position });
  return work.save(waitlistCollection, {
    ...summarizeSession(session, business),
    id: createId(),
    userId,
    clientId: client.id,
    clientName: client.name,
    position,
    status: 'waiting',
    expiresAt: session.startsAt,
    createdAt: work.now,
  });
}

async function getRemainingCapacity(work: UnitOfWork, { sessionId }: JoinRequest): Promise<number> {
  const { waitlistCount } = await work.get(sessionCollection, sessionId);
  return MAX_WAITLIST_LENGTH - waitlistCount;
}

const submitRequest = createGroupCommit({ applyRequest: appendEntry, getRemainingCapacity });

export const joinWaitlist = defineCallable(joinWaitlistContract, async ({ sessionId }, context) => {
  const entry = await submitRequest(context, sessionId, { sessionId, caller: context.caller });
  return { position: entry.position };
});
