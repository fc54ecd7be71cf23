import fc from 'fast-check';
import { addToDate, getWeekday, listDates, toLocalDate, WEEKDAYS } from '@/domain/core/time';
import { planClass, suggestNewClass } from './planClass';
import { expandSeries } from './series';

const timeZone = 'Europe/Madrid';
const activity = { id: 'yoga', businessId: 'club', durationMin: 60, capacity: 10 };
const calendar = { timeZone, openingHours: [], closedDates: [] };

function planWeeklyClass(date, recurrence, { closedDates = [], now = 0 } = {}) {
  const request = { id: 'series', date, startTime: '15:00', durationMin: 60, recurrence };
  return planClass(request, activity, { ...calendar, closedDates }, now);
}

function listSessionDates(sessions) {
  return sessions.map((session) => toLocalDate(session.startsAt, timeZone)).sort();
}

test('a series keeps its wall-clock time when the clocks change', () => {
  const { sessions } = planWeeklyClass('2027-03-21', { weekdays: [7], lastDate: '2027-03-28' });

  expect(sessions.map((session) => session.startsAt)).toEqual([
    Date.parse('2027-03-21T14:00Z'),
    Date.parse('2027-03-28T13:00Z'),
  ]);
});

test('a series skips closed dates', () => {
  const recurrence = { weekdays: [1], lastDate: '2027-03-15' };

  const { sessions } = planWeeklyClass('2027-03-01', recurrence, { closedDates: ['2027-03-08'] });

  expect(listSessionDates(sessions)).toEqual(['2027-03-01', '2027-03-15']);
});

test('a series whose time has passed today starts with its next occurrence', () => {
  const now = Date.parse('2027-03-01T16:00+01:00');

  const { sessions } = planWeeklyClass(
    '2027-03-01',
    { weekdays: [1], lastDate: '2027-03-08' },
    { now }
  );

  expect(listSessionDates(sessions)).toEqual(['2027-03-08']);
});

test('initial and later sessions together cover each matching date exactly once', () => {
  const weekdaySets = fc.subarray([...WEEKDAYS], { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(364), fc.nat(150), weekdaySets, (offsetDays, lengthDays, weekdays) => {
      const from = addToDate('2027-01-01', { days: offsetDays });
      const to = addToDate(from, { days: lengthDays });

      const { sessions, allSeries } = planWeeklyClass(from, { weekdays, lastDate: to });
      const laterSessions = allSeries.flatMap(
        (series) => expandSeries(series, activity, calendar, '2030-01-01').sessions
      );

      const expectedDates = listDates({ from, to }).filter((date) =>
        weekdays.includes(getWeekday(date))
      );
      expect(listSessionDates([...sessions, ...laterSessions])).toEqual(expectedDates);
    }),
    { seed: 1, numRuns: 40 }
  );
});

test('the suggested start is in the future just before midnight', () => {
  const now = Date.parse('2027-03-01T23:30+01:00');

  expect(suggestNewClass(activity, '2027-03-01', timeZone, now)).toMatchObject({
    date: '2027-03-02',
    startTime: '00:00',
  });
});
