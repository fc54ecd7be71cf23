import { createAccount } from '@/dev/fixtures/auth';
import { createBookingReceipt, requestSeat } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import {
  bookSessionContract,
  cancelSessionContract,
  confirmBookingPaymentContract,
  joinWaitlistContract,
  leaveWaitlistContract,
} from '@/domain/bookings/contracts';
import { HOLD_DURATION_MS } from '@/domain/bookings/seats';
import {
  cancelSeriesContract,
  cancelSessionBatchContract,
  updateSessionContract,
} from '@/domain/catalogue/contracts';
import { readSessionDetails } from '@/domain/catalogue/sessionEdits';
import { DAY_MS } from '@/domain/core/time';
import { bookWalkInContract, cancelClientBookingContract } from '@/domain/desk/contracts';
import { retryRenewalContract } from '@/domain/memberships/contracts';
import { deleteAccountContract } from '@/domain/settings/contracts';
import { closeBusinessContract } from '@/domain/staff/contracts';
import { releaseExpiredHolds } from '@/functions/bookings/expiry';
import { createId } from '@/functions/core/documents';
import { cancelBooking } from '@/test/support/bookings';
import { START_TIME } from '@/test/support/setUpBackend';

const TOMORROW = START_TIME + DAY_MS;

function createClass(backend, { businessId }) {
  return createSession(backend, businessId, { priceCents: 1500, capacity: 1 });
}

async function prepareCardPayment(backend, club) {
  const hold = await requestSeat(backend, club.account, await createClass(backend, club), 'card');
  const receipt = createBookingReceipt(club.account, hold);
  return () => backend.call(club.account, confirmBookingPaymentContract, { receipt });
}

/** Another user holds the only seat. `accountsAhead`, and then the member with a plan, wait for it. */
async function createWaitlist(backend, club, accountsAhead = []) {
  const session = await createClass(backend, club);
  await club.buyPlan();
  await requestSeat(backend, await createAccount(backend), session, 'card');
  for (const account of [...accountsAhead, club.account]) {
    await backend.call(account, joinWaitlistContract, { sessionId: session.id });
  }
  return session;
}

function defineClubCancellation(contract, buildInput) {
  return {
    name: contract.name,
    usesGateway: true,
    expected: { paidCents: 1500, refundedCents: 1500, mailCount: 1 },
    async prepareRequest(backend, { bookClass, businessId, owner }) {
      const input = { businessId, ...buildInput(await bookClass(TOMORROW, 'card')) };
      return () => backend.call(owner, contract, input);
    },
  };
}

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

/**
 * The functions that move money, seats or credits. `prepareRequest` gets a membership scenario, in
 * which a class costs €15 and a plan of 8 credits €50. `expected` omits the figures that are 0.
 */
export const OPERATIONS = [
  {
    name: 'bookSession',
    expected: { bookedCount: 1, creditsLeft: 7, paidCents: 5000 },
    async prepareRequest(backend, club) {
      await club.buyPlan();
      const { id: sessionId, businessId } = await createClass(backend, club);
      const input = { businessId, target: { sessionId }, payWith: 'credit', qrToken: createId() };
      return () => backend.call(club.account, bookSessionContract, input);
    },
  },
  {
    name: 'bookWalkIn',
    expected: { bookedCount: 1, paidCents: 1500 },
    async prepareRequest(backend, club) {
      const { id: sessionId, businessId } = await createClass(backend, club);
      const seat = { businessId, target: { sessionId }, payWith: 'cash', qrToken: createId() };
      return () =>
        backend.call(club.owner, bookWalkInContract, { ...seat, clientId: club.client.id });
    },
  },
  {
    name: 'confirmBookingPayment',
    usesGateway: true,
    expected: { bookedCount: 1, paidCents: 1500 },
    prepareRequest: prepareCardPayment,
  },
  {
    name: 'confirmBookingPayment (late)',
    usesGateway: true,
    expected: { paidCents: 1500, refundedCents: 1500, mailCount: 1 },
    async prepareRequest(backend, club) {
      const sendRequest = await prepareCardPayment(backend, club);
      backend.clock.advanceBy(HOLD_DURATION_MS);
      return sendRequest;
    },
  },
  {
    name: 'cancelBooking',
    usesGateway: true,
    expected: { paidCents: 1500, refundedCents: 1500 },
    async prepareRequest(backend, club) {
      const booking = await club.bookClass(TOMORROW, 'card');
      return () => cancelBooking(backend, club.account, booking);
    },
  },
  {
    name: 'releaseExpiredHolds',
    expected: { bookedCount: 1, creditsLeft: 7, paidCents: 5000, mailCount: 1 },
    async prepareRequest(backend, club) {
      await createWaitlist(backend, club);
      backend.clock.advanceBy(HOLD_DURATION_MS);
      return () => releaseExpiredHolds.run(backend);
    },
  },
  {
    name: 'leaveWaitlist',
    expected: { bookedCount: 1, creditsLeft: 7, paidCents: 5000, mailCount: 1 },
    async prepareRequest(backend, club) {
      const { id: sessionId } = await createWaitlist(backend, club, [club.owner]);
      backend.clock.advanceBy(HOLD_DURATION_MS);
      await releaseExpiredHolds.run(backend);
      return () =>
        backend.call(club.owner, leaveWaitlistContract, { requestId: 'request', sessionId });
    },
  },
  {
    name: 'updateSession',
    expected: { bookedCount: 1, creditsLeft: 7, paidCents: 5000, mailCount: 1 },
    async prepareRequest(backend, club) {
      const session = await createWaitlist(backend, club);
      const scope = { businessId: club.businessId, sessionId: session.id, scope: 'single' };
      const input = { ...scope, ...readSessionDetails(session, 'Europe/Madrid'), capacity: 2 };
      return () => backend.call(club.owner, updateSessionContract, input);
    },
  },
  defineClubCancellation(cancelClientBookingContract, ({ id }) => ({
    bookingId: id,
    waivesLateLoss: false,
  })),
  defineClubCancellation(cancelSessionContract, ({ sessionId }) => ({ sessionId })),
  defineClubCancellation(cancelSeriesContract, ({ sessionId }) => ({ sessionId })),
  defineClubCancellation(cancelSessionBatchContract, ({ sessionId }) => ({
    sessionIds: [sessionId],
  })),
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
  {
    name: 'closeBusiness',
    usesGateway: true,
    expected: { paidCents: 6500, refundedCents: 6500, mailCount: 2 },
    async prepareRequest(backend, club) {
      await club.buyPlan();
      await club.bookClass(TOMORROW, 'card');
      const input = { businessId: club.businessId, confirmedName: 'Sample Club' };
      return () => backend.call(club.owner, closeBusinessContract, input);
    },
  },
  {
    name: 'deleteAccount',
    usesGateway: true,
    expected: { paidCents: 6500, refundedCents: 1500 },
    async prepareRequest(backend, club) {
      await club.buyPlan();
      await club.bookClass(TOMORROW, 'card');
      return () => backend.call(club.account, deleteAccountContract, {});
    },
  },
];
