import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { auditCollection } from '@/domain/audit/schemas';
import { bookingCollection } from '@/domain/bookings/schemas';
import { HOUR_MS } from '@/domain/core/time';
import { staffCollection } from '@/domain/staff/schemas';
import { releaseBooking } from '@/functions/bookings/releaseBooking';
import { runUnitOfWork } from '@/functions/core/transaction';
import { retryCardRefunds } from '@/functions/payments/refundPayment';
import {
  cancelBooking,
  createClubWithSession,
  createCreditHolder,
  getBookedCount,
  getCreditsLeft,
  listRefunds,
  updateSession,
} from '@/test/support/bookings';
import { listNoticeTypes } from '@/test/support/notices';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let session, account;

function setHoursBeforeStart(hours) {
  backend.clock.setTime(session.startsAt - hours * HOUR_MS);
}

beforeEach(async () => {
  ({ session } = await createClubWithSession(backend, { priceCents: 1500 }));
  account = await createCreditHolder(backend, session.businessId);
});

test('cancelling 24 hours ahead refunds the price that was paid', async () => {
  const booking = await createBooking(backend, account, session);
  await updateSession(backend, session, { priceCents: 2000 });

  expect((await cancelBooking(backend, account, booking)).status).toBe('cancelled');
  expect(await listRefunds(backend, session)).toMatchObject([
    { amountCents: 1500, originalPaymentId: booking.paymentId },
  ]);
});

test.each([
  [24, 1],
  [12, 0],
  [2, 0],
])('cancelling %i hours ahead leaves %i credits', async (hours, expectedCredits) => {
  const booking = await createBooking(backend, account, session, 'credit');
  setHoursBeforeStart(hours);

  await cancelBooking(backend, account, booking);

  expect(await getCreditsLeft(backend, account)).toBe(expectedCredits);
});

test('a late cancellation frees the seat and keeps the payment', async () => {
  const booking = await createBooking(backend, account, session);
  setHoursBeforeStart(2);

  await cancelBooking(backend, account, booking);

  expect(await getBookedCount(backend, session)).toBe(0);
  expect(await listRefunds(backend, session)).toEqual([]);
});

test('a member who was promised a refund keeps the booking once the deadline has passed', async () => {
  const booking = await createBooking(backend, account, session);
  setHoursBeforeStart(12);

  await expectRefusal(cancelBooking(backend, account, booking, false), 'refund_deadline_passed');
});

test('a booking cannot be cancelled after the start', async () => {
  const booking = await createBooking(backend, account, session);
  setHoursBeforeStart(0);

  await expectRefusal(cancelBooking(backend, account, booking), 'cancellation_closed');
});

test("another member's booking cannot be cancelled", async () => {
  const booking = await createBooking(backend, account, session);

  await expectRefusal(cancelBooking(backend, await createAccount(backend), booking), 'not_found');
});

test('a refund that the gateway fails is sent by the retry job', async () => {
  const booking = await createBooking(backend, account, session);
  backend.gateway.behavior = 'unreachable';
  await cancelBooking(backend, account, booking);
  backend.gateway.behavior = 'succeeds';

  await retryCardRefunds.run(backend);

  expect([...backend.gateway.refunds.values()]).toMatchObject([{ amountCents: 1500 }]);
});

test('a late refund by staff is audited as a waiver and notified', async () => {
  const booking = await createBooking(backend, account, session);
  const [actor] = await backend.listDocuments(staffCollection);
  setHoursBeforeStart(2);

  await runUnitOfWork(backend, (work) =>
    releaseBooking(work, booking.id, { reason: 'staff', isRefunded: true, actor })
  );

  expect(await backend.listDocuments(auditCollection)).toMatchObject([
    { action: 'late_loss_waived', subjectId: booking.clientId },
  ]);
  expect(backend.mails[0].text).toContain('€15.00 goes back to your card');
});

test('a moved session is notified and can be cancelled free after the deadline', async () => {
  const booking = await createBooking(backend, account, session);
  setHoursBeforeStart(2);
  await updateSession(backend, session, {
    startsAt: session.startsAt + HOUR_MS,
    endsAt: session.endsAt + HOUR_MS,
  });

  await cancelBooking(backend, account, booking, false);

  expect(await listNoticeTypes(backend, account)).toEqual(['session_moved']);
  expect(await listRefunds(backend, session)).toHaveLength(1);
});

test('renaming a session updates its bookings without lifting the deadline', async () => {
  await createBooking(backend, account, session);

  await updateSession(backend, session, { name: 'Sunrise Yoga' });

  expect(await backend.listDocuments(bookingCollection)).toMatchObject([
    { sessionName: 'Sunrise Yoga', wasMoved: false },
  ]);
  expect(await listNoticeTypes(backend, account)).toEqual([]);
});
