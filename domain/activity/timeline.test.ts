import fc from 'fast-check';
import { Settings } from 'luxon';
import { buildActivity } from '@/dev/fixtures/train';
import { addToDate, getCalendarRange, toLocalTime } from '@/domain/core/time';
import { getLogTimeZone } from './logTimes';
import { filterTimeline, getTimeline, listLogsUntil } from './timeline';

function buildTimeline(dates) {
  return getTimeline(
    dates.map((date) => buildActivity({ startedAt: Date.parse(`${date}T12:00Z`) }))
  );
}

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe('a run on Monday at 00:30 in Paris, viewed from New York', () => {
  const run = buildActivity({
    startedAt: Date.parse('2025-01-06T00:30+01:00'),
    timeZone: 'Europe/Paris',
  });

  beforeEach(() => {
    Settings.defaultZone = 'America/New_York';
  });

  test('counts in the week of that Monday', () => {
    const timeline = getTimeline([run]);

    expect(timeline.listWeekLogs('2025-01-12')).toEqual([run]);
    expect(timeline.listWeekLogs('2025-01-05')).toEqual([]);
  });

  test('keeps its local start time', () => {
    expect(toLocalTime(run.startedAt, getLogTimeZone(run))).toBe('00:30');
  });
});

test('a week holds exactly the logs from its Monday to its Sunday', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.integer({ min: -8, max: 8 }), (dayIndex, dayOffset) => {
      const logDate = addToDate('1990-01-01', { days: dayIndex });
      const viewedDate = addToDate(logDate, { days: dayOffset });
      const { from, to } = getCalendarRange(viewedDate, 'week');

      const weekLogs = buildTimeline([logDate]).listWeekLogs(viewedDate);

      expect(weekLogs).toHaveLength(logDate >= from && logDate <= to ? 1 : 0);
    }),
    { seed: 1 }
  );
});

test.each([
  ['includes the current week', ['2027-02-16', '2027-02-28', '2027-03-01'], 3],
  ['is not ended by a current week without a log', ['2027-02-16', '2027-02-28'], 2],
  ['is ended by a past week without a log', ['2027-02-10', '2027-02-16'], 0],
])('the streak %s', (_, dates, expectedWeekCount) => {
  expect(buildTimeline(dates).countStreakWeeks('2027-03-03')).toBe(expectedWeekCount);
});

test('a page of logs starts at the given date, newest first', () => {
  const timeline = buildTimeline(['2027-01-02', '2027-01-09', '2027-01-01', '2027-01-03']);

  const page = listLogsUntil(timeline, '2027-01-03', 2);

  expect(page.map((log) => log.date)).toEqual(['2027-01-03', '2027-01-02']);
});

test('a sport filter applies to the weeks too', () => {
  const ride = buildActivity({ sportType: 'cycling' });
  const timeline = getTimeline([buildActivity({ startedAt: ride.startedAt }), ride]);

  expect(filterTimeline(timeline, 'cycling').listWeekLogs(ride.date)).toEqual([ride]);
});
