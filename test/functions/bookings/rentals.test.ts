import { createAccounts } from '@/dev/fixtures/auth';
import { requestSeat } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createFacility, createSession } from '@/dev/fixtures/catalogue';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { MINUTE_MS, toTimestamp } from '@/domain/core/time';
import { cancelBooking, rentSlot } from '@/test/support/bookings';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let business, court, firstAccount, secondAccount;

function getTomorrowAt(localTime) {
  return toTimestamp('2027-03-02', localTime, 'Europe/Madrid');
}

function rentCourt(account, localTime, facility = court, payWith = 'free') {
  return rentSlot(backend, account, facility, getTomorrowAt(localTime), payWith);
}

function createLesson(localTime) {
  const startsAt = getTomorrowAt(localTime);
  return createSession(backend, business.id, { facilityId: court.id, startsAt });
}

beforeEach(async () => {
  ({ business } = await createClub(backend));
  court = await createFacility(backend, business.id, { slotMinutes: 30 });
  [firstAccount, secondAccount] = await createAccounts(backend, 2);
});

test.each(['06:30', '09:10', '23:00'])('%s is not a slot', async (localTime) => {
  await expectRefusal(rentCourt(firstAccount, localTime), 'slot_not_offered');
});

test('an archived facility cannot be rented', async () => {
  const archivedCourt = await createFacility(backend, business.id, { archived: true });

  await expectRefusal(rentCourt(firstAccount, '09:00', archivedCourt), 'slot_not_offered');
});

test('a refused rental creates no session', async () => {
  backend.clock.setTime(getTomorrowAt('09:00'));

  await expectRefusal(rentCourt(firstAccount, '09:00'), 'booking_closed');
  expect(await backend.listDocuments(sessionCollection)).toEqual([]);
});

test('a repeated request returns the same rental', async () => {
  const booking = await rentCourt(firstAccount, '09:00');

  expect(await rentCourt(firstAccount, '09:00')).toEqual(booking);
});

test('a slot whose hold has expired is rented at the current price', async () => {
  await createFacility(backend, business.id, { ...court, pricePerSlotCents: 1000 });
  await rentCourt(firstAccount, '09:00', court, 'card');
  await createFacility(backend, business.id, { ...court, pricePerSlotCents: 1200 });
  backend.clock.advanceBy(11 * MINUTE_MS);

  const hold = await rentCourt(secondAccount, '09:00', court, 'card');

  expect(hold).toMatchObject({ userId: secondAccount.userId, priceCents: 1200 });
});

test('a cancelled rental cannot be rebooked by session ID once a lesson has its slot', async () => {
  const booking = await rentCourt(firstAccount, '09:00');
  await cancelBooking(backend, firstAccount, booking);
  await createLesson('09:00');

  const request = requestSeat(backend, secondAccount, {
    id: booking.sessionId,
    businessId: business.id,
  });

  await expectRefusal(request, 'facility_occupied');
});
