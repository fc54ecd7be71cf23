import { createAccount } from '@/dev/fixtures/auth';
import { createBooking, createBookingReceipt, requestSeat } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { confirmBookingPaymentContract } from '@/domain/bookings/contracts';
import { bookingCollection } from '@/domain/bookings/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { paymentCollection } from '@/domain/payments/schemas';
import { releaseExpiredHolds } from '@/functions/bookings/expiry';
import {
  createClubWithSession,
  createCreditHolder,
  getBookedCount,
  listRefunds,
} from '@/test/support/bookings';
import { listNoticeTypes } from '@/test/support/notices';
import { expectConsistentSession } from '@/test/support/invariants';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let session, account, hold;

function submitReceipt(receipt) {
  return backend.call(account, confirmBookingPaymentContract, { receipt });
}

beforeEach(async () => {
  ({ session } = await createClubWithSession(backend, { capacity: 1, priceCents: 1500 }));
  account = await createCreditHolder(backend, session.businessId);
  hold = await requestSeat(backend, account, session, 'card');
});

test('a receipt that is sent twice confirms the hold with one payment', async () => {
  const receipt = createBookingReceipt(account, hold);
  await submitReceipt(receipt);

  expect(await submitReceipt(receipt)).toEqual({ result: 'confirmed' });
  expect(await backend.listDocuments(paymentCollection)).toMatchObject([{ amountCents: 1500 }]);
});

test('booking again 2 minutes after abandoning payment returns the same unpaid hold', async () => {
  backend.clock.advanceBy(2 * MINUTE_MS);

  const repeatedHold = await requestSeat(backend, account, session, 'card');

  expect(repeatedHold).toEqual({ ...hold, status: 'pending_payment' });
  expect(await getBookedCount(backend, session)).toBe(1);
});

test('a hold can be paid with a credit instead', async () => {
  const booking = await requestSeat(backend, account, session, 'credit');

  expect(booking).toMatchObject({ id: hold.id, status: 'confirmed', paidWith: 'credit' });
});

test.each([
  [10 * MINUTE_MS - 1, 1],
  [10 * MINUTE_MS, 0],
])('after %i ms the job leaves %i seats held', async (elapsedMs, expectedCount) => {
  backend.clock.advanceBy(elapsedMs);

  await releaseExpiredHolds.run(backend);

  expect(await getBookedCount(backend, session)).toBe(expectedCount);
});

test('a payment that arrives after the seat was resold is refunded and notified once', async () => {
  backend.clock.advanceBy(11 * MINUTE_MS);
  const otherBooking = await createBooking(backend, await createAccount(backend), session);
  backend.clock.advanceBy(MINUTE_MS);
  const receipt = createBookingReceipt(account, hold);

  await submitReceipt(receipt);

  expect(await submitReceipt(receipt)).toEqual({ result: 'refunded' });
  expect(await backend.findDocument(bookingCollection, otherBooking.id)).toEqual(otherBooking);
  expect([...backend.gateway.refunds.values()]).toMatchObject([{ amountCents: 1500 }]);
  expect(await listNoticeTypes(backend, account)).toEqual(['late_payment_refunded']);
  await expectConsistentSession(backend, session);
});

test('a second charge for a paid booking is refunded', async () => {
  await submitReceipt(createBookingReceipt(account, hold));

  expect(await submitReceipt(createBookingReceipt(account, hold))).toEqual({ result: 'refunded' });
  expect(await backend.listDocuments(bookingCollection)).toMatchObject([{ status: 'confirmed' }]);
});

test('a charge of the wrong amount is refunded and confirms nothing', async () => {
  await submitReceipt(createBookingReceipt(account, { ...hold, priceCents: 100 }));

  expect(await listRefunds(backend, session)).toMatchObject([{ amountCents: 100 }]);
  expect(await backend.findDocument(bookingCollection, hold.id)).toEqual(hold);
});

test('a third open hold is refused', async () => {
  const createPaidSession = () => createSession(backend, session.businessId, { priceCents: 1500 });
  await requestSeat(backend, account, await createPaidSession(), 'card');

  const request = requestSeat(backend, account, await createPaidSession(), 'card');

  await expectRefusal(request, 'too_many_holds');
});

test('five expired holds block the next for the time that the refusal states', async () => {
  for (let holdCount = 1; holdCount < 5; holdCount++) {
    backend.clock.advanceBy(10 * MINUTE_MS);
    await requestSeat(backend, account, session, 'card');
  }
  backend.clock.advanceBy(10 * MINUTE_MS);

  await expect(requestSeat(backend, account, session, 'card')).rejects.toMatchObject({
    code: 'rate_limited',
    params: { minutes: 80 },
  });
  backend.clock.advanceBy(80 * MINUTE_MS);
  expect((await requestSeat(backend, account, session, 'card')).status).toBe('pending_payment');
});
