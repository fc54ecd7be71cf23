import { getFormatter } from '@/domain/core/formatter';
import { formatPaceOrSpeed } from './pace';

const FIVE_KM_RUN = {
  sportType: 'running',
  distanceKm: 5,
  durationSeconds: 24 * 60 + 37,
  movingSeconds: null,
};

function formatEffort(overrides, units = 'metric') {
  return formatPaceOrSpeed({ ...FIVE_KM_RUN, ...overrides }, units, getFormatter('en', units));
}

test.each([
  ['running', 'metric', '4:55 /km'],
  ['running', 'imperial', '7:55 /mi'],
  ['cycling', 'metric', '12.2 km/h'],
  ['cycling', 'imperial', '7.6 mph'],
  ['rowing', 'imperial', '2:28 /500 m'],
  ['swimming', 'metric', '0:30 /100 m'],
  ['swimming', 'imperial', '0:27 /100 yd'],
])('5 km of %s in 24:37 shows in %s units as %s', (sportType, units, expectedText) => {
  expect(formatEffort({ sportType }, units).text).toBe(expectedText);
});

test('a pace that rounds up to a minute never shows 60 seconds', () => {
  expect(formatEffort({ durationSeconds: 1499 }).text).toBe('5:00 /km');
});

test('the pace uses the moving time when there is one', () => {
  expect(formatEffort({ movingSeconds: 1200 }).text).toBe('4:00 /km');
});

test.each([null, 0, -1, NaN])('a distance of %s has no pace', (distanceKm) => {
  expect(formatEffort({ distanceKm })).toBeNull();
});
