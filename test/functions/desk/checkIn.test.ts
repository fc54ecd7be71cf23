import { createAccount } from '@/dev/fixtures/auth';
import { requestSeat } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { clientCollection } from '@/domain/clients/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { cancelClientBookingContract, checkInContract } from '@/domain/desk/contracts';
import { setUpDesk } from './setUpDesk';

const { backend, club } = setUpDesk();

function scanCode(qrToken = club.booking.qrToken, staff = club.instructor) {
  return club.call(staff, checkInContract, { qrToken });
}

test.each([
  [-30 * MINUTE_MS - 1, 'too_early'],
  [-30 * MINUTE_MS, 'checked_in'],
  [15 * MINUTE_MS, 'checked_in'],
  [15 * MINUTE_MS + 1, 'too_late'],
])('a scan %d ms from the start answers %s', async (offsetMs, verdict) => {
  backend.clock.setTime(club.session.startsAt + offsetMs);

  expect(await scanCode()).toMatchObject({ verdict });
});

test('a second scan answers with the time of the first', async () => {
  backend.clock.setTime(club.session.startsAt);
  await scanCode();
  backend.clock.advanceBy(MINUTE_MS);

  expect(await scanCode()).toMatchObject({
    verdict: 'already_checked_in',
    booking: { checkedInAt: club.session.startsAt },
  });
});

test('two simultaneous scans count one visit', async () => {
  backend.clock.setTime(club.session.startsAt);

  const results = await Promise.all([scanCode(), scanCode()]);

  expect(results.map(({ verdict }) => verdict).sort()).toEqual([
    'already_checked_in',
    'checked_in',
  ]);
  expect(await backend.findDocument(clientCollection, club.booking.clientId)).toMatchObject({
    visitCount: 1,
  });
});

test('a cancelled booking answers cancelled', async () => {
  await club.call(club.owner, cancelClientBookingContract, {
    bookingId: club.booking.id,
    waivesLateLoss: false,
  });

  expect(await scanCode()).toMatchObject({ verdict: 'cancelled' });
});

test('a hold answers unpaid', async () => {
  backend.clock.setTime(club.session.startsAt - MINUTE_MS);
  const hold = await requestSeat(backend, await createAccount(backend), club.session, 'card');

  expect(await scanCode(hold.qrToken)).toMatchObject({ verdict: 'unpaid' });
});

test("another instructor's booking reveals no name", async () => {
  const otherInstructor = await createStaffAccount(backend, club.business.id, 'instructor');

  expect(await scanCode(club.booking.qrToken, otherInstructor)).toEqual({
    verdict: 'not_your_session',
    booking: null,
  });
});

test("another club's code is unknown and reveals no name", async () => {
  const { business, owner } = await createClub(backend);

  const result = await backend.call(owner, checkInContract, {
    businessId: business.id,
    qrToken: club.booking.qrToken,
  });

  expect(result).toEqual({ verdict: 'unknown', booking: null });
});

test('a QR code that is not a token is unknown', async () => {
  expect(await scanCode('https://example.com/menu')).toEqual({ verdict: 'unknown', booking: null });
});
