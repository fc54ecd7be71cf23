import { HOUR_MS, toTimestamp } from '@/domain/core/time';
import { getRefundDeadline, getRefundKind, isRefundable } from './refunds';

const startsAt = toTimestamp('2027-03-28', '09:00', 'Europe/Madrid');
const booking = { startsAt, paidWith: 'card', paymentId: 'p', priceCents: 1500, wasMoved: false };

test('the refund deadline counts elapsed hours across a clock change', () => {
  expect(getRefundDeadline(startsAt)).toBe(toTimestamp('2027-03-27', '20:00', 'Europe/Madrid'));
});

test('a refund requires strictly more than 12 hours', () => {
  expect(isRefundable(booking, startsAt - 12 * HOUR_MS - 1)).toBe(true);
  expect(isRefundable(booking, startsAt - 12 * HOUR_MS)).toBe(false);
});

test.each([
  ['an unpaid hold', 'none', { paymentId: null }],
  ['a complimentary booking', 'none', { paidWith: 'desk', priceCents: 0 }],
  ['an unlimited membership', 'none', { paidWith: 'credit', hasUnlimitedCredits: true }],
  ['a desk payment', 'desk', { paidWith: 'desk' }],
  ['a credit booking', 'credit', { paidWith: 'credit', paymentId: null }],
])('the refund kind of %s is %s', (_, expectedKind, overrides) => {
  expect(getRefundKind({ ...booking, ...overrides })).toBe(expectedKind);
});
