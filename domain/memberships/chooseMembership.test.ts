import { DAY_MS } from '@/domain/core/time';
import { buildPaidMembership, PACK_TERMS, toClubTimestamp } from '@/test/support/buildMembership';
import { chooseMembership } from './chooseMembership';
import { addPause } from './pauses';

const now = toClubTimestamp('2027-03-10');
const yogaClass = { activityId: 'yoga', facilityId: null, startsAt: now + DAY_MS };
const rental = { activityId: null, facilityId: 'court' };
const courtTerms = { coverage: { activityIds: [], facilityIds: ['court'] } };

function buildMonthly(overrides = {}) {
  return buildPaidMembership('2027-03-01', overrides);
}

test('the credit that expires first is chosen', () => {
  const olderPack = buildPaidMembership('2027-01-20', { terms: PACK_TERMS });
  const newerPack = buildPaidMembership('2027-03-05', { terms: PACK_TERMS });

  const choice = chooseMembership([buildMonthly(), newerPack, olderPack], yogaClass, now);

  expect(choice.membership).toBe(olderPack);
});

test('an unlimited membership is chosen before any credit', () => {
  const pack = buildPaidMembership('2027-01-20', { terms: PACK_TERMS });
  const unlimited = buildMonthly({ terms: { creditsPerPeriod: null } });

  expect(chooseMembership([pack, unlimited], yogaClass, now).membership).toBe(unlimited);
});

test.each([
  ['a rental of a covered facility', buildMonthly({ terms: courtTerms }), rental],
  ['a class in the next period, 30 days ahead', buildMonthly(), { startsAt: now + 30 * DAY_MS }],
])('a membership pays for %s', (_, membership, session) => {
  expect(chooseMembership([membership], { ...yogaClass, ...session }, now).reason).toBeNull();
});

test.each([
  ['no_membership', buildMonthly({ status: 'cancelled' }), {}],
  ['membership_past_due', buildMonthly({ status: 'past_due' }), {}],
  ['no_credits_left', buildMonthly({ creditsLeft: 0 }), {}],
  ['session_not_covered', buildMonthly(), rental],
  ['session_not_covered', buildMonthly({ terms: courtTerms }), { facilityId: 'court' }],
  ['credit_too_far_ahead', buildMonthly(), { startsAt: now + 30 * DAY_MS + 1 }],
  [
    'membership_ends_first',
    buildMonthly({ cancelAtPeriodEnd: true }),
    { startsAt: toClubTimestamp('2027-04-01', '00:00') },
  ],
  [
    'membership_paused',
    addPause(buildMonthly(), { from: '2027-03-11', to: '2027-03-12' }),
    { startsAt: toClubTimestamp('2027-03-12', '23:30') },
  ],
])('reports %s', (reason, membership, session) => {
  const choice = chooseMembership([membership], { ...yogaClass, ...session }, now);

  expect(choice).toEqual({ membership: null, reason });
});
