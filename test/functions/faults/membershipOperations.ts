import { DAY_MS } from '@/domain/core/time';
import { retryRenewalContract } from '@/domain/memberships/contracts';
import { createId } from '@/functions/core/documents';
import { START_TIME } from '@/test/support/setUpBackend';

const TOMORROW = START_TIME + DAY_MS;

/** The membership was bought by card, and has paid for a class tomorrow. */
function defineDeskChange(change, operation) {
  return {
    ...operation,
    name: `changeClientMembership (${change.kind})`,
    async prepareRequest(_, club) {
      const membershipId = await club.buyPlan();
      await club.bookClass(TOMORROW);
      const requestId = createId();
      return () => club.changeAtDesk(membershipId, change, { requestId });
    },
  };
}

export const MEMBERSHIP_OPERATIONS = [
  {
    name: 'redeemReceipt',
    usesGateway: true,
    expected: { creditsLeft: 8, paidCents: 5000 },
    async prepareRequest(_, club) {
      const receipt = club.createPlanReceipt();
      return () => club.redeemReceipt(receipt);
    },
  },
  {
    name: 'sellPlan',
    expected: { creditsLeft: 8, paidCents: 5000 },
    async prepareRequest(_, club) {
      const requestId = createId();
      return () => club.sellPlan({ requestId });
    },
  },
  {
    name: 'renewMemberships',
    usesGateway: true,
    expected: { creditsLeft: 8, paidCents: 10_000, renewalChargeCount: 1 },
    async prepareRequest(_, club) {
      await club.buyPlan();
      return () => club.runRenewalJob('2027-04-01');
    },
  },
  {
    name: 'retryRenewal',
    usesGateway: true,
    expected: { creditsLeft: 8, paidCents: 10_000, renewalChargeCount: 1 },
    async prepareRequest(backend, club) {
      const membershipId = await club.buyPlan();
      backend.gateway.behavior = 'declines';
      await club.runRenewalJob('2027-04-01');
      backend.gateway.behavior = 'succeeds';
      return () => backend.call(club.account, retryRenewalContract, { membershipId });
    },
  },
  {
    name: 'changeMyMembership',
    expected: { creditsLeft: 8, paidCents: 5000, mailCount: 1 },
    async prepareRequest(backend, club) {
      const membershipId = await club.buyPlan();
      backend.clock.advanceBy(10 * DAY_MS);
      await club.bookClass(START_TIME + 35 * DAY_MS);
      return () => club.changeAsMember(membershipId, { kind: 'cancel' });
    },
  },
  defineDeskChange(
    { kind: 'renew', method: 'cash' },
    { expected: { bookedCount: 1, creditsLeft: 7, paidCents: 10_000 } }
  ),
  defineDeskChange(
    { kind: 'adjustCredits', direction: 'add', creditCount: 2, reason: 'Gift' },
    { expected: { bookedCount: 1, creditsLeft: 9, paidCents: 5000 } }
  ),
  defineDeskChange(
    { kind: 'pause', from: '2027-03-02', to: '2027-03-08' },
    { expected: { creditsLeft: 8, paidCents: 5000, mailCount: 1 } }
  ),
  defineDeskChange(
    { kind: 'end', refundsUnusedPart: true },
    { usesGateway: true, expected: { paidCents: 5000, refundedCents: 5000, mailCount: 1 } }
  ),
];
