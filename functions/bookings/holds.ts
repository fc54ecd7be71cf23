import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import { HOLD_DURATION_MS, summarizeSession } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { Membership } from '@/domain/memberships/schemas';
import type { Payment } from '@/domain/payments/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { spendCredit } from '@/functions/memberships/credits';
import { recordPayment, type PaymentSource } from '@/functions/payments/recordPayment';
import { getBookingId } from './queries';

// Every booking starts as a hold. Only a card payment leaves it one when the transaction commits.

type SeatHolder = Pick<Booking, 'userId' | 'clientId' | 'clientName'>;
type PaymentFields = Pick<Booking, 'paidWith'> &
  Partial<Pick<Booking, 'paymentId' | 'membershipId' | 'hasUnlimitedCredits' | 'priceCents'>>;

/** The only increment of `bookedCount`. The caller has checked that a seat is available. */
export async function createHold(
  work: UnitOfWork,
  sessionId: string,
  { userId, clientId, clientName }: SeatHolder,
  qrToken: string
): Promise<Booking> {
  const id = getBookingId(qrToken);
  if (await work.find(bookingCollection, id)) throw new Refusal('qr_token_used');

  const session = await work.get(sessionCollection, sessionId);
  const business = await work.get(businessCollection, session.businessId);
  work.update(sessionCollection, sessionId, { bookedCount: session.bookedCount + 1 });
  return work.save(bookingCollection, {
    ...summarizeSession(session, business),
    id,
    userId,
    clientId,
    clientName,
    status: 'pending_payment',
    paidWith: 'card',
    priceCents: session.priceCents,
    paymentId: null,
    membershipId: null,
    hasUnlimitedCredits: false,
    qrToken,
    holdExpiresAt: work.now + HOLD_DURATION_MS,
    wasMoved: false,
    checkedInAt: null,
    cancelReason: null,
    isRefunded: false,
    createdAt: work.now,
  });
}

export function confirmHold(work: UnitOfWork, hold: Booking, payment: PaymentFields): Booking {
  return work.update(bookingCollection, hold.id, {
    ...payment,
    status: 'confirmed',
    holdExpiresAt: null,
  });
}

export async function confirmHoldWithCredit(
  work: UnitOfWork,
  hold: Booking,
  { id: membershipId, creditsLeft }: Membership
): Promise<Booking> {
  await spendCredit(work, membershipId, hold);
  const hasUnlimitedCredits = creditsLeft === null;
  return confirmHold(work, hold, { paidWith: 'credit', membershipId, hasUnlimitedCredits });
}

export function recordBookingPayment(
  work: UnitOfWork,
  { clientId, clientName, businessId, userId, sessionName }: Booking,
  amountCents: number,
  source: PaymentSource
): Promise<Payment> {
  return recordPayment(work, {
    client: { id: clientId, name: clientName, businessId, userId },
    type: 'booking',
    description: sessionName,
    amountCents,
    source,
  });
}
