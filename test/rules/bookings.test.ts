import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createAccounts } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();
let business, instructor, session, member, booking;

function queryBusiness(account, collectionName) {
  return connectAs(account).collection(collectionName).where('businessId', '==', business.id);
}

function fetchRoster(account, collectionName) {
  return queryBusiness(account, collectionName).where('sessionId', '==', session.id).get();
}

beforeEach(async () => {
  ({ business } = await createClub(backend));
  instructor = await createStaffAccount(backend, business.id, 'instructor');
  session = await createSession(backend, business.id, {
    capacity: 1,
    instructorId: instructor.userId,
  });
  const accounts = await createAccounts(backend, 2);
  member = accounts[0];
  booking = await createBooking(backend, member, session);
  await backend.call(accounts[1], joinWaitlistContract, { sessionId: session.id });
});

describe.each(['bookings', 'waitlistEntries'])('%s', (collectionName) => {
  test("the session's instructor and a manager read the roster", async () => {
    const manager = await createStaffAccount(backend, business.id, 'manager');

    expect((await fetchRoster(instructor, collectionName)).size).toBe(1);
    expect((await fetchRoster(manager, collectionName)).size).toBe(1);
  });

  test('another instructor and a booked member cannot read the roster', async () => {
    const otherInstructor = await createStaffAccount(backend, business.id, 'instructor');

    await assertFails(fetchRoster(otherInstructor, collectionName));
    await assertFails(fetchRoster(member, collectionName));
  });
});

test("an instructor cannot list the club's bookings", async () => {
  await assertFails(queryBusiness(instructor, 'bookings').get());
});

test('a member reads their booking but cannot change it', async () => {
  const reference = connectAs(member).doc(`bookings/${booking.id}`);

  await assertSucceeds(reference.get());
  await assertFails(reference.update({ status: 'checked_in' }));
});
