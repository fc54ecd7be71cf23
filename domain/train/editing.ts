import { partition, takeWhile, without } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import {
  BLANK_VALUES,
  createDraftSet,
  createExerciseEntry,
  listSetFields,
  type DraftEdit,
  type DraftExercise,
  type DraftSet,
  type SetLocation,
  type SetValues,
} from './draft';
import {
  MAX_EXERCISE_SET_COUNT,
  type Exercise,
  type ExerciseKind,
  type PlannedSet,
} from './schemas';
import { dissolveSingleSupersets } from './supersets';

// Each function returns the untouched exercises and sets by reference, so they do not re-render.

const DEFAULT_SET_COUNT = 3;

function getNextKey(items: { key: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.key)) + 1;
}

function insertItem<T>(items: T[], item: T, index: number): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function moveItem<T extends { key: number }>(items: T[], key: number, offset: number): T[] {
  const item = items.find((candidate) => candidate.key === key);
  if (!item) return items;
  return insertItem(without(items, item), item, Math.max(0, items.indexOf(item) + offset));
}

function editSets(exerciseKey: number, mapSets: (sets: DraftSet[]) => DraftSet[]): DraftEdit {
  return (exercises) =>
    exercises.map((exercise) =>
      exercise.key === exerciseKey ? { ...exercise, sets: mapSets(exercise.sets) } : exercise
    );
}

function createInitialSets(kind: ExerciseKind, previousSets: PlannedSet[]): DraftSet[] {
  if (previousSets.length === 0) {
    return range(kind === 'distance' ? 1 : DEFAULT_SET_COUNT).map((key) => createDraftSet(key));
  }
  return previousSets
    .slice(0, MAX_EXERCISE_SET_COUNT)
    .map(({ type }, key) => createDraftSet(key, { type }));
}

/** Appends `exercise` with blank sets, whose count and types follow `previousSets`. */
export function addExercise(
  exercise: Exercise,
  previousSets: PlannedSet[],
  restSeconds: number
): DraftEdit {
  return (exercises) => [
    ...exercises,
    {
      ...createExerciseEntry(exercise),
      key: getNextKey(exercises),
      restSeconds,
      fields: listSetFields(exercise.kind),
      sets: createInitialSets(exercise.kind, previousSets),
    },
  ];
}

export function updateExercise(exerciseKey: number, changes: Partial<DraftExercise>): DraftEdit {
  return (exercises) =>
    exercises.map((exercise) =>
      exercise.key === exerciseKey ? { ...exercise, ...changes } : exercise
    );
}

export function moveExercise(exerciseKey: number, offset: number): DraftEdit {
  return (exercises) => moveItem(exercises, exerciseKey, offset);
}

export function removeExercise(exerciseKey: number): DraftEdit {
  return (exercises) => dissolveSingleSupersets(exercises.filter(({ key }) => key !== exerciseKey));
}

/** Keeps the set types, every logged value, and other values that the new kind has a field for. */
function convertExercise(exercise: DraftExercise, replacement: Exercise): DraftExercise {
  const completedSets = exercise.sets.filter((set) => set.isCompleted);
  const fields = listSetFields(replacement.kind, completedSets);
  return {
    ...exercise,
    exerciseId: replacement.id,
    name: replacement.name,
    kind: replacement.kind,
    fields,
    sets: exercise.sets.map((set) => ({
      ...set,
      ...BLANK_VALUES,
      ...pick(set, fields),
      // A weight that has not been lifted yet was chosen for the replaced exercise.
      ...(!set.isCompleted && { weightKg: null }),
      plannedValues: { ...BLANK_VALUES, ...pick(set.plannedValues, fields), weightKg: null },
    })),
  };
}

export function replaceExercise(exerciseKey: number, replacement: Exercise): DraftEdit {
  return (exercises) =>
    exercises.map((exercise) =>
      exercise.key === exerciseKey ? convertExercise(exercise, replacement) : exercise
    );
}

/** Like `replaceExercise`, but a partly completed exercise keeps its completed sets. */
export function replaceRemainingSets(exerciseKey: number, replacement: Exercise): DraftEdit {
  return (exercises) =>
    exercises.flatMap((exercise) => {
      if (exercise.key !== exerciseKey) return exercise;
      const [completedSets, pendingSets] = partition(exercise.sets, (set) => set.isCompleted);
      if (completedSets.length === 0 || pendingSets.length === 0) {
        return convertExercise(exercise, replacement);
      }
      const remainder = { ...exercise, key: getNextKey(exercises), note: '', sets: pendingSets };
      return [{ ...exercise, sets: completedSets }, convertExercise(remainder, replacement)];
    });
}

export function addSet(exerciseKey: number): DraftEdit {
  return editSets(exerciseKey, (sets) => [...sets, createDraftSet(getNextKey(sets))]);
}

/** Inserts a warm-up set before the first working set. */
export function addWarmupSet(exerciseKey: number, values: Partial<SetValues> = {}): DraftEdit {
  return editSets(exerciseKey, (sets) => {
    const index = takeWhile(sets, (set) => set.type === 'warmup').length;
    const warmupSet = createDraftSet(getNextKey(sets), { ...values, type: 'warmup' });
    return insertItem(sets, warmupSet, index);
  });
}

export function updateSet(
  { exerciseKey, setKey }: SetLocation,
  changes: Partial<DraftSet>
): DraftEdit {
  return editSets(exerciseKey, (sets) =>
    sets.map((set) => (set.key === setKey ? { ...set, ...changes } : set))
  );
}

export function moveSet({ exerciseKey, setKey }: SetLocation, offset: number): DraftEdit {
  return editSets(exerciseKey, (sets) => moveItem(sets, setKey, offset));
}

export function removeSet({ exerciseKey, setKey }: SetLocation): DraftEdit {
  return editSets(exerciseKey, (sets) => sets.filter((set) => set.key !== setKey));
}

/** Undoes `removeSet`. */
export function restoreSet(exerciseKey: number, set: DraftSet, index: number): DraftEdit {
  return editSets(exerciseKey, (sets) =>
    insertItem(sets, { ...set, key: getNextKey(sets) }, index)
  );
}
