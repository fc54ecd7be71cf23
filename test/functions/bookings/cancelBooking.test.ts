import { createBooking } from '@/dev/fixtures/bookings';
import { bookingCollection } from '@/domain/bookings/schemas';
import { HOUR_MS } from '@/domain/core/time';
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

test('a moved session can be cancelled with a refund after the deadline', async () => {
  const booking = await createBooking(backend, account, session);
  setHoursBeforeStart(2);
  await updateSession(backend, session, {
    startsAt: session.startsAt + HOUR_MS,
    endsAt: session.endsAt + HOUR_MS,
  });

  await cancelBooking(backend, account, booking, false);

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
