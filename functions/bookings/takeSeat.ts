import type { MemberPayment, SeatTarget } from '@/domain/bookings/contracts';
import type { Booking } from '@/domain/bookings/schemas';
import { countAvailableSeats, findBookingRestriction } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import type { Client } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { DeskPayment } from '@/domain/payments/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { resolveMemberClient } from '@/functions/clients/resolveMemberClient';
import type { Caller } from '@/functions/core/context';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { findPayingMembership } from '@/functions/memberships/credits';
import { requireHoldAllowed } from './holdLimits';
import { confirmHold, confirmHoldWithCredit, createHold, recordBookingPayment } from './holds';
import { listLiveBookings, listWaitlist, requireClientUnbooked } from './queries';
import { resolveSession } from './resolveSession';
import { deleteWaitlistEntry } from './waitlist';

interface BaseSeatRequest {
  businessId: string;
  target: SeatTarget;
  qrToken: string;
}

export interface MemberSeatRequest extends BaseSeatRequest {
  caller: Caller;
  payWith: MemberPayment;
}

interface DeskSeatRequest extends BaseSeatRequest {
  staff: StaffMember;
  client: Client;
  payWith: DeskPayment;
}

type SeatRequest = MemberSeatRequest | DeskSeatRequest;

/** Matches a member by user ID, so that answering "Full" does not require loading their client. */
function belongsToRequester(
  record: Pick<Booking, 'userId' | 'clientId'>,
  request: SeatRequest
): boolean {
  return 'caller' in request
    ? record.userId === request.caller.userId
    : record.clientId === request.client.id;
}

async function holdSeat(
  work: UnitOfWork,
  session: Session,
  request: SeatRequest
): Promise<Booking> {
  const waitlist = await listWaitlist(work, session.id);
  const entry = waitlist.find((candidate) => belongsToRequester(candidate, request));
  if (countAvailableSeats(session) === 0 && entry?.status !== 'offered') {
    throw new Refusal(isRental(session) ? 'slot_taken' : 'session_full');
  }
  if (entry) await deleteWaitlistEntry(work, entry);

  if (request.payWith === 'card' && session.priceCents > 0) {
    await requireHoldAllowed(work, request.caller.userId);
  }
  const client =
    'caller' in request
      ? await resolveMemberClient(work, request.businessId, request.caller)
      : request.client;
  await requireClientUnbooked(work, session.id, client.id);

  const holder = { userId: client.userId, clientId: client.id, clientName: client.name };
  return createHold(work, session.id, holder, request.qrToken);
}

async function applyPayment(
  work: UnitOfWork,
  session: Session,
  hold: Booking,
  request: SeatRequest
): Promise<Booking> {
  if (hold.priceCents === 0) return confirmHold(work, hold, { paidWith: 'free' });

  switch (request.payWith) {
    case 'free':
      throw new Refusal('payment_required');
    case 'card': {
      const { payoutsEnabled } = await work.get(businessCollection, request.businessId);
      if (!payoutsEnabled) throw new Refusal('payments_unavailable');
      return hold;
    }
    case 'credit': {
      const { membership, reason } = await findPayingMembership(work, hold.clientId, session);
      if (!membership) throw new Refusal(reason);
      return confirmHoldWithCredit(work, hold, membership);
    }
    default: {
      const source = { method: request.payWith, staff: request.staff };
      const { id, amountCents } = await recordBookingPayment(work, hold, hold.priceCents, source);
      return confirmHold(work, hold, { paidWith: 'desk', paymentId: id, priceCents: amountCents });
    }
  }
}

/**
 * Books a seat for a member, or at the desk for any client. A client has one live booking for each
 * session: a repeated request returns it, and pays it if it is still a hold.
 */
export async function takeSeat(work: UnitOfWork, request: SeatRequest): Promise<Booking> {
  const session = await resolveSession(work, request.businessId, request.target);
  const bookings = await listLiveBookings(work, session.id);
  const existingBooking = bookings.find((booking) => belongsToRequester(booking, request));
  const isPaid = existingBooking && existingBooking.status !== 'pending_payment';
  if (isPaid && session.status === 'scheduled') return existingBooking;

  const business = await work.get(businessCollection, request.businessId);
  const restriction = findBookingRestriction(session, business, work.now, 'staff' in request);
  if (restriction) throw new Refusal(restriction);

  const hold = existingBooking ?? (await holdSeat(work, session, request));
  return applyPayment(work, session, hold, request);
}
