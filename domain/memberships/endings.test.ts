import { buildPaidMembership, PACK_TERMS, toClubTimestamp } from '@/test/support/buildMembership';
import { previewRefundCents } from './endings';
import { addPause } from './pauses';

const terms = { priceCents: 3000 };
const monthly = buildPaidMembership('2027-04-01', { terms });
const prepaidPeriod = { planId: 'plan', terms: monthly.terms, paymentId: 'next', paidCents: 3000 };

function buildPack(creditsLeft) {
  return buildPaidMembership('2027-04-01', { terms: PACK_TERMS, creditsLeft });
}

test.each([
  ['everything on the day of the sale', monthly, '2027-04-01', 3000],
  ['the remaining days of a period', monthly, '2027-04-21', 1000],
  ['nothing after the period', monthly, '2027-05-03', 0],
  [
    'nothing extra for paused days',
    addPause(monthly, { from: '2027-04-11', to: '2027-04-30' }),
    '2027-04-21',
    2000,
  ],
  ['a prepaid period in full', { ...monthly, prepaidPeriods: [prepaidPeriod] }, '2027-04-21', 4000],
  ['the remaining credits of a pack', buildPack(4), '2027-05-20', 3600],
  ['no more than a pack cost', buildPack(14), '2027-04-02', 9000],
  ['nothing for an imported membership', { ...monthly, paymentId: null }, '2027-04-02', 0],
])('an ending refunds %s', (_, membership, date, expectedCents) => {
  expect(previewRefundCents(membership, 0, toClubTimestamp(date))).toBe(expectedCents);
});
