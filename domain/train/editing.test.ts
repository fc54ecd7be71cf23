import fc from 'fast-check';
import { buildActiveWorkout, buildStraightSets, completePlannedSet } from '@/test/support/workouts';
import { findCatalogueExercise } from './catalogue';
import {
  addExercise,
  addSet,
  addWarmupSet,
  moveExercise,
  moveSet,
  removeExercise,
  removeSet,
  replaceExercise,
  replaceRemainingSets,
  restoreSet,
  updateSet,
} from './editing';
import {
  getSupersetLetter,
  leaveSuperset,
  linkWithNextExercise,
  listSupersetMembers,
} from './supersets';

const workout = buildActiveWorkout([
  buildStraightSets('bench-press-barbell', 3, { weightKg: 80, reps: 5 }),
  buildStraightSets('pull-up', 2, { reps: 8 }),
  buildStraightSets('plank', 1, { seconds: 60 }),
]);
const { exercises } = workout;
const dumbbellPress = findCatalogueExercise('bench-press-dumbbell');
const FIRST_SET = { exerciseKey: 0, setKey: 0 };

function applyEdits(edits) {
  return edits.reduce((draft, edit) => edit(draft), exercises);
}

function listKeys(items) {
  return items.map((item) => item.key);
}

test('updating a set keeps every other exercise and set by reference', () => {
  const draft = updateSet(FIRST_SET, { isCompleted: true })(exercises);

  expect(draft[1]).toBe(exercises[1]);
  expect(draft[0].sets[1]).toBe(exercises[0].sets[1]);
});

test('an added exercise repeats the set types of its last performance', () => {
  const [exercise] = addExercise(dumbbellPress, [{ type: 'warmup' }, { type: 'normal' }], 90)([]);

  expect(exercise.sets.map((set) => set.type)).toEqual(['warmup', 'normal']);
});

test.each([
  ['squat-barbell', ['weightKg', 'reps']],
  ['pull-up', ['reps']],
  ['plank', ['seconds']],
  ['running', ['distanceKm', 'seconds']],
])('%s has the fields of its kind', (exerciseId, expectedFields) => {
  const [exercise] = addExercise(findCatalogueExercise(exerciseId), [], 90)([]);

  expect(exercise.fields).toEqual(expectedFields);
});

test('warm-up sets are inserted in order before the working sets', () => {
  const [exercise] = applyEdits([addWarmupSet(0), addWarmupSet(0)]);

  expect(listKeys(exercise.sets)).toEqual([3, 4, 0, 1, 2]);
});

test.each([
  [0, 1, [1, 0, 2]],
  [2, -1, [0, 2, 1]],
  [0, -1, [0, 1, 2]],
  [2, 1, [0, 1, 2]],
])('moving exercise %d by %d gives the order %j', (exerciseKey, offset, expectedKeys) => {
  expect(listKeys(moveExercise(exerciseKey, offset)(exercises))).toEqual(expectedKeys);
});

test('restoring a removed set returns it to its index', () => {
  const removedSet = { ...exercises[0].sets[0], reps: 7 };

  const [exercise] = applyEdits([removeSet(FIRST_SET), restoreSet(0, removedSet, 0)]);

  expect(exercise.sets.map((set) => set.reps)).toEqual([7, null, null]);
});

describe('replacing an exercise', () => {
  const partlyCompleted = completePlannedSet(workout, 0, 0).exercises;

  test('keeps the planned reps and drops the planned weight', () => {
    const [exercise] = replaceRemainingSets(0, dumbbellPress)(exercises);

    expect(exercise.sets[0].plannedValues).toMatchObject({ weightKg: null, reps: 5 });
  });

  test('drops a weight that was typed into a pending set', () => {
    const [exercise] = applyEdits([
      updateSet(FIRST_SET, { weightKg: 85 }),
      replaceRemainingSets(0, dumbbellPress),
    ]);

    expect(exercise.sets[0].weightKg).toBeNull();
  });

  test('leaves the completed sets with the original exercise', () => {
    const [original, replacement] = replaceRemainingSets(0, dumbbellPress)(partlyCompleted);

    expect(original).toMatchObject({ exerciseId: 'bench-press-barbell', sets: [{ weightKg: 80 }] });
    expect(replacement.exerciseId).toBe('bench-press-dumbbell');
    expect(replacement.sets).toHaveLength(2);
  });

  test('with one of another kind loses no logged value', () => {
    const [exercise] = replaceExercise(0, findCatalogueExercise('push-up'))(partlyCompleted);

    expect(exercise.sets[0]).toMatchObject({ weightKg: 80, reps: 5 });
  });
});

describe('supersets', () => {
  function listLetters(draft) {
    return draft.map((exercise) => getSupersetLetter(draft, exercise));
  }

  test('linking twice forms one superset of three', () => {
    const draft = applyEdits([linkWithNextExercise(0), linkWithNextExercise(1)]);

    expect(listLetters(draft)).toEqual(['A', 'A', 'A']);
  });

  test('removing one of two members dissolves the superset', () => {
    const draft = applyEdits([linkWithNextExercise(0), removeExercise(1)]);

    expect(listLetters(draft)).toEqual([null, null]);
  });
});

describe('after any sequence of edits', () => {
  const arbitraryEdit = fc
    .record({ exerciseKey: fc.nat(4), setKey: fc.nat(4) })
    .chain((location) =>
      fc.constantFrom(
        addExercise(dumbbellPress, [], 90),
        addSet(location.exerciseKey),
        addWarmupSet(location.exerciseKey),
        leaveSuperset(location.exerciseKey),
        linkWithNextExercise(location.exerciseKey),
        moveExercise(location.exerciseKey, 1),
        moveSet(location, -1),
        removeExercise(location.exerciseKey),
        removeSet(location),
        replaceRemainingSets(location.exerciseKey, dumbbellPress),
        restoreSet(location.exerciseKey, exercises[0].sets[0], location.setKey),
        updateSet(location, { isCompleted: true })
      )
    );
  const arbitraryDraft = fc.array(arbitraryEdit, { minLength: 10, maxLength: 30 }).map(applyEdits);

  function assertForAnyDraft(assertion) {
    fc.assert(fc.property(arbitraryDraft, assertion), { seed: 1 });
  }

  test('keys are unique', () => {
    assertForAnyDraft((draft) => {
      for (const items of [draft, ...draft.map((exercise) => exercise.sets)]) {
        expect(new Set(listKeys(items)).size).toBe(items.length);
      }
    });
  });

  test('every superset has at least two members', () => {
    assertForAnyDraft((draft) => {
      for (const exercise of draft.filter(({ supersetId }) => supersetId !== null)) {
        expect(listSupersetMembers(draft, exercise).length).toBeGreaterThan(1);
      }
    });
  });
});
