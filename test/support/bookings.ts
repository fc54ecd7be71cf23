import { sumBy } from 'es-toolkit/math';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { createMembership } from '@/dev/fixtures/memberships';
import {
  bookSessionContract,
  cancelBookingContract,
  cancelSessionContract,
} from '@/domain/bookings/contracts';
import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { membershipCollection } from '@/domain/memberships/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { applySessionChange } from '@/functions/bookings/applySessionChange';
import { createId } from '@/functions/core/documents';
import { runUnitOfWork } from '@/functions/core/transaction';

export async function createClubWithSession(backend, sessionOverrides = {}, clubOverrides = {}) {
  const { business, owner } = await createClub(backend, clubOverrides);
  return { business, owner, session: await createSession(backend, business.id, sessionOverrides) };
}

export async function createCreditHolder(backend, businessId, creditsLeft = 1) {
  const { account, client } = await createMember(backend, businessId);
  await createMembership(backend, client, { creditsLeft });
  return account;
}

export function rentSlot(backend, account, facility, startsAt, payWith = 'free') {
  return backend.call(account, bookSessionContract, {
    businessId: facility.businessId,
    target: { facilityId: facility.id, startsAt },
    payWith,
    qrToken: createId(),
  });
}

export function cancelBooking(backend, account, booking, acceptsNoRefund = true) {
  return backend.call(account, cancelBookingContract, { bookingId: booking.id, acceptsNoRefund });
}

export function cancelSession(backend, account, { id, businessId }) {
  return backend.call(account, cancelSessionContract, { businessId, sessionId: id });
}

export function updateSession(backend, session, changes) {
  return runUnitOfWork(backend, async (work) => {
    const before = await work.get(sessionCollection, session.id);
    await applySessionChange(work, before, work.update(sessionCollection, session.id, changes));
  });
}

export async function getCreditsLeft(backend, { userId }) {
  const [membership] = await backend.listDocuments(membershipCollection, { userId });
  return membership.creditsLeft;
}

export async function getBookedCount(backend, session) {
  return (await backend.findDocument(sessionCollection, session.id)).bookedCount;
}

export function listRefunds(backend, { businessId }) {
  return backend.listDocuments(paymentCollection, { businessId, type: 'refund' });
}

/** Asserts the invariants of seats, waitlist and money that must hold after any sequence of calls. */
export async function expectConsistentSession(backend, { id: sessionId, businessId }) {
  const session = await backend.findDocument(sessionCollection, sessionId);
  const bookings = await backend.listDocuments(bookingCollection, { sessionId });
  const liveBookings = bookings.filter((booking) => booking.status !== 'cancelled');
  expect(session.bookedCount).toBe(liveBookings.length);
  expect(session.bookedCount).toBeLessThanOrEqual(session.capacity);
  expect(new Set(liveBookings.map((booking) => booking.clientId)).size).toBe(liveBookings.length);

  const entries = await backend.listDocuments(waitlistCollection, { sessionId });
  const expectedPositions = Array.from({ length: session.waitlistCount }, (_, index) => index + 1);
  expect(entries.map((entry) => entry.position).sort()).toEqual(expectedPositions);

  const refunds = await listRefunds(backend, session);
  const payments = await backend.listDocuments(paymentCollection, { businessId, type: 'booking' });
  for (const payment of payments) {
    const ownRefunds = refunds.filter((refund) => refund.originalPaymentId === payment.id);
    expect(sumBy(ownRefunds, (refund) => refund.amountCents)).toBeLessThanOrEqual(
      payment.amountCents
    );
  }
}
