import { sortBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { sumRevenue } from '@/domain/finances/revenue';
import { revenueTotalCollection, TOTAL_UNITS } from '@/domain/finances/schemas';
import { isOutsideMembership } from '@/domain/memberships/endings';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { paymentCollection } from '@/domain/payments/schemas';

export async function sumPayments(backend, filters) {
  const payments = await backend.listDocuments(paymentCollection, filters);
  return sumBy(payments, (payment) => payment.amountCents);
}

async function expectBalanceToEqualLedger(backend, membership) {
  const filters = { membershipId: membership.id };
  const ledger = sortBy(await backend.listDocuments(ledgerCollection, filters), ['sequenceNumber']);
  let balance = 0;
  for (const entry of ledger) {
    balance += entry.delta;
    expect(balance).toBeGreaterThanOrEqual(0);
    expect(entry.balance ?? 0).toBe(balance);
  }
  expect(membership.creditsLeft ?? 0).toBe(balance);

  const bookings = await backend.listDocuments(bookingCollection, filters);
  for (const { id, status, isRefunded, hasUnlimitedCredits, startsAt } of bookings) {
    const kinds = ledger.filter((entry) => entry.booking?.id === id).map((entry) => entry.kind);
    const creditKinds = isRefunded ? ['booking', 'return'] : ['booking'];
    expect(kinds).toEqual(hasUnlimitedCredits ? [] : creditKinds);

    const isUpcoming = status === 'confirmed' && startsAt > backend.clock.now();
    expect(isUpcoming && isOutsideMembership(membership, startsAt)).toBe(false);
  }
}

async function expectTotalsToEqualPayments(backend) {
  const grossCents = await sumPayments(backend, { status: 'succeeded' });
  const refundCents = await sumPayments(backend, { type: 'refund' });
  for (const unit of TOTAL_UNITS) {
    const totals = await backend.listDocuments(revenueTotalCollection, { unit });
    expect(sumRevenue(totals)).toMatchObject({ grossCents, refundCents });
  }
}

function expectRefundsWithinPayments(payments) {
  for (const { id, amountCents } of payments) {
    const refunds = payments.filter(({ originalPaymentId }) => originalPaymentId === id);
    expect(sumBy(refunds, (refund) => refund.amountCents)).toBeLessThanOrEqual(amountCents);
  }
}

function expectCardRefundsAtGateway(gateway, payments) {
  const refunds = payments.filter(({ type, method }) => type === 'refund' && method === 'card');
  expect(gateway.refunds.size).toBe(refunds.length);
  for (const { id, chargeId, amountCents, settlement } of refunds) {
    expect(gateway.refunds.get(id)).toMatchObject({ chargeId, amountCents });
    expect(settlement).toBe('settled');
  }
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
  const positions = sortBy(entries, ['position']).map((entry) => entry.position);
  expect(positions).toEqual(range(1, session.waitlistCount + 1));

  expectRefundsWithinPayments(await backend.listDocuments(paymentCollection, { businessId }));
}

/** Asserts the invariants of all seats, credits and money. No work may be pending. */
export async function expectConsistentDatabase(backend) {
  for (const session of await backend.listDocuments(sessionCollection)) {
    await expectConsistentSession(backend, session);
  }
  for (const membership of await backend.listDocuments(membershipCollection)) {
    await expectBalanceToEqualLedger(backend, membership);
  }
  const payments = await backend.listDocuments(paymentCollection);
  expectRefundsWithinPayments(payments);
  expectCardRefundsAtGateway(backend.gateway, payments);
  await expectTotalsToEqualPayments(backend);
}
