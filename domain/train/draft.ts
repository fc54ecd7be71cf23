import { pick } from 'es-toolkit/object';
import type { Exercise, ExerciseEntry, ExerciseKind, PlannedSet, RoutineExercise } from './schemas';

export const SET_FIELDS = ['weightKg', 'reps', 'distanceKm', 'seconds'] as const;
export type SetField = (typeof SET_FIELDS)[number];
export type SetValues = Record<SetField, number | null>;

export const BLANK_VALUES: SetValues = {
  weightKg: null,
  reps: null,
  distanceKm: null,
  seconds: null,
};

const FIELDS_BY_KIND: Record<ExerciseKind, SetField[]> = {
  weighted: ['weightKg', 'reps'],
  bodyweight: ['reps'],
  timed: ['seconds'],
  distance: ['distanceKm', 'seconds'],
};

/** A set in an editor. Its own values are the typed ones; NaN is unreadable text. */
export interface DraftSet extends PlannedSet {
  /** Unique within its exercise. */
  key: number;
  rpe: number | null;
  isCompleted: boolean;
  /** What the routine prescribes, in a live workout. */
  plannedValues: SetValues;
}

/** An exercise in the routine editor, the live workout or the log editor. */
export interface DraftExercise extends ExerciseEntry {
  /** Unique within its draft, which may hold the same exercise twice. */
  key: number;
  restSeconds: number;
  fields: SetField[];
  sets: DraftSet[];
}

export type DraftEdit = (exercises: DraftExercise[]) => DraftExercise[];

export interface SetLocation {
  exerciseKey: number;
  setKey: number;
}

export function createDraftSet(key: number, values: Partial<DraftSet> = {}): DraftSet {
  return {
    ...BLANK_VALUES,
    type: 'normal',
    rpe: null,
    isCompleted: false,
    plannedValues: BLANK_VALUES,
    ...values,
    key,
  };
}

/** Returns the fields of `kind`, and any other that `sets` fill, as imported sets may. */
export function listSetFields(kind: ExerciseKind, sets: SetValues[] = []): SetField[] {
  return SET_FIELDS.filter(
    (field) => FIELDS_BY_KIND[kind].includes(field) || sets.some((set) => set[field])
  );
}

export function createExerciseEntry({ id, name, kind }: Exercise): ExerciseEntry {
  return { exerciseId: id, name, kind, note: '', supersetId: null };
}

export function toExerciseEntry(exercise: DraftExercise): ExerciseEntry {
  return {
    ...pick(exercise, ['exerciseId', 'name', 'kind', 'supersetId']),
    note: exercise.note.trim(),
  };
}

export function toPlannedSet(set: PlannedSet): PlannedSet {
  return pick(set, ['type', ...SET_FIELDS]);
}

export function toRoutineExercise(exercise: DraftExercise): RoutineExercise {
  return {
    ...toExerciseEntry(exercise),
    restSeconds: exercise.restSeconds,
    sets: exercise.sets.map(toPlannedSet),
  };
}

export function createDraftFromPlan(plan: RoutineExercise[]): DraftExercise[] {
  return plan.map((exercise, key) => ({
    ...exercise,
    key,
    fields: listSetFields(exercise.kind, exercise.sets),
    sets: exercise.sets.map((set, setKey) => createDraftSet(setKey, set)),
  }));
}

export function listDraftSets(exercises: DraftExercise[]): DraftSet[] {
  return exercises.flatMap((exercise) => exercise.sets);
}

export function hasEnteredValues({ sets, fields }: DraftExercise): boolean {
  return sets.some((set) => fields.some((field) => set[field] !== null));
}
