import fc from 'fast-check';
import { getCalendarRange, toTimeSpan, HOUR_MS, toLocalDate } from './time';

test('a week runs from Monday to Sunday', () => {
  expect(getCalendarRange('2027-01-10', 'week')).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

test('the day on which daylight saving starts has 23 hours', () => {
  const { startsAt, endsAt } = toTimeSpan(
    { from: '2027-03-28', to: '2027-03-28' },
    'Europe/Madrid'
  );

  expect(endsAt - startsAt).toBe(23 * HOUR_MS);
});

test('every timestamp lies within the bounds of its local date', () => {
  const timestamps = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2035, 0, 1) });
  const timeZones = fc.constantFrom('Europe/Madrid', 'America/Santiago', 'Pacific/Chatham');

  fc.assert(
    fc.property(timestamps, timeZones, (timestamp, timeZone) => {
      const date = toLocalDate(timestamp, timeZone);
      const { startsAt, endsAt } = toTimeSpan({ from: date, to: date }, timeZone);
      expect(timestamp).toBeGreaterThanOrEqual(startsAt);
      expect(timestamp).toBeLessThan(endsAt);
    }),
    { seed: 1 }
  );
});
