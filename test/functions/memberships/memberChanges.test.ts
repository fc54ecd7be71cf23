import { createPlan } from '@/dev/fixtures/memberships';
import { PACK_TERMS, toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;
let id;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
  id = await club.buyPlan();
});

test("a cancellation takes effect at the period's end, without a charge", async () => {
  await club.changeAsMember(id, { kind: 'cancel' });
  await club.runRenewalJob('2027-03-31');
  expect(await club.getMembership(id)).toMatchObject({ status: 'active', creditsLeft: 8 });

  await club.runRenewalJob('2027-04-01');

  expect(await club.getMembership(id)).toMatchObject({ status: 'cancelled', creditsLeft: 0 });
  expect(backend.gateway.renewals.size).toBe(0);
});

test("a cancellation releases only the bookings after the period's end", async () => {
  backend.clock.setTime(toClubTimestamp('2027-03-20'));
  const bookingBeforeEnd = await club.bookClass(toClubTimestamp('2027-03-31'));
  const bookingAfterEnd = await club.bookClass(toClubTimestamp('2027-04-01'));

  await club.changeAsMember(id, { kind: 'cancel' });

  expect(await club.getBookingStatus(bookingBeforeEnd)).toBe('confirmed');
  expect(await club.getBookingStatus(bookingAfterEnd)).toBe('cancelled');
  expect(await club.getMembership(id)).toMatchObject({ creditsLeft: 7 });
});

test('an undone cancellation renews', async () => {
  await club.changeAsMember(id, { kind: 'cancel' });
  await club.changeAsMember(id, { kind: 'undoCancel' });

  await club.runRenewalJob('2027-04-01');

  expect(backend.gateway.renewals.size).toBe(1);
});

test('a plan change applies from the next period', async () => {
  const terms = { priceCents: 9000, creditsPerPeriod: null };
  const { id: planId } = await createPlan(backend, club.businessId, terms);
  await club.changeAsMember(id, { kind: 'changePlan', planId });
  expect(await club.getMembership(id)).toMatchObject({ planId: club.plan.id, creditsLeft: 8 });

  await club.runRenewalJob('2027-04-01');

  expect(await club.getMembership(id)).toMatchObject({ planId, creditsLeft: null, nextPlan: null });
  expect([...backend.gateway.renewals.values()]).toMatchObject([{ amountCents: 9000 }]);
});

test.each([
  ['an archived plan', { archived: true }, 'plan_not_on_sale'],
  ['a pack', PACK_TERMS, 'membership_not_renewable'],
  ["another club's plan", { businessId: 'other-club' }, 'not_found'],
])('a change to %s is refused', async (_, overrides, expectedCode) => {
  const { id: planId } = await createPlan(backend, club.businessId, overrides);

  await expectRefusal(club.changeAsMember(id, { kind: 'changePlan', planId }), expectedCode);
});
