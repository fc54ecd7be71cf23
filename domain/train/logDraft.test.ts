import { buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { addSet, updateSet } from './editing';
import { createLogFormSchema } from './forms';
import { applyLogEdits, completeAddedSets, createDraftFromLog, toLogForm } from './logDraft';
import { findDraftIssue } from './validation';

const log = buildWorkout(
  [
    buildExercise('pull-up', [{ weightKg: 10, reps: 5, rpe: 9 }, { reps: 8 }]),
    buildExercise('plank', [{ seconds: 60 }]),
  ],
  { startedAt: Date.parse('2027-03-01T17:00:42Z'), timeZone: 'Europe/Madrid' }
);

test('saving an untouched log changes nothing', () => {
  expect(
    applyLogEdits(log, toLogForm(log), createDraftFromLog(log).map(completeAddedSets))
  ).toEqual(log);
});

test('a value outside the kind of its exercise gets a field', () => {
  expect(createDraftFromLog(log)[0].fields).toEqual(['weightKg', 'reps']);
});

test('a backdated log is read in its own time zone', () => {
  const form = { ...toLogForm(log), date: '2027-02-22', time: '00:30' };

  expect(applyLogEdits(log, form, createDraftFromLog(log))).toMatchObject({
    date: '2027-02-22',
    startedAt: Date.parse('2027-02-21T23:30:00Z'),
  });
});

test('an added set repeats the preceding one', () => {
  const [, plank] = addSet(1)(createDraftFromLog(log)).map(completeAddedSets);

  expect(plank.sets[1]).toMatchObject({ seconds: 60, isCompleted: true });
});

test('a start in the future is rejected', () => {
  const result = createLogFormSchema(log, log.startedAt).safeParse({
    ...toLogForm(log),
    time: '18:01',
  });

  expect(result.error.issues).toMatchObject([{ path: ['time'] }]);
});

describe('an imported log', () => {
  const firstSet = { exerciseKey: 0, setKey: 0 };

  test.each([0, 31 * 3600])('can be saved with its stored duration of %d s', (durationSeconds) => {
    const importedLog = { ...log, durationSeconds };

    const result = createLogFormSchema(importedLog, log.startedAt).safeParse(
      toLogForm(importedLog)
    );

    expect(result.success).toBe(true);
  });

  test.each([{ weightKg: 200 }, { reps: 1500 }])('can be saved with its stored set %j', (set) => {
    const exercises = createDraftFromLog(buildWorkout([buildExercise('squat-barbell', [set])]));

    expect(findDraftIssue(exercises, exercises)).toBeNull();
  });

  test('cannot be saved after the reps of a set were cleared', () => {
    const storedExercises = createDraftFromLog(log);
    const exercises = updateSet(firstSet, { reps: null })(storedExercises);

    expect(findDraftIssue(exercises, storedExercises)).toMatchObject({ code: 'invalidSet' });
  });

  test('of a run gets the totals of its edited sets', () => {
    const run = buildWorkout([buildExercise('running', [{ distanceKm: 5, seconds: 1500 }])], {
      sportType: 'running',
      distanceKm: 5,
      movingSeconds: 1500,
    });
    const exercises = updateSet(firstSet, { distanceKm: 6, seconds: 1800 })(
      createDraftFromLog(run)
    );

    expect(applyLogEdits(run, toLogForm(run), exercises)).toMatchObject({
      distanceKm: 6,
      movingSeconds: 1800,
    });
  });
});
