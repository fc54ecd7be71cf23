import { membershipCollection } from '@/domain/memberships/schemas';
import { PACK_TERMS } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

test('two simultaneous runs of the renewal job charge once', async () => {
  const club = await createMembershipScenario(backend);
  await club.buyPlan();

  await Promise.all([club.runRenewalJob('2027-04-01'), club.runRenewalJob('2027-04-01')]);

  expect(backend.gateway.renewals.size).toBe(1);
  expect(await club.listPayments({ date: '2027-04-01' })).toHaveLength(1);
});

test('a receipt redeemed on two devices at once grants one pack', async () => {
  const club = await createMembershipScenario(backend, PACK_TERMS);
  const receipt = club.createPlanReceipt();

  await Promise.all([club.redeemReceipt(receipt), club.redeemReceipt(receipt)]);

  expect(await backend.listDocuments(membershipCollection)).toHaveLength(1);
});
