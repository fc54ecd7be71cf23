import { assertFails } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { askQuestion } from '@/dev/fixtures/coach';
import { createPost } from '@/dev/fixtures/community';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { userCollection } from '@/domain/auth/schemas';
import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { bookingCollection } from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { needsSubstitute } from '@/domain/catalogue/sessions';
import { answerLinkOfferContract } from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { DAY_MS, HOUR_MS } from '@/domain/core/time';
import { revenueTotalCollection } from '@/domain/finances/schemas';
import { deleteAccountContract, listDeletedAccountsContract } from '@/domain/settings/contracts';
import { resumeAccountDeletions } from '@/functions/settings/deleteAccount';
import { getBookedCount } from '@/test/support/bookings';
import { listNoticeTypes } from '@/test/support/notices';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { expectConsistentSession } from '@/test/support/invariants';
import { expectRefusal, setUpBackend, START_TIME } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
});

function deleteAccount(account = club.account) {
  return backend.call(account, deleteAccountContract, {});
}

test.each([
  [24, [1500]],
  [2, []],
])('a card booking %i hours ahead is released with refunds of %j', async (hours, expectedCents) => {
  const { sessionId } = await club.bookClass(START_TIME + hours * HOUR_MS, 'card');

  await deleteAccount();

  const refunds = [...backend.gateway.refunds.values()];
  expect(refunds.map((refund) => refund.amountCents)).toEqual(expectedCents);
  expect(await getBookedCount(backend, { id: sessionId })).toBe(0);
});

test('a released seat goes to the waitlist', async () => {
  const session = await createSession(backend, club.businessId, { capacity: 1 });
  const nextInLine = await createAccount(backend);
  await createBooking(backend, club.account, session);
  await backend.call(nextInLine, joinWaitlistContract, { sessionId: session.id });

  await deleteAccount();

  expect(await backend.listDocuments(bookingCollection, { status: 'confirmed' })).toMatchObject([
    { userId: nextInLine.userId },
  ]);
  await expectConsistentSession(backend, session);
});

test('a membership is cancelled and never charged again', async () => {
  const membershipId = await club.buyPlan();

  await deleteAccount();
  await club.runRenewalJob('2027-04-01');

  expect(await club.getMembership(membershipId)).toMatchObject({ status: 'cancelled' });
  expect(backend.gateway.renewals.size).toBe(0);
});

test('no card is charged while the deletion is incomplete', async () => {
  await club.buyPlan();
  await interruptAfterCommits(backend, 1, deleteAccount);

  await club.runRenewalJob('2027-04-01');

  expect(backend.gateway.renewals.size).toBe(0);
});

test('the business keeps its payments and totals, without the name', async () => {
  await club.buyPlan();
  await club.bookClass(START_TIME + HOUR_MS, 'card');
  backend.clock.advanceBy(DAY_MS);
  const payments = await club.listPayments();
  const totals = await backend.listDocuments(revenueTotalCollection);

  await deleteAccount();

  expect(payments).toHaveLength(2);
  expect(await club.listPayments()).toEqual(
    payments.map((payment) => ({ ...payment, userId: null, clientName: '' }))
  );
  expect(await backend.listDocuments(revenueTotalCollection)).toEqual(totals);
});

test('a request that is repeated after an interruption keeps the pending work', async () => {
  const membershipId = await club.buyPlan();
  await interruptAfterCommits(backend, 1, deleteAccount);

  await deleteAccount();
  await resumeAccountDeletions.run(backend);

  expect(await club.getMembership(membershipId)).toMatchObject({
    status: 'cancelled',
    userId: null,
  });
});

test('the desk cannot sell a plan to the anonymized client', async () => {
  await deleteAccount();

  await expectRefusal(club.sellPlan(), 'not_found');
});

test("a relative's client loses only the shared email address", async () => {
  const contact = { name: 'Leo Sample', email: club.account.email };
  const { id } = await createClient(backend, club.businessId, contact);

  await deleteAccount();

  expect(await backend.findDocument(clientCollection, id)).toMatchObject({
    name: 'Leo Sample',
    email: null,
    archived: false,
  });
});

test("an instructor's upcoming session is flagged, and the owner is told", async () => {
  const instructor = await createStaffAccount(backend, club.businessId, 'instructor');
  const { id } = await createSession(backend, club.businessId, {
    instructorId: instructor.userId,
    instructorName: instructor.displayName,
  });

  await deleteAccount(instructor);

  expect(needsSubstitute(await backend.findDocument(sessionCollection, id))).toBe(true);
  expect(await listNoticeTypes(backend, club.owner)).toEqual(['staff_left']);
});

test('the owner of an open business is refused', () =>
  expectRefusal(deleteAccount(club.owner), 'owns_open_business'));

test('a signed-out device learns which of its accounts are deleted', async () => {
  const userIds = [club.owner.userId, club.account.userId];

  await deleteAccount();

  expect(await backend.call(null, listDeletedAccountsContract, { userIds })).toEqual({
    userIds: [club.account.userId],
  });
});

describe('from the first commit on, an unexpired token', () => {
  let profile;

  beforeEach(async () => {
    profile = await backend.findDocument(userCollection, club.account.userId);
    await interruptAfterCommits(backend, 1, deleteAccount);
  });

  test('stores nothing through a function', async () => {
    const { account, businessId } = club;
    const session = await createSession(backend, businessId);
    const { id: clientId } = await createClient(backend, businessId, { email: account.email });
    const requests = [
      () => requestSeat(backend, account, session),
      () => backend.call(account, answerLinkOfferContract, { clientId, isAccepted: true }),
      () => askQuestion(backend, account),
      () => createPost(backend, account),
    ];

    for (const sendRequest of requests) await expectRefusal(sendRequest(), 'unauthenticated');
  });

  test('cannot create the profile or preferences again', async () => {
    const deviceDb = connectAs(club.account);

    await assertFails(setDoc(doc(deviceDb, 'users', profile.id), profile));
    await assertFails(setDoc(doc(deviceDb, 'preferences', profile.id), { id: profile.id }));
  });
});
