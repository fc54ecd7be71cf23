import fc from 'fast-check';
import { addToDate } from '@/domain/core/time';
import { buildPaidMembership, PACK_TERMS, toClubDate } from '@/test/support/buildMembership';
import { advancePeriod } from './periods';

function listRenewalDates(membership, count) {
  const dates = [];
  for (let cycle = membership; dates.length < count; cycle = advancePeriod(cycle, cycle.terms)) {
    dates.push(toClubDate(cycle.periodEnd));
  }
  return dates;
}

test('the nth renewal is n calendar months after the start, whatever the start date', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 30 }), (days, months) => {
      const startDate = addToDate('2027-01-01', { days });
      const dates = listRenewalDates(buildPaidMembership(startDate), months);
      expect(dates.at(-1)).toBe(addToDate(startDate, { months }));
    }),
    { seed: 5, examples: [[30, 2]] }
  );
});

test('a yearly plan from 29 February returns to that day in the next leap year', () => {
  const membership = buildPaidMembership('2028-02-29', { terms: { interval: 'year' } });

  expect(listRenewalDates(membership, 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('a period ends at midnight in club time across a clock change', () => {
  expect(buildPaidMembership('2027-03-10').periodEnd).toBe(Date.parse('2027-04-09T22:00:00Z'));
});

test('a pack ends after its validity and is never due', () => {
  const pack = buildPaidMembership('2027-03-01', { terms: PACK_TERMS });

  expect([toClubDate(pack.endsAt), pack.dueAt]).toEqual(['2027-04-30', null]);
});
