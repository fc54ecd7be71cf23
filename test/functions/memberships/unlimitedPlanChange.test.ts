import { createPlan } from '@/dev/fixtures/memberships';
import { cancelBooking, getCreditsLeft } from '@/test/support/bookings';
import { toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club, membershipId, earlierBooking, laterBooking;

beforeEach(async () => {
  club = await createMembershipScenario(backend, { creditsPerPeriod: null });
  membershipId = await club.buyPlan();
  backend.clock.setTime(toClubTimestamp('2027-03-31'));
  laterBooking = await club.bookClass(toClubTimestamp('2027-04-20'));
  earlierBooking = await club.bookClass(toClubTimestamp('2027-04-10'));
});

async function renewWithTerms(terms) {
  const { id: planId } = await createPlan(backend, club.businessId, terms);
  await club.changeAsMember(membershipId, { kind: 'changePlan', planId });
  await club.runRenewalJob('2027-04-01');
}

function listBookingStatuses() {
  return Promise.all([earlierBooking, laterBooking].map(club.getBookingStatus));
}

test('each upcoming booking costs a credit of the new plan', async () => {
  await renewWithTerms({ creditsPerPeriod: 8 });

  expect(await getCreditsLeft(backend, club.account)).toBe(6);
});

test('cancelling such a booking returns its credit', async () => {
  await renewWithTerms({ creditsPerPeriod: 8 });

  await cancelBooking(backend, club.account, earlierBooking);

  expect(await getCreditsLeft(backend, club.account)).toBe(7);
});

test('the latest bookings are released when the credits run out', async () => {
  await renewWithTerms({ creditsPerPeriod: 1 });

  expect(await listBookingStatuses()).toEqual(['confirmed', 'cancelled']);
});

test('bookings that the new plan does not cover are released', async () => {
  const coverage = { activityIds: ['other-activity'], facilityIds: [] };

  await renewWithTerms({ creditsPerPeriod: null, coverage });

  expect(await listBookingStatuses()).toEqual(['cancelled', 'cancelled']);
});
