import { pick } from 'es-toolkit/object';
import {
  SET_FIELDS,
  type DraftExercise,
  type DraftSet,
  type SetField,
  type SetValues,
} from './draft';
import type { PlannedSet } from './schemas';

export interface ResolvedSet {
  set: DraftSet;
  /** Counts from 1, separately for warm-up and working sets. */
  setNumber: number;
  /** The set with the same number in the last workout that had this exercise. */
  previousSet: PlannedSet | null;
  /** What saving the set stores: each typed value, or else its default. */
  values: SetValues;
}

type SetSources = Pick<ResolvedSet, 'set' | 'previousSet'>;

function isWarmup(set: PlannedSet): boolean {
  return set.type === 'warmup';
}

function getTarget({ set, previousSet }: SetSources, field: SetField): number | null {
  return set.plannedValues[field] ?? previousSet?.[field] ?? null;
}

function getDefaultValue(
  sources: SetSources,
  precedingSet: ResolvedSet | undefined,
  field: SetField
): number | null {
  const target = getTarget(sources, field);
  if (!precedingSet) return target;
  // A changed weight carries through straight sets. Missed reps do not lower the next target.
  const isStraightSet = field === 'weightKg' && target === getTarget(precedingSet, field);
  return target === null || isStraightSet ? precedingSet.values[field] : target;
}

/**
 * Gives each blank field of a pending set its default: the planned value, else the value in
 * `previousSets`, else that of the closest preceding set of the same type.
 */
export function resolveSets(
  exercise: DraftExercise,
  previousSets: PlannedSet[] = []
): ResolvedSet[] {
  const resolvedSets: ResolvedSet[] = [];
  for (const set of exercise.sets) {
    const index = resolvedSets.filter((other) => isWarmup(other.set) === isWarmup(set)).length;
    const previousSet =
      previousSets.filter((other) => isWarmup(other) === isWarmup(set))[index] ?? null;
    const precedingSet = resolvedSets.findLast((other) => other.set.type === set.type);

    const values = pick(set, SET_FIELDS);
    for (const field of set.isCompleted ? [] : exercise.fields) {
      values[field] ??= getDefaultValue({ set, previousSet }, precedingSet, field);
    }
    resolvedSets.push({ set, setNumber: index + 1, previousSet, values });
  }
  return resolvedSets;
}

/** Writes the defaults of `resolveSets` into the sets. */
export function applySetDefaults(
  exercise: DraftExercise,
  previousSets: PlannedSet[] = []
): DraftExercise {
  return {
    ...exercise,
    sets: resolveSets(exercise, previousSets).map(({ set, values }) => ({ ...set, ...values })),
  };
}
