import { countBy } from 'es-toolkit/array';
import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createBooking, createBookingReceipt, requestSeat } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createFacility, createSession } from '@/dev/fixtures/catalogue';
import { freezeClock } from '@/dev/invokeCallable';
import { confirmBookingPaymentContract, joinWaitlistContract } from '@/domain/bookings/contracts';
import { bookingCollection } from '@/domain/bookings/schemas';
import { DAY_MS } from '@/domain/core/time';
import { membershipCollection } from '@/domain/memberships/schemas';
import { releaseExpiredHolds } from '@/functions/bookings/expiry';
import { takeSeat } from '@/functions/bookings/takeSeat';
import { createId } from '@/functions/core/documents';
import { runUnitOfWork } from '@/functions/core/transaction';
import { UnitOfWork } from '@/functions/core/unitOfWork';
import {
  cancelBooking,
  cancelSession,
  createClubWithSession,
  createCreditHolder,
  getBookedCount,
  getCreditsLeft,
  listRefunds,
} from '@/test/support/bookings';
import { expectConsistentSession } from '@/test/support/invariants';
import { setUpBackend, START_TIME } from '@/test/support/setUpBackend';

const backend = setUpBackend();

async function countOutcomes(requests) {
  const outcomes = await Promise.allSettled(requests);
  return countBy(outcomes, ({ value, reason }) => value?.status ?? reason.code);
}

/** Runs `operation` with reads that take no locks, and returns its uncommitted write batch. */
async function runWithoutTransaction(ports, operation) {
  const batch = Object.assign(ports.db.batch(), {
    get: (query) => query.get(),
    getAll: (...references) => ports.db.getAll(...references),
  });
  const work = new UnitOfWork(ports, batch);
  await operation(work);
  work.flushWrites();
  return batch;
}

/** Bypasses the in-process batcher, as requests on different server instances do. */
async function raceTwoInstances(runOperation, businessId, target) {
  const callers = await createAccounts(backend, 2);
  return callers.map((caller) =>
    runOperation(backend, (work) =>
      takeSeat(work, { businessId, target, caller, payWith: 'free', qrToken: createId() })
    )
  );
}

test('of 10 members on the last seat, one is confirmed and one credit is spent', async () => {
  const { session } = await createClubWithSession(backend, { capacity: 1, priceCents: 1500 });
  const accounts = [];
  while (accounts.length < 10) accounts.push(await createCreditHolder(backend, session.businessId));

  const requests = accounts.map((account) => requestSeat(backend, account, session, 'credit'));

  expect(await countOutcomes(requests)).toEqual({ confirmed: 1, session_full: 9 });
  expect(await backend.listDocuments(membershipCollection, { creditsLeft: 0 })).toHaveLength(1);
  await expectConsistentSession(backend, session);
});

test('two server instances sell the last seat once', async () => {
  const { business, session } = await createClubWithSession(backend, { capacity: 1 });

  const requests = await raceTwoInstances(runUnitOfWork, business.id, { sessionId: session.id });

  expect(await countOutcomes(requests)).toEqual({ confirmed: 1, session_full: 1 });
  await expectConsistentSession(backend, session);
});

test('control: without a transaction the same race oversells, and the check detects it', async () => {
  const { business, session } = await createClubWithSession(backend, { capacity: 1 });
  const target = { sessionId: session.id };

  const batches = await Promise.all(
    await raceTwoInstances(runWithoutTransaction, business.id, target)
  );
  await Promise.all(batches.map((batch) => batch.commit()));

  expect(await backend.listDocuments(bookingCollection, { status: 'confirmed' })).toHaveLength(2);
  await expect(expectConsistentSession(backend, session)).rejects.toThrow();
});

test('of two members on an untouched court slot, one wins', async () => {
  const { business } = await createClub(backend);
  const court = await createFacility(backend, business.id);
  const target = { facilityId: court.id, startsAt: START_TIME + DAY_MS };

  const requests = await raceTwoInstances(runUnitOfWork, business.id, target);

  expect(await countOutcomes(requests)).toEqual({ confirmed: 1, slot_taken: 1 });
});

test('members who join a waitlist at once get consecutive positions', async () => {
  const { owner, session } = await createClubWithSession(backend, { capacity: 1 });
  await createBooking(backend, owner, session);
  const accounts = await createAccounts(backend, 5);

  const entries = await Promise.all(
    accounts.map((account) =>
      backend.call(account, joinWaitlistContract, { sessionId: session.id })
    )
  );

  expect(entries.map((entry) => entry.position)).toEqual([1, 2, 3, 4, 5]);
  await expectConsistentSession(backend, session);
});

test('one credit pays for only one of two classes booked at once', async () => {
  const { business, session } = await createClubWithSession(backend, { priceCents: 1500 });
  const otherSession = await createSession(backend, business.id, { priceCents: 1500 });
  const account = await createCreditHolder(backend, business.id);

  const requests = [session, otherSession].map((target) =>
    requestSeat(backend, account, target, 'credit')
  );

  expect(await countOutcomes(requests)).toEqual({ confirmed: 1, no_credits_left: 1 });
  expect(await getCreditsLeft(backend, account)).toBe(0);
});

test('a payment that races the expiry of its hold is either confirmed or refunded', async () => {
  const { session } = await createClubWithSession(backend, { priceCents: 1500 });
  const account = await createAccount(backend);
  const hold = await requestSeat(backend, account, session, 'card');
  const receipt = createBookingReceipt(account, hold);
  backend.clock.setTime(hold.holdExpiresAt - 1);

  const [{ result }] = await Promise.all([
    backend.call(account, confirmBookingPaymentContract, { receipt }),
    releaseExpiredHolds.run(freezeClock(backend, hold.holdExpiresAt)),
  ]);

  const bookedCount = await getBookedCount(backend, session);
  const refundCount = (await listRefunds(backend, session)).length;
  expect([
    { result: 'confirmed', bookedCount: 1, refundCount: 0 },
    { result: 'refunded', bookedCount: 0, refundCount: 1 },
  ]).toContainEqual({ result, bookedCount, refundCount });
  await expectConsistentSession(backend, session);
});

test('a booking that races the cancellation of its session keeps no seat or credit', async () => {
  const { business, owner, session } = await createClubWithSession(backend, { priceCents: 1500 });
  const account = await createCreditHolder(backend, business.id);

  await Promise.all([
    cancelSession(backend, owner, session),
    Promise.allSettled([requestSeat(backend, account, session, 'credit')]),
  ]);

  expect(await getBookedCount(backend, session)).toBe(0);
  expect(await getCreditsLeft(backend, account)).toBe(1);
  await expectConsistentSession(backend, session);
});

test('two simultaneous cancellations refund once', async () => {
  const { session } = await createClubWithSession(backend, { priceCents: 1500 });
  const account = await createAccount(backend);
  const booking = await createBooking(backend, account, session);

  const requests = [1, 2].map(() => cancelBooking(backend, account, booking));

  expect(await countOutcomes(requests)).toEqual({ cancelled: 2 });
  expect(await listRefunds(backend, session)).toHaveLength(1);
  await expectConsistentSession(backend, session);
});
