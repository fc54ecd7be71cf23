import { revenueTotalSchema } from '@/domain/finances/schemas';
import { buildRevenueTrend, getComparisonRange } from './revenueTrend';

function buildTotal(unit, startDate, counters) {
  return revenueTotalSchema.parse({ id: 'id', businessId: 'club', unit, startDate, ...counters });
}

test('the month so far is compared with the same days of last month', () => {
  const months = [
    buildTotal('month', '2027-02-01', { cardGrossCents: 90_000 }),
    buildTotal('month', '2027-03-01', { cashGrossCents: 17_000, cardRefundCents: 2000 }),
  ];
  const days = [buildTotal('day', '2027-02-03', { cardGrossCents: 10_000 })];

  expect(buildRevenueTrend('2027-03-05', months, days)).toMatchObject({
    netCents: 15_000,
    lastMonthNetCents: 90_000,
    changeRatio: 0.5,
  });
});

test('there is no percentage without revenue to compare with', () => {
  expect(buildRevenueTrend('2027-03-05', [], []).changeRatio).toBeNull();
});

test('the comparison stops at the end of a shorter month', () => {
  expect(getComparisonRange('2027-03-31')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});
