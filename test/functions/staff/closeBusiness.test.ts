import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { createMembership, createPlan } from '@/dev/fixtures/memberships';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { sellPlanContract } from '@/domain/memberships/contracts';
import { membershipCollection } from '@/domain/memberships/schemas';
import { noticeCollection } from '@/domain/notices/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { closeBusinessContract, inviteStaffContract } from '@/domain/staff/contracts';
import { staffCollection } from '@/domain/staff/schemas';
import { resumeClosures } from '@/functions/staff/closures';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
let member;

beforeEach(async () => {
  member = await createMember(backend, club.id);
  const session = await createSession(backend, club.id, { priceCents: 1500 });
  await createBooking(backend, member.account, session, 'card');
  const plan = await createPlan(backend, club.id, { priceCents: 5000 });
  await club.call(sellPlanContract, {
    clientId: member.client.id,
    planId: plan.id,
    method: 'cash',
  });
});

function closeBusiness(confirmedName = club.name) {
  return club.call(closeBusinessContract, { confirmedName });
}

async function listRefunds() {
  const refunds = await backend.listDocuments(paymentCollection, { type: 'refund' });
  return refunds.map(({ amountCents, settlement }) => [amountCents, settlement]).sort();
}

const EXPECTED_REFUNDS = [
  [1500, 'settled'],
  [5000, 'owed'],
];

test('closing cancels upcoming sessions and ends memberships', async () => {
  await closeBusiness();

  for (const collection of [sessionCollection, membershipCollection]) {
    expect(await backend.listDocuments(collection)).toMatchObject([{ status: 'cancelled' }]);
  }
});

test('closing twice refunds the booking and the unused membership once', async () => {
  await closeBusiness();
  await closeBusiness();

  expect(await listRefunds()).toEqual(EXPECTED_REFUNDS);
});

test('a member with two memberships is told once', async () => {
  await createMembership(backend, member.client);

  await closeBusiness();

  expect(await backend.listDocuments(noticeCollection, { type: 'club_closed' })).toMatchObject([
    { userId: member.account.userId },
  ]);
});

test('only the owner keeps access', async () => {
  await createStaffAccount(backend, club.id, 'manager');
  await club.call(inviteStaffContract, { email: 'nora@example.com', role: 'instructor' });

  await closeBusiness();

  expect(await backend.listDocuments(staffCollection)).toMatchObject([{ role: 'owner' }]);
});

test('the job completes an interrupted closure', async () => {
  await interruptAfterCommits(backend, 1, () => closeBusiness());
  expect(await listRefunds()).toEqual([]);

  await resumeClosures.run(backend);

  expect(await listRefunds()).toEqual(EXPECTED_REFUNDS);
});

test('another name does not close the business', async () => {
  await expectRefusal(closeBusiness('Other Club'), 'business_name_mismatch');
});
