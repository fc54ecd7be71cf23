import fc from 'fast-check';
import { createPlan } from '@/dev/fixtures/memberships';
import { cancelBookingContract } from '@/domain/bookings/contracts';
import { isRefusal, Refusal } from '@/domain/core/refusal';
import { addToDate, DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { renewMemberships } from '@/functions/memberships/renewMemberships';
import { PACK_TERMS, toClubDate } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectConsistentDatabase } from '@/test/support/invariants';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
const STEP_COUNT = 50;

/** Indexes from the end, so that small values select the most recent items. */
function selectItem(items, value) {
  return items.at(-1 - (value % Math.min(items.length, 3)));
}

function defineOperations(club, plans, firstMembershipId) {
  const membershipIds = [firstMembershipId];
  const bookingIds = ['missing-booking'];
  const changeMembership = (value, change) =>
    club.changeAtDesk(selectItem(membershipIds, value), change);
  // The unlimited plan would absorb most bookings, so only a plan change leads to it.
  const selectPlanToBuy = (value) => (value % 2 ? plans.monthly : plans.pack);
  const selectNextPlan = (value) => (value % 2 ? plans.monthly : plans.unlimited);
  const getFutureDate = (days) => addToDate(toClubDate(backend.clock.now()), { days });

  async function bookClass(value, payWith) {
    const booking = await club.bookClass(backend.clock.now() + (1 + value * 7) * HOUR_MS, payWith);
    bookingIds.push(booking.id);
  }

  async function runJobLater(value, behavior) {
    backend.clock.advanceBy((value % 25) * DAY_MS);
    backend.gateway.behavior = behavior;
    await renewMemberships.run(backend);
    backend.gateway.behavior = 'succeeds';
  }

  return {
    async buyPlan(value) {
      const membershipId = await club.buyPlan(selectPlanToBuy(value));
      if (membershipId) membershipIds.push(membershipId);
    },
    async sellPlan(value) {
      membershipIds.push(await club.sellPlan({ planId: selectPlanToBuy(value).id }));
    },
    bookWithCredit: (value) => bookClass(value, 'credit'),
    bookWithCard: (value) => bookClass(value, 'card'),
    cancelBooking: (value) =>
      backend.call(club.account, cancelBookingContract, {
        bookingId: selectItem(bookingIds, value),
        acceptsNoRefund: true,
      }),
    addPause: (value) =>
      changeMembership(value, {
        kind: 'pause',
        from: getFutureDate(value % 20),
        to: getFutureDate((value % 20) + (value % 17)),
      }),
    endPause: (value) => changeMembership(value, { kind: 'resume' }),
    renewAtDesk: (value) => changeMembership(value, { kind: 'renew', method: 'transfer' }),
    changePlan: (value) =>
      changeMembership(value, { kind: 'changePlan', planId: selectNextPlan(value).id }),
    cancelRenewal: (value) => changeMembership(value, { kind: 'cancel' }),
    endMembership: (value) => changeMembership(value, { kind: 'end', refundsUnusedPart: true }),
    adjustCredits: (value) =>
      changeMembership(value, {
        kind: 'adjustCredits',
        direction: value % 2 ? 'add' : 'remove',
        creditCount: 1 + (value % 5),
        reason: 'Correction',
      }),
    renewByCard: (value) => runJobLater(value, 'succeeds'),
    declineRenewal: (value) => runJobLater(value, 'declines'),
  };
}

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(defineOperations())) },
    { weight: 2, arbitrary: fc.constantFrom('cancelBooking', 'renewByCard', 'buyPlan') },
    { weight: 3, arbitrary: fc.constant('bookWithCredit') }
  ),
  value: fc.nat(100),
});

async function runSteps(steps) {
  const club = await createMembershipScenario(backend, { priceCents: 4999, creditsPerPeriod: 3 });
  const createClubPlan = (terms) => createPlan(backend, club.businessId, terms);
  const plans = {
    monthly: club.plan,
    unlimited: await createClubPlan({ priceCents: 8333, creditsPerPeriod: null }),
    pack: await createClubPlan({ ...PACK_TERMS, priceCents: 2501, creditsPerPeriod: 3 }),
  };
  const operations = defineOperations(club, plans, await club.buyPlan());

  for (const { name, value } of steps) {
    backend.clock.advanceBy(MINUTE_MS);
    await operations[name](value).catch((error) => {
      const isExpected =
        error instanceof Refusal && !isRefusal(error, 'unexpected', 'invalid_input');
      if (!isExpected) throw error;
    });
  }
}

// Each history is a test of its own, because the renewal job reads the whole database.
const histories = fc.sample(
  fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  { seed: 5, numRuns: 4, unbiased: true }
);

test.each(histories.map((steps) => ({ steps })))(
  'balances equal their ledgers and totals equal the payments after random history %#',
  async ({ steps }) => {
    await runSteps(steps);

    await expectConsistentDatabase(backend);
  }
);
