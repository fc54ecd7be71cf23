import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { createClient, createMember } from '@/dev/fixtures/clients';
import { bookSessionContract } from '@/domain/bookings/contracts';
import { bookingCollection } from '@/domain/bookings/schemas';
import { clientCollection } from '@/domain/clients/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { paymentCollection } from '@/domain/payments/schemas';
import { staffCollection } from '@/domain/staff/schemas';
import { takeSeat } from '@/functions/bookings/takeSeat';
import { createId } from '@/functions/core/documents';
import { runUnitOfWork } from '@/functions/core/transaction';
import {
  cancelBooking,
  createClubWithSession,
  createCreditHolder,
  getBookedCount,
  getCreditsLeft,
} from '@/test/support/bookings';
import { expectRefusal, setUpBackend, START_TIME } from '@/test/support/setUpBackend';

const backend = setUpBackend();

function bookWithToken(account, { id, businessId }, qrToken) {
  const input = { businessId, target: { sessionId: id }, payWith: 'free', qrToken };
  return backend.call(account, bookSessionContract, input);
}

describe('a member', () => {
  test("books a free class with the device's QR token, and becomes a client", async () => {
    const { session } = await createClubWithSession(backend);
    const account = await createAccount(backend);
    const qrToken = createId();

    const booking = await bookWithToken(account, session, qrToken);

    expect(booking).toMatchObject({ status: 'confirmed', paidWith: 'free', qrToken });
    expect(await backend.listDocuments(clientCollection)).toMatchObject([
      { id: booking.clientId, userId: account.userId },
    ]);
  });

  test('who repeats a credit booking gets the same booking for one credit', async () => {
    const { business, session } = await createClubWithSession(backend, { priceCents: 1500 });
    const account = await createCreditHolder(backend, business.id, 2);
    const booking = await requestSeat(backend, account, session, 'credit');

    expect(await requestSeat(backend, account, session, 'credit')).toEqual(booking);
    expect(await getCreditsLeft(backend, account)).toBe(1);
  });

  test('spends no credit on a free class', async () => {
    const { business, session } = await createClubWithSession(backend);
    const account = await createCreditHolder(backend, business.id);

    await requestSeat(backend, account, session, 'credit');

    expect(await getCreditsLeft(backend, account)).toBe(1);
  });

  test.each([
    ['session_not_scheduled', 'free', { status: 'cancelled' }, {}],
    ['booking_closed', 'free', { startsAt: START_TIME }, {}],
    ['business_closed', 'free', {}, { status: 'closed' }],
    ['payment_required', 'free', { priceCents: 1500 }, {}],
    ['no_membership', 'credit', { priceCents: 1500 }, {}],
    ['payments_unavailable', 'card', { priceCents: 1500 }, { payoutsEnabled: false }],
  ])('is refused with %s', async (code, payWith, sessionOverrides, clubOverrides) => {
    const { session } = await createClubWithSession(backend, sessionOverrides, clubOverrides);

    await expectRefusal(requestSeat(backend, await createAccount(backend), session, payWith), code);
    expect(await getBookedCount(backend, session)).toBe(0);
  });

  test('gets no hold when the server has no gateway', async () => {
    const { session } = await createClubWithSession(backend, { priceCents: 1500 });
    const account = await createAccount(backend);
    backend.gateway = null;

    await expectRefusal(requestSeat(backend, account, session, 'card'), 'payments_unavailable');
  });

  test('is not booked again by a request that is replayed after cancelling', async () => {
    const { session } = await createClubWithSession(backend);
    const account = await createAccount(backend);
    const booking = await createBooking(backend, account, session);
    await cancelBooking(backend, account, booking);

    await expectRefusal(bookWithToken(account, session, booking.qrToken), 'qr_token_used');
  });
});

describe('requests that commit together', () => {
  test('a refused request leaves no writes, and its seat goes to the next', async () => {
    const { session } = await createClubWithSession(backend, { capacity: 1, priceCents: 1500 });
    const [refusedAccount, nextAccount] = await createAccounts(backend, 2);

    const outcomes = await Promise.allSettled([
      requestSeat(backend, refusedAccount, session, 'credit'),
      requestSeat(backend, nextAccount, session, 'card'),
    ]);

    const expectedRecords = [{ userId: nextAccount.userId }];
    expect(outcomes).toMatchObject([
      { reason: { code: 'no_membership' } },
      { status: 'fulfilled' },
    ]);
    expect(await backend.listDocuments(clientCollection)).toMatchObject(expectedRecords);
    expect(await backend.listDocuments(bookingCollection)).toMatchObject(expectedRecords);
  });

  test('a double tap creates one booking', async () => {
    const { session } = await createClubWithSession(backend);
    const account = await createAccount(backend);

    await Promise.all([1, 2].map(() => requestSeat(backend, account, session)));

    expect(await backend.listDocuments(bookingCollection)).toHaveLength(1);
  });
});

describe('the desk', () => {
  async function bookAtDesk(session, client, payWith) {
    const { id: sessionId, businessId } = session;
    const [staff] = await backend.listDocuments(staffCollection, { businessId });
    const request = { businessId, target: { sessionId }, qrToken: createId() };
    return runUnitOfWork(backend, (work) => takeSeat(work, { ...request, staff, client, payWith }));
  }

  test('books a client without an account into a class that has just started', async () => {
    const { business, session } = await createClubWithSession(backend, {
      priceCents: 1500,
      startsAt: START_TIME - 5 * MINUTE_MS,
    });

    const booking = await bookAtDesk(session, await createClient(backend, business.id), 'cash');

    expect(booking).toMatchObject({ status: 'confirmed', paidWith: 'desk', userId: null });
    expect(await backend.listDocuments(paymentCollection)).toMatchObject([
      { id: booking.paymentId, method: 'cash', amountCents: 1500 },
    ]);
  });

  test("pays a member's hold instead of taking a second seat", async () => {
    const { business, session } = await createClubWithSession(backend, { priceCents: 1500 });
    const { account, client } = await createMember(backend, business.id);
    const hold = await requestSeat(backend, account, session, 'card');

    const booking = await bookAtDesk(session, client, 'terminal');

    expect(booking).toMatchObject({ id: hold.id, status: 'confirmed' });
  });
});
