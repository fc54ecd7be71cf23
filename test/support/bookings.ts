import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { createMembership } from '@/dev/fixtures/memberships';
import {
  bookSessionContract,
  cancelBookingContract,
  cancelSessionContract,
} from '@/domain/bookings/contracts';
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
