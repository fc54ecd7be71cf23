import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();

const SQUAT = buildExercise('squat-barbell', [{ weightKg: 100, reps: 5 }]);
const VALID_RECORDS = {
  routines: { name: 'Legs', exercises: [SQUAT], weekdays: [1, 7] },
  customExercises: {
    name: 'Zercher Squat',
    kind: 'weighted',
    muscles: ['quadriceps'],
    equipment: 'barbell',
  },
  workoutLogs: buildWorkout([SQUAT], {
    name: 'Legs',
    routineId: 'routine',
    importId: 'import',
    movingSeconds: 3000,
    distanceKm: 1.5,
    kcal: 400,
    note: 'ñ'.repeat(5000),
    routeOutline: '0,0 100,100',
  }),
};

async function writeDocument(collectionName, fields) {
  const owner = await createAccount(backend);
  const syncFields = {
    id: 'record',
    userId: owner.userId,
    updatedAt: 1,
    syncedAt: serverTimestamp(),
  };
  await setDoc(doc(connectAs(owner), collectionName, 'record'), {
    deleted: false,
    ...fields,
    ...syncFields,
  });
}

describe.each(Object.entries(VALID_RECORDS))('%s', (collectionName, record) => {
  test('accepts a record from its owner', () =>
    assertSucceeds(writeDocument(collectionName, record)));

  test('accepts a deletion marker', () =>
    assertSucceeds(writeDocument(collectionName, { deleted: true })));

  test('refuses a deletion marker that keeps its data', () =>
    assertFails(writeDocument(collectionName, { ...record, deleted: true })));

  test('refuses an unknown field', () =>
    assertFails(writeDocument(collectionName, { ...record, extra: 1 })));
});

test.each([
  ['routines', 'name', 'x'.repeat(61)],
  ['routines', 'exercises', []],
  ['routines', 'weekdays', [8]],
  ['customExercises', 'kind', 'unknown'],
  ['customExercises', 'muscles', []],
  ['workoutLogs', 'date', '6 January'],
  ['workoutLogs', 'durationSeconds', -1],
  ['workoutLogs', 'distanceKm', 2001],
  ['workoutLogs', 'kcal', 1.5],
  ['workoutLogs', 'note', 'x'.repeat(5001)],
  ['workoutLogs', 'sets', Array(501).fill({})],
])('%s refuses an invalid %s', (collectionName, field, value) =>
  assertFails(writeDocument(collectionName, { ...VALID_RECORDS[collectionName], [field]: value }))
);
