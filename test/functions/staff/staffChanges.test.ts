import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { auditCollection } from '@/domain/audit/schemas';
import { bookingCollection } from '@/domain/bookings/schemas';
import { seriesCollection, sessionCollection } from '@/domain/catalogue/schemas';
import { needsSubstitute } from '@/domain/catalogue/sessions';
import { HOUR_MS } from '@/domain/core/time';
import { noticeCollection } from '@/domain/notices/schemas';
import {
  changeStaffRoleContract,
  getStaffMonthContract,
  leaveBusinessContract,
  removeStaffContract,
} from '@/domain/staff/contracts';
import { expectRefusal, setUpBackend, START_TIME } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
let instructor;

beforeEach(async () => {
  instructor = await createStaffAccount(backend, club.id, 'instructor');
});

function buildAssignment(account) {
  return { instructorId: account.userId, instructorName: account.displayName };
}

function createClass(account, overrides) {
  return createSession(backend, club.id, { ...buildAssignment(account), ...overrides });
}

function removeInstructor(substituteId) {
  return club.call(removeStaffContract, { userId: instructor.userId, substituteId });
}

function reloadSession({ id }) {
  return backend.findDocument(sessionCollection, id);
}

test('removal gives upcoming sessions and series to the substitute', async () => {
  const session = await createClass(instructor);
  const schedule = {
    startTime: '09:00',
    durationMin: 60,
    nextDate: '2027-06-01',
    nextIndex: 13,
    lastIndex: null,
  };
  await insertDocument(backend, seriesCollection, { ...session, ...schedule });

  await removeInstructor(club.owner.userId);

  expect(await reloadSession(session)).toMatchObject(buildAssignment(club.owner));
  expect(await backend.listDocuments(seriesCollection)).toMatchObject([
    buildAssignment(club.owner),
  ]);
});

test('removal without a substitute flags upcoming sessions', async () => {
  const session = await createClass(instructor);

  await removeInstructor(null);

  expect(needsSubstitute(await reloadSession(session))).toBe(true);
});

test("a session that overlaps one of the substitute's is flagged instead", async () => {
  const session = await createClass(instructor);
  await createClass(club.owner, { startsAt: session.startsAt + HOUR_MS / 2 });

  expect(await removeInstructor(club.owner.userId)).toEqual({ unassignedCount: 1 });
  expect(needsSubstitute(await reloadSession(session))).toBe(true);
});

test('past sessions keep the removed instructor', async () => {
  const session = await createClass(instructor, { startsAt: START_TIME - 2 * HOUR_MS });

  await removeInstructor(club.owner.userId);

  expect(await reloadSession(session)).toEqual(session);
});

test('the owner is told how many sessions a leaving instructor had', async () => {
  await createClass(instructor);

  await backend.call(instructor, leaveBusinessContract, { businessId: club.id });

  expect(await backend.listDocuments(noticeCollection)).toMatchObject([
    { userId: club.owner.userId, type: 'staff_left', params: { unassignedCount: 1 } },
  ]);
});

test.each([
  ['leave', leaveBusinessContract],
  ['be removed', removeStaffContract],
  ['be demoted', changeStaffRoleContract],
])('the owner cannot %s', async (_, contract) => {
  const input = { userId: club.owner.userId, substituteId: null, role: 'manager' };

  await expectRefusal(club.call(contract, input), 'owner_required');
});

test('a repeated role change is logged once', async () => {
  const input = { userId: instructor.userId, role: 'manager' };

  await club.call(changeStaffRoleContract, input);
  await club.call(changeStaffRoleContract, input);

  expect(await backend.listDocuments(auditCollection)).toMatchObject([
    { actorId: club.owner.userId, subjectId: instructor.userId, params: { role: 'manager' } },
  ]);
});

test("a month's figures count the instructor's started sessions, in club time", async () => {
  const startsAt = Date.parse('2027-04-01T00:30:00+02:00');
  const session = await createClass(instructor, { startsAt, endsAt: startsAt + 1.5 * HOUR_MS });
  const booking = await createBooking(backend, await createAccount(backend), session);
  await insertDocument(backend, bookingCollection, { ...booking, status: 'checked_in' });
  await createBooking(backend, await createAccount(backend), session);
  await createClass(instructor, { startsAt: startsAt - 2 * HOUR_MS });
  await createClass(instructor, { startsAt, status: 'cancelled' });
  await createClass(instructor, { startsAt: Date.parse('2027-04-20T10:00:00Z') });
  await createClass(club.owner, { startsAt });
  backend.clock.setTime('2027-04-10T10:00:00Z');

  const month = await club.call(getStaffMonthContract, {
    userId: instructor.userId,
    date: '2027-04-10',
  });

  expect(month).toEqual({
    sessionCount: 1,
    hours: 1.5,
    capacity: 10,
    bookedCount: 2,
    attendedCount: 1,
  });
});
