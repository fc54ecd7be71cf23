import { omit } from 'es-toolkit/object';
import { buildActivity, buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { buildTrainingHistory } from '@/dev/fixtures/trainingHistory';
import { KG_PER_POUND } from '@/domain/core/units';
import { readGpx } from '@/domain/imports/gpx/readGpx';
import { findCatalogueExercise } from '@/domain/train/catalogue';
import { readFixture, readHistoryText } from '@/test/support/importFiles';
import exerciseAliases from './exerciseAliases.json';
import { findCatalogueExerciseByName } from './exerciseNames';
import { exportHistory } from './exportHistory';
import { planHistoryImport } from './planImport';

async function planImport(text, logs = [], timeZone = undefined) {
  const { records } = await readHistoryText(text, {}, timeZone);
  return planHistoryImport(records, { userId: 'user', logs, routines: [], customExercises: [] });
}

test('every alias names an exercise of the catalogue', () => {
  expect(Object.keys(exerciseAliases).filter((id) => !findCatalogueExercise(id))).toEqual([]);
});

test.each(['Squat (Barbell)', 'barbell squats', 'Agachamento (Barra)'])(
  '%j maps to the barbell squat',
  (name) => {
    expect(findCatalogueExerciseByName(name).id).toBe('squat-barbell');
  }
);

test('an unknown name becomes one custom exercise', async () => {
  const { newExercises } = await planImport(
    readFixture('strong-german.csv').replaceAll('Chin Up', 'Подтягивания')
  );

  expect(newExercises).toMatchObject([{ name: 'Подтягивания' }]);
});

test.each([
  [0, 'bodyweight'],
  [10, 'weighted'],
])('a custom exercise that is later loaded with %d kg is %s', async (weightKg, kind) => {
  const { newExercises } = await planImport(
    `Date,Exercise,kg,Reps\n2026-03-02,Frog Jump,0,8\n2026-03-09,Frog Jump,${weightKg},8`
  );

  expect(newExercises).toMatchObject([{ kind }]);
});

test('a GPX file adds nothing when it is imported again in another zone', () => {
  const text = readFixture('run.gpx').replace(/[+-]\d\d:\d\d</g, 'Z<');
  const records = { userId: 'user', logs: [], routines: [], customExercises: [] };
  const { newLogs: logs } = planHistoryImport([readGpx(text, 'Europe/Madrid')], records);

  const plan = planHistoryImport([readGpx(text, 'Asia/Tokyo')], { ...records, logs });

  expect(plan.newLogs).toEqual([]);
});

test('an overlapping export adds only its new workouts, also after a rename and in another zone', async () => {
  const text = readFixture('hevy-portuguese.csv');
  const earlier = await planImport(text.replace(/"Pernas".*\n/g, ''));

  const later = await planImport(text.replace('Peito', 'Chest'), earlier.newLogs, 'Asia/Tokyo');

  expect(later).toMatchObject({ knownLogCount: 1, newLogs: [{ name: 'Pernas' }] });
});

describe("Rallyset's own export", () => {
  const startedAt = Date.UTC(2026, 11, 30, 23, 30, 12, 345);
  const squat = {
    ...buildExercise('squat-barbell', [{ weightKg: 233 * KG_PER_POUND, reps: 0, rpe: 9.5 }]),
    note: '=1+1, "deep"\nslow',
  };
  const logs = [
    ...buildTrainingHistory(20, Date.UTC(2026, 11, 1)).sort(
      (first, second) => first.startedAt - second.startedAt
    ),
    buildWorkout([squat, buildExercise('plank', []), squat], {
      startedAt,
      name: '-Día 1',
      timeZone: 'Asia/Kolkata',
    }),
    buildActivity({
      startedAt: startedAt + 1,
      distanceKm: 21.097,
      kcal: 1250,
      movingSeconds: 3000,
      routeOutline: '0,0 50.5,100',
    }),
  ];

  test('imports back unchanged', async () => {
    const omitIdentity = (log) => omit(log, ['id', 'importId', 'updatedAt']);

    const { newLogs } = await planImport(exportHistory(logs));

    expect(newLogs.map(omitIdentity)).toEqual(logs.map(omitIdentity));
  });

  test('adds nothing to the history that it came from', async () => {
    expect((await planImport(exportHistory(logs), logs)).newLogs).toEqual([]);
  });
});
