import { buildActivity } from '@/dev/fixtures/train';
import { applyActivityForm, buildActivityForm, createActivityFormSchema } from './activityForm';
import { getLogTimeZone } from './logTimes';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const RECORDED_RUN = buildActivity({
  startedAt: Date.parse('2027-02-01T00:30:42+05:45'),
  timeZone: 'Asia/Kathmandu',
  durationSeconds: 1477,
  movingSeconds: 1400,
  distanceKm: 5.01234,
  routeOutline: '0,0 100,100',
  importId: 'import',
});
const TIME_ZONE = getLogTimeZone(RECORDED_RUN);
const FORM = buildActivityForm(RECORDED_RUN, RECORDED_RUN.startedAt, TIME_ZONE);

test('saving an unchanged form changes nothing', () => {
  expect(applyActivityForm(RECORDED_RUN, FORM, TIME_ZONE)).toEqual(RECORDED_RUN);
});

test('backdating keeps the local time where it happened', () => {
  expect(applyActivityForm(RECORDED_RUN, { ...FORM, date: '2027-01-04' }, TIME_ZONE)).toMatchObject(
    {
      date: '2027-01-04',
      startedAt: Date.parse('2027-01-04T00:30+05:45'),
    }
  );
});

test.each([
  [{ date: '2027-03-02' }, 'time'],
  [{ durationSeconds: null }, 'durationSeconds'],
  [{ durationSeconds: NaN }, 'durationSeconds'],
  [{ durationSeconds: 101 * 3600 }, 'durationSeconds'],
  [{ movingSeconds: 1478 }, 'movingSeconds'],
  [{ distanceKm: -5 }, 'distanceKm'],
  [{ distanceKm: 1500 }, 'distanceKm'],
  [{ distanceKm: 2001, durationSeconds: 100 * 3600 }, 'distanceKm'],
  [{ kcal: 40_000 }, 'kcal'],
])('%j gets a note under %s', (overrides, expectedField) => {
  const result = createActivityFormSchema(TIME_ZONE, () => NOW).safeParse({
    ...FORM,
    ...overrides,
  });

  expect(result.error.issues.map((issue) => issue.path)).toEqual([[expectedField]]);
});
