import { createAccount } from '@/dev/fixtures/auth';
import { createBookingReceipt, requestSeat } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { confirmBookingPaymentContract, joinWaitlistContract } from '@/domain/bookings/contracts';
import { waitlistCollection } from '@/domain/bookings/schemas';
import { updateBusinessContract } from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import {
  answerLinkOfferContract,
  mergeClientsContract,
  setClientArchivedContract,
} from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/domain/core/time';
import { bookWalkInContract, checkInContract } from '@/domain/desk/contracts';
import { importClientsContract } from '@/domain/imports/contracts';
import {
  answerOwnershipOfferContract,
  closeBusinessContract,
  offerOwnershipContract,
} from '@/domain/staff/contracts';
import { resumeBusinessSyncs } from '@/functions/business/syncBusinessRecords';
import { createId } from '@/functions/core/documents';
import { getCreditsLeft, updateSession } from '@/test/support/bookings';
import { toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { expectRefusal, setUpBackend, START_TIME } from '@/test/support/setUpBackend';

// Cases in which a change in one subject affects the bookings or memberships of another.

const IMMINENT_START = START_TIME + 20 * MINUTE_MS;

const backend = setUpBackend();
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

function callAsOwner(contract, input) {
  return backend.call(club.owner, contract, { businessId: club.businessId, ...input });
}

function moveSession({ sessionId }, startsAt) {
  return updateSession(backend, { id: sessionId }, { startsAt, endsAt: startsAt + HOUR_MS });
}

function bookWalkIn(client, session) {
  const seat = { target: { sessionId: session.id }, payWith: 'free', qrToken: createId() };
  return callAsOwner(bookWalkInContract, { ...seat, clientId: client.id });
}

describe('moving a session', () => {
  test.each([
    ['into a pause', { kind: 'pause', from: '2027-04-01', to: '2027-04-07' }],
    ["past a membership's end", { kind: 'cancel' }],
  ])('%s releases the booking and returns its credit', async (_, change) => {
    await club.changeAtDesk(await club.buyPlan(), change);
    const booking = await club.bookClass(START_TIME + DAY_MS);

    await moveSession(booking, toClubTimestamp('2027-04-02'));

    expect(await club.getBookingStatus(booking)).toBe('cancelled');
    expect(await getCreditsLeft(backend, club.account)).toBe(8);
  });

  test.each([
    [5, 'checked_in', 1],
    [24 * 60, 'confirmed', 0],
  ])(
    'by %i minutes after a check-in leaves the booking %s',
    async (minutes, status, visitCount) => {
      const booking = await club.bookClass(IMMINENT_START, 'card');
      await callAsOwner(checkInContract, { qrToken: booking.qrToken });

      await moveSession(booking, IMMINENT_START + minutes * MINUTE_MS);

      expect(await club.getBookingStatus(booking)).toBe(status);
      expect(await backend.findDocument(clientCollection, club.client.id)).toMatchObject({
        visitCount,
      });
    }
  );
});

test('a payment that arrives after a transfer has disconnected payouts is refunded', async () => {
  const { account, businessId } = club;
  const session = await createSession(backend, businessId, { priceCents: 1500 });
  const receipt = createBookingReceipt(
    account,
    await requestSeat(backend, account, session, 'card')
  );
  const newOwner = await createStaffAccount(backend, businessId, 'manager');
  await callAsOwner(offerOwnershipContract, { userId: newOwner.userId });
  await backend.call(newOwner, answerOwnershipOfferContract, { businessId, isAccepted: true });

  const { result } = await backend.call(account, confirmBookingPaymentContract, { receipt });

  expect(result).toBe('refunded');
});

test.each([
  ['seat', 2, (account, session) => requestSeat(backend, account, session)],
  [
    'waitlist entry',
    1,
    (account, { id }) => backend.call(account, joinWaitlistContract, { sessionId: id }),
  ],
])(
  'a booked member gets no further %s before a link has reached their booking',
  async (_, capacity, sendRequest) => {
    const account = await createAccount(backend);
    const client = await createClient(backend, club.businessId, { email: account.email });
    const session = await createSession(backend, club.businessId, { capacity });
    await bookWalkIn(client, session);
    await interruptAfterCommits(backend, 1, () =>
      backend.call(account, answerLinkOfferContract, { clientId: client.id, isAccepted: true })
    );

    await expectRefusal(sendRequest(account, session), 'already_booked');
  }
);

test('clients who share a session cannot be merged when one is checked in', async () => {
  const duplicate = await createClient(backend, club.businessId);
  const session = await createSession(backend, club.businessId, { startsAt: IMMINENT_START });
  await requestSeat(backend, club.account, session);
  await bookWalkIn(duplicate, session);

  await expectRefusal(
    callAsOwner(mergeClientsContract, { clientId: club.client.id, duplicateId: duplicate.id }),
    'merge_booking_conflict'
  );
});

test('an archived client is restored when their plan renews again', async () => {
  const membershipId = await club.buyPlan();
  await club.changeAsMember(membershipId, { kind: 'cancel' });
  await callAsOwner(setClientArchivedContract, { clientId: club.client.id, archived: true });

  await club.changeAsMember(membershipId, { kind: 'undoCancel' });

  expect(await backend.findDocument(clientCollection, club.client.id)).toMatchObject({
    archived: false,
  });
});

describe('updating a business', () => {
  const timeZone = 'America/Mexico_City';
  const expectedSchedule = { timeZone, dueAt: toTimestamp('2027-04-01', '00:00', timeZone) };

  async function updateBusiness(changes) {
    const business = await backend.findDocument(businessCollection, club.businessId);
    await callAsOwner(updateBusinessContract, { ...business, pin: business, ...changes });
  }

  test("keeps a membership's renewal date in a new time zone", async () => {
    const membershipId = await club.buyPlan();

    await updateBusiness({ timeZone });

    expect(await club.getMembership(membershipId)).toMatchObject(expectedSchedule);
  });

  test.each([
    [{ timeZone }, expectedSchedule],
    [{ name: 'Betis Padel' }, { businessName: 'Betis Padel' }],
  ])('with %j is completed by the job after an interruption', async (changes, expectedFields) => {
    const membershipId = await club.buyPlan();
    await interruptAfterCommits(backend, 1, () => updateBusiness(changes));

    await resumeBusinessSyncs.run(backend);

    expect(await club.getMembership(membershipId)).toMatchObject(expectedFields);
  });

  test('copies a new name to waitlist entries', async () => {
    const session = await createSession(backend, club.businessId, { capacity: 1 });
    await requestSeat(backend, club.owner, session);
    await backend.call(club.account, joinWaitlistContract, { sessionId: session.id });

    await updateBusiness({ name: 'Betis Padel' });

    expect(await backend.listDocuments(waitlistCollection)).toMatchObject([
      { businessName: 'Betis Padel' },
    ]);
  });
});

describe('importing a membership', () => {
  function importMembership() {
    const plan = {
      planId: club.plan.id,
      planName: club.plan.name,
      creditsLeft: 3,
      expiryDate: null,
    };
    return callAsOwner(importClientsContract, { rows: [{ ...club.client, ...plan, note: null }] });
  }

  test('restores its archived client', async () => {
    await callAsOwner(setClientArchivedContract, { clientId: club.client.id, archived: true });

    await importMembership();

    expect(await backend.listDocuments(clientCollection)).toMatchObject([{ archived: false }]);
  });

  test('is refused once the business is closed', async () => {
    await callAsOwner(closeBusinessContract, { confirmedName: 'Sample Club' });

    await expectRefusal(importMembership(), 'business_closed');
  });
});
