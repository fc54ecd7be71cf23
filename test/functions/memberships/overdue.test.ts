import { clientCollection } from '@/domain/clients/schemas';
import { retryRenewalContract } from '@/domain/memberships/contracts';
import { toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;
let membershipId;
let booking;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
  membershipId = await club.buyPlan();
  backend.clock.setTime(toClubTimestamp('2027-03-30'));
  booking = await club.bookClass(toClubTimestamp('2027-04-20'));
  backend.gateway.behavior = 'declines';
  await club.runRenewalJob('2027-04-01');
});

function retryRenewal() {
  return backend.call(club.account, retryRenewalContract, { membershipId });
}

test('a declined renewal makes the membership and its client past due', async () => {
  const client = await backend.findDocument(clientCollection, club.client.id);

  expect((await club.getMembership(membershipId)).status).toBe('past_due');
  expect(client.planStatus).toBe('past_due');
});

test('the job does not retry a declined card', async () => {
  await club.runRenewalJob('2027-04-02');

  expect(await club.listPayments({ status: 'failed' })).toHaveLength(1);
});

test('the member is told once of a declined renewal', async () => {
  await club.runRenewalJob('2027-04-02');

  expect(backend.mails).toMatchObject([{ subject: "We couldn't renew Monthly 8" }]);
});

test('a past due membership pays for no new booking', async () => {
  await expectRefusal(club.bookClass(toClubTimestamp('2027-04-03')), 'membership_past_due');
});

test('upcoming bookings are released after 7 unpaid days', async () => {
  await club.runRenewalJob('2027-04-07');
  expect(await club.getBookingStatus(booking)).toBe('confirmed');

  await club.runRenewalJob('2027-04-08');

  expect(await club.getBookingStatus(booking)).toBe('cancelled');
  expect(await club.listNotices('booking_released')).toHaveLength(1);
});

test.each([
  ['the same card', retryRenewal],
  ['another card', () => club.buyPlan()],
  ['a desk payment', () => club.changeAtDesk(membershipId, { kind: 'renew', method: 'cash' })],
])('%s restores the membership with its anchor day and bookings', async (_, payRenewal) => {
  backend.gateway.behavior = 'succeeds';
  backend.clock.setTime(toClubTimestamp('2027-04-04'));

  await payRenewal();
  await club.runRenewalJob('2027-04-09');

  expect(await club.getMembership(membershipId)).toMatchObject({
    status: 'active',
    creditsLeft: 8,
    periodEnd: toClubTimestamp('2027-05-01', '00:00'),
  });
  expect(await club.getBookingStatus(booking)).toBe('confirmed');
});

test('a repeated retry charges once', async () => {
  backend.gateway.behavior = 'succeeds';

  await retryRenewal();
  await retryRenewal();

  expect(backend.gateway.renewals.size).toBe(1);
});

test('a declined retry does not extend the grace period', async () => {
  backend.clock.setTime(toClubTimestamp('2027-04-07'));
  await expectRefusal(retryRenewal(), 'renewal_declined');

  await club.runRenewalJob('2027-04-08');

  expect(await club.getBookingStatus(booking)).toBe('cancelled');
});
