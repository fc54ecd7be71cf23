import { membershipCollection } from '@/domain/memberships/schemas';
import { renewMemberships } from '@/functions/memberships/renewMemberships';
import { PACK_TERMS, toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

/** Answers only once `requestCount` charges are in flight, so a sequential caller never finishes. */
function createBarrierGateway(requestCount) {
  const resolvers = [];
  return {
    async chargeRenewal(request) {
      await new Promise((resolve) => {
        resolvers.push(resolve);
        if (resolvers.length === requestCount) resolvers.forEach((resume) => resume());
      });
      return backend.gateway.chargeRenewal(request);
    },
  };
}

test('two simultaneous runs of the renewal job charge once', async () => {
  const club = await createMembershipScenario(backend);
  await club.buyPlan();

  await Promise.all([club.runRenewalJob('2027-04-01'), club.runRenewalJob('2027-04-01')]);

  expect(backend.gateway.renewals.size).toBe(1);
  expect(await club.listPayments({ date: '2027-04-01' })).toHaveLength(1);
});

test('the renewal job renews two clubs concurrently, and charges each once', async () => {
  const clubs = [await createMembershipScenario(backend), await createMembershipScenario(backend)];
  for (const club of clubs) await club.buyPlan();
  backend.clock.setTime(toClubTimestamp('2027-04-01'));

  await renewMemberships.run({ ...backend, jobConcurrency: 2, gateway: createBarrierGateway(2) });

  expect(backend.gateway.renewals.size).toBe(2);
});

test('a receipt redeemed on two devices at once grants one pack', async () => {
  const club = await createMembershipScenario(backend, PACK_TERMS);
  const receipt = club.createPlanReceipt();

  await Promise.all([club.redeemReceipt(receipt), club.redeemReceipt(receipt)]);

  expect(await backend.listDocuments(membershipCollection)).toHaveLength(1);
});
