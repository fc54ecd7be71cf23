import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { auditCollection } from '@/domain/audit/schemas';
import { bookingCollection } from '@/domain/bookings/schemas';
import { clientCollection } from '@/domain/clients/schemas';
import { DAY_MS } from '@/domain/core/time';
import { markRemainingNoShowsContract, setAttendanceContract } from '@/domain/desk/contracts';
import { expectRefusal } from '@/test/support/setUpBackend';
import { setUpDesk } from './setUpDesk';

const { backend, club } = setUpDesk();

function setAttendance(status, booking = club.booking, staff = club.instructor) {
  return club.call(staff, setAttendanceContract, { bookingId: booking.id, status });
}

function getClient() {
  return backend.findDocument(clientCollection, club.booking.clientId);
}

test('a check-in by hand is refused before the window opens', async () => {
  await expectRefusal(setAttendance('checked_in'), 'check_in_not_open');
});

test('a no-show is refused before the session ends', async () => {
  backend.clock.setTime(club.session.endsAt - 1);

  await expectRefusal(setAttendance('no_show'), 'session_not_over');
});

test('an instructor cannot change the attendance of a session that they do not teach', async () => {
  const otherInstructor = await createStaffAccount(backend, club.business.id, 'instructor');
  backend.clock.setTime(club.session.startsAt);

  await expectRefusal(
    setAttendance('checked_in', club.booking, otherInstructor),
    'not_your_session'
  );
});

test('a check-in after the window is recorded as a correction', async () => {
  backend.clock.setTime(club.session.endsAt + DAY_MS);

  await setAttendance('checked_in');

  expect(await backend.listDocuments(auditCollection)).toMatchObject([
    { action: 'attendance_corrected', actorId: club.instructor.userId },
  ]);
});

test("correcting a no-show moves it to the client's visits", async () => {
  backend.clock.setTime(club.session.endsAt);
  await setAttendance('no_show');

  await setAttendance('checked_in');

  expect(await getClient()).toMatchObject({
    visitCount: 1,
    noShowCount: 0,
    lastVisitAt: club.session.startsAt,
  });
});

test('undoing a check-in restores the previous last visit', async () => {
  const laterSession = await createSession(backend, club.business.id, {
    startsAt: club.session.startsAt + DAY_MS,
  });
  const laterBooking = await createBooking(backend, club.member, laterSession);
  backend.clock.setTime(laterSession.startsAt);
  await setAttendance('checked_in');
  await setAttendance('checked_in', laterBooking, club.owner);

  await setAttendance('confirmed', laterBooking, club.owner);

  expect(await getClient()).toMatchObject({ visitCount: 1, lastVisitAt: club.session.startsAt });
});

test('marking the rest as no-shows leaves those who checked in', async () => {
  const absentBooking = await createBooking(backend, await createAccount(backend), club.session);
  backend.clock.setTime(club.session.endsAt);
  await setAttendance('checked_in');

  await club.call(club.instructor, markRemainingNoShowsContract, { sessionId: club.session.id });

  expect(await backend.listDocuments(bookingCollection, { status: 'no_show' })).toMatchObject([
    { id: absentBooking.id },
  ]);
});
