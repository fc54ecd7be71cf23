import { buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { addSet } from './editing';
import { createLogFormSchema } from './forms';
import { applyLogEdits, completeAddedSets, createDraftFromLog, toLogForm } from './logDraft';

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
  const result = createLogFormSchema('UTC+1', log.startedAt).safeParse({
    ...toLogForm(log),
    time: '18:01',
  });

  expect(result.error.issues).toMatchObject([{ path: ['time'] }]);
});
