import fc from 'fast-check';
import { addToDate } from '@/domain/core/time';
import { buildPaidMembership, toClubDate, toClubTimestamp } from '@/test/support/buildMembership';
import { isPausedAt } from './chooseMembership';
import { addPause, endPause, findPauseRefusal } from './pauses';
import { advancePeriod } from './periods';

const membership = buildPaidMembership('2027-01-31');
const now = toClubTimestamp('2027-02-01');
const tenDays = { from: '2027-02-10', to: '2027-02-19' };

const pauseArbitrary = fc.tuple(fc.nat(120), fc.nat(179)).map(([offset, extraDays]) => ({
  from: addToDate('2027-02-01', { days: offset }),
  to: addToDate('2027-02-01', { days: offset + extraDays }),
}));

test('a pause moves the renewal by its length', () => {
  expect(toClubDate(addPause(membership, tenDays).dueAt)).toBe('2027-03-10');
});

test('a pause in a later period moves only that period', () => {
  const paused = addPause(membership, { from: '2027-03-10', to: '2027-03-19' });

  expect(toClubDate(paused.periodEnd)).toBe('2027-02-28');
  expect(toClubDate(advancePeriod(paused, paused.terms).periodEnd)).toBe('2027-04-10');
});

test('no renewal falls inside a pause', () => {
  fc.assert(
    fc.property(pauseArbitrary, (range) => {
      let cycle = addPause(membership, range);
      for (let index = 0; index < 8; index++) {
        expect(isPausedAt(cycle, cycle.periodEnd)).toBe(false);
        cycle = advancePeriod(cycle, cycle.terms);
      }
    }),
    { seed: 5 }
  );
});

test('ending a pause before it starts restores the membership', () => {
  fc.assert(
    fc.property(pauseArbitrary, (range) => {
      expect(endPause(addPause(membership, range), now)).toEqual(membership);
    }),
    { seed: 5 }
  );
});

test('ending a running pause keeps only the days already paused', () => {
  const resumed = endPause(addPause(membership, tenDays), toClubTimestamp('2027-02-13'));

  expect([resumed.pause.to, toClubDate(resumed.dueAt)]).toEqual(['2027-02-12', '2027-03-03']);
});

test.each([
  ['in the past', membership, '2027-01-31', 'pause_outside_membership'],
  [
    'after the end',
    buildPaidMembership('2027-01-31', { cancelAtPeriodEnd: true }),
    '2027-02-28',
    'pause_outside_membership',
  ],
  ['beside another pause', addPause(membership, tenDays), '2027-02-25', 'pause_exists'],
  ['while overdue', { ...membership, status: 'past_due' }, '2027-02-10', 'membership_past_due'],
])('a pause %s is refused', (_, subject, from, expectedCode) => {
  expect(findPauseRefusal(subject, { from, to: '2027-03-05' }, now).code).toBe(expectedCode);
});
