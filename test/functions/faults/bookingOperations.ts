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

export const BOOKING_OPERATIONS = [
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
];
