import { buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { DAY_MS } from '@/domain/core/time';
import { toKilograms } from '@/domain/core/units';
import { listMetricValues, listRepRecords } from './exerciseProgress';
import { getHistoryIndex } from './historyIndex';
import { estimateOneRepMax, getVolumeKg } from './metrics';

const SQUAT = 'squat-barbell';

function buildSquatLog(dayIndex, ...sets) {
  const squatSets = sets.map(([weightKg, reps, type = 'normal']) => ({ weightKg, reps, type }));
  return buildWorkout([buildExercise(SQUAT, squatSets)], { startedAt: dayIndex * DAY_MS });
}

function listBrokenMetrics(logs, log) {
  return getHistoryIndex(logs)
    .listLogRecords(log.id)
    .map((record) => record.metric);
}

test.each([
  [100, 1, 100],
  [100, 6, 120],
  [100, 0, null],
  [100, 16, null],
  [null, 5, null],
])('%s kg for %s reps estimates a 1RM of %s', (weightKg, reps, expectedKg) => {
  expect(estimateOneRepMax({ weightKg, reps })).toBe(expectedKg);
});

test('a set with unreadable text adds nothing to the volume', () => {
  expect(
    getVolumeKg([
      { weightKg: 100, reps: 5 },
      { weightKg: NaN, reps: 5 },
    ])
  ).toBe(500);
});

test('the index is built once for the same logs', () => {
  const logs = [buildSquatLog(1, [100, 5])];

  expect(getHistoryIndex(logs)).toBe(getHistoryIndex(logs));
});

test('the last performance is the latest one with sets', () => {
  const logs = [buildSquatLog(2, [105, 5]), buildSquatLog(3), buildSquatLog(1, [100, 5])];

  expect(getHistoryIndex(logs).findLastPerformance(SQUAT).log).toBe(logs[0]);
});

test('an exercise that occurs twice in a log is one performance', () => {
  const squat = buildExercise(SQUAT, [{ weightKg: 100, reps: 5 }]);
  const log = buildWorkout([squat, buildExercise('plank', [{ seconds: 60 }]), squat]);

  const performances = getHistoryIndex([log]).listPerformances(SQUAT);

  expect(listMetricValues(performances, 'totalVolume')).toEqual([{ date: log.date, value: 1000 }]);
});

describe('records', () => {
  const firstLog = buildSquatLog(10, [100, 5]);

  test('a first performance holds the records', () => {
    expect(getHistoryIndex([firstLog]).listExerciseRecords(SQUAT)).toHaveLength(4);
  });

  test('a first performance breaks no record', () => {
    expect(listBrokenMetrics([firstLog], firstLog)).toEqual([]);
  });

  test.each([
    ['a heavier single', [105, 1], ['maxWeight']],
    ['one more repetition', [100, 6], ['oneRepMax', 'setVolume', 'totalVolume']],
    ['the same set', [100, 5], []],
    ['a heavier warm-up set', [120, 5, 'warmup'], []],
    ['a failed attempt', [120, 0], []],
    ['an imported weight without repetitions', [120, null], []],
  ])('after 100 kg for 5, %s %j breaks %j', (_, set, expectedMetrics) => {
    const log = buildSquatLog(11, set);

    expect(listBrokenMetrics([firstLog, log], log)).toEqual(expectedMetrics);
  });

  test('115 lb is no improvement on 52.16 kg', () => {
    const log = buildSquatLog(2, [toKilograms(115, 'imperial'), 5]);

    expect(listBrokenMetrics([buildSquatLog(1, [52.16, 5]), log], log)).toEqual([]);
  });

  test('the best weights by repetitions treat 115 lb and 52.16 kg as one weight', () => {
    const logs = [buildSquatLog(1, [toKilograms(115, 'imperial'), 3], [52.16, 5])];

    const records = listRepRecords(getHistoryIndex(logs).listPerformances(SQUAT));

    expect(records).toMatchObject([{ reps: 5 }]);
  });

  test('backdating a better log takes the record from a later one', () => {
    const laterLog = buildSquatLog(20, [105, 1]);
    const backdatedLog = buildSquatLog(15, [110, 1]);
    const logs = [firstLog, laterLog, backdatedLog];

    expect(listBrokenMetrics(logs, backdatedLog)).toEqual(['maxWeight']);
    expect(listBrokenMetrics(logs, laterLog)).toEqual([]);
  });

  test('the best weights by repetitions omit a set that another one beats', () => {
    const logs = [firstLog, buildSquatLog(11, [110, 2], [100, 3], [100, 5], [80, 10])];

    expect(listRepRecords(getHistoryIndex(logs).listPerformances(SQUAT))).toMatchObject([
      { weightKg: 110, reps: 2 },
      { weightKg: 100, reps: 5, performance: { log: { id: firstLog.id } } },
      { weightKg: 80, reps: 10 },
    ]);
  });
});
