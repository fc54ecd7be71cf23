import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { joinWaitlistContract, leaveWaitlistContract } from '@/domain/bookings/contracts';
import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { expireWaitlistEntries } from '@/functions/bookings/expiry';
import {
  cancelBooking,
  createClubWithSession,
  createCreditHolder,
  getCreditsLeft,
  updateSession,
} from '@/test/support/bookings';
import { listNoticeTypes } from '@/test/support/notices';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let session, bookedAccount, booking, firstAccount, secondAccount;

async function createFullClass(priceCents) {
  ({ session } = await createClubWithSession(backend, { capacity: 1, priceCents }));
  [bookedAccount, firstAccount, secondAccount] = await createAccounts(backend, 3);
  booking = await createBooking(backend, bookedAccount, session);
}

function joinWaitlist(account) {
  return backend.call(account, joinWaitlistContract, { sessionId: session.id });
}

function leaveWaitlist(account) {
  return backend.call(account, leaveWaitlistContract, { sessionId: session.id });
}

function freeSeat() {
  return cancelBooking(backend, bookedAccount, booking);
}

async function findEntry({ userId }) {
  return (await backend.listDocuments(waitlistCollection, { userId }))[0];
}

async function findBooking({ userId }) {
  return (await backend.listDocuments(bookingCollection, { userId }))[0];
}

describe('a free class', () => {
  beforeEach(async () => {
    await createFullClass(0);
    await joinWaitlist(firstAccount);
    await joinWaitlist(secondAccount);
  });

  test('joining again keeps the position', async () => {
    expect(await joinWaitlist(firstAccount)).toEqual({ position: 1 });
  });

  test('a booked member cannot join', async () => {
    await expectRefusal(joinWaitlist(bookedAccount), 'already_booked');
  });

  test('leaving moves the next member up', async () => {
    await leaveWaitlist(firstAccount);

    expect(await findEntry(secondAccount)).toMatchObject({ position: 1 });
  });

  test('a freed seat is booked for the first in line', async () => {
    await freeSeat();

    expect(await findBooking(firstAccount)).toMatchObject({ status: 'confirmed' });
    expect(backend.mails).toMatchObject([{ to: firstAccount.email }]);
  });

  test('when a promoted member cancels, the seat goes to the next at once', async () => {
    await freeSeat();

    await cancelBooking(backend, firstAccount, await findBooking(firstAccount));

    expect(await findBooking(secondAccount)).toMatchObject({ status: 'confirmed' });
  });

  test('added seats are booked for the waitlist', async () => {
    await updateSession(backend, session, { capacity: 4 });

    expect(await backend.listDocuments(bookingCollection)).toHaveLength(3);
    await expectRefusal(joinWaitlist(await createAccount(backend)), 'seats_available');
  });

  test('the waitlist is deleted when the class starts', async () => {
    backend.clock.setTime(session.startsAt);

    await expireWaitlistEntries.run(backend);

    expect(await backend.listDocuments(waitlistCollection)).toEqual([]);
  });
});

describe('a member with a credit', () => {
  beforeEach(async () => {
    await createFullClass(1500);
    firstAccount = await createCreditHolder(backend, session.businessId);
    await joinWaitlist(firstAccount);
  });

  test('is booked with it before the refund deadline', async () => {
    await freeSeat();

    expect(await findBooking(firstAccount)).toMatchObject({
      status: 'confirmed',
      paidWith: 'credit',
    });
    expect(await getCreditsLeft(backend, firstAccount)).toBe(0);
  });

  test('gets a 30-minute offer after the refund deadline', async () => {
    backend.clock.setTime(session.startsAt - 2 * HOUR_MS);

    await freeSeat();

    const expiresAt = backend.clock.now() + 30 * MINUTE_MS;
    expect(await findEntry(firstAccount)).toMatchObject({ status: 'offered', expiresAt });
    expect(await getCreditsLeft(backend, firstAccount)).toBe(1);
  });
});

describe('an offered seat', () => {
  beforeEach(async () => {
    await createFullClass(1500);
    await joinWaitlist(firstAccount);
    await joinWaitlist(secondAccount);
    await freeSeat();
  });

  test('is full for everyone else', async () => {
    await expectRefusal(requestSeat(backend, secondAccount, session, 'card'), 'session_full');
  });

  test('is accepted by booking it', async () => {
    expect(await createBooking(backend, firstAccount, session)).toMatchObject({
      status: 'confirmed',
    });
    expect(await backend.listDocuments(waitlistCollection)).toMatchObject([
      { userId: secondAccount.userId, position: 1, status: 'waiting' },
    ]);
  });

  test('goes to the next member when it is declined', async () => {
    await leaveWaitlist(firstAccount);

    expect(await findEntry(secondAccount)).toMatchObject({ status: 'offered' });
  });

  test('goes to the next member when the offer expires', async () => {
    backend.clock.advanceBy(2 * HOUR_MS);

    await expireWaitlistEntries.run(backend);

    expect(await findEntry(secondAccount)).toMatchObject({ status: 'offered' });
    expect(await listNoticeTypes(backend, firstAccount)).toContain('waitlist_offer_expired');
  });

  test('cannot be accepted after expiry, even before the job has run', async () => {
    backend.clock.advanceBy(2 * HOUR_MS);

    await expectRefusal(requestSeat(backend, firstAccount, session, 'card'), 'session_full');
  });

  test('is withdrawn when the capacity drops', async () => {
    await updateSession(backend, session, { capacity: 2 });

    await updateSession(backend, session, { capacity: 1 });

    expect(await findEntry(secondAccount)).toMatchObject({ status: 'waiting', position: 2 });
  });
});
