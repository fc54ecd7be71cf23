import { sumBy } from 'es-toolkit/math';
import { exceedsValue } from '@/domain/activity/metrics';
import { toDisplayWeight, toKilograms, type UnitSystem } from '@/domain/core/units';
import type { DraftExercise } from './draft';
import type { LoggedSet, PlannedSet } from './schemas';
import { applySetDefaults } from './setDefaults';

/** In display units. Weights below `lightLimit` take the smaller increment. */
const INCREMENTS = {
  metric: { lightLimit: 20, light: 1, standard: 2.5 },
  imperial: { lightLimit: 25, light: 2.5, standard: 5 },
};

const MAXIMAL_EFFORT_RPE = 9.5;

/** Below this share of the target reps, the last workout trained another rep range. */
const MIN_COMPARABLE_REP_RATIO = 0.7;

interface WeightHint {
  reason: 'targetReached' | 'repsMissed' | 'maximalEffort';
  weightKg: number;
  previousWeightKg: number;
  completedRepCount: number;
  targetRepCount: number;
}

function isMainSet({ type }: PlannedSet): boolean {
  return type === 'normal' || type === 'failure';
}

function getMaxWeight(sets: Pick<PlannedSet, 'weightKg'>[]): number {
  return Math.max(0, ...sets.map((set) => set.weightKg ?? 0));
}

function listHeaviestSets<T extends Pick<PlannedSet, 'weightKg'>>(sets: T[]): T[] {
  const maxWeightKg = getMaxWeight(sets);
  return sets.filter((set) => (set.weightKg ?? 0) === maxWeightKg);
}

function increaseWeight(weightKg: number, units: UnitSystem): number {
  const { lightLimit, light, standard } = INCREMENTS[units];
  const weight = toDisplayWeight(weightKg, units);
  const increasedWeight = weight + (weight < lightLimit ? light : standard);
  // A weight that was logged in the other units has a fraction that nobody can load.
  return toKilograms(Math.round(increasedWeight * 4) / 4, units);
}

/**
 * Suggests more weight when every heaviest set in `previousSets` reached the planned reps, and
 * the same weight otherwise. Returns null when the last workout says nothing about this one.
 */
export function getWeightHint(
  exercise: DraftExercise,
  previousSets: LoggedSet[],
  units: UnitSystem
): WeightHint | null {
  const topSets = listHeaviestSets(previousSets.filter(isMainSet));
  const plannedTopSets = listHeaviestSets(
    exercise.sets.filter(isMainSet).map((set) => set.plannedValues)
  );
  const previousWeightKg = getMaxWeight(topSets);
  if (exercise.kind !== 'weighted' || previousWeightKg === 0) return null;
  if (exceedsValue(getMaxWeight(plannedTopSets), previousWeightKg)) return null;

  const bestReps = Math.max(...topSets.map((set) => set.reps ?? 0));
  const targetReps = plannedTopSets[0]?.reps ?? bestReps;
  if (targetReps === 0 || bestReps < targetReps * MIN_COMPARABLE_REP_RATIO) return null;

  const hint = {
    weightKg: previousWeightKg,
    previousWeightKg,
    completedRepCount: sumBy(topSets, (set) => Math.min(set.reps ?? 0, targetReps)),
    targetRepCount: targetReps * topSets.length,
  };
  if (hint.completedRepCount < hint.targetRepCount) return { ...hint, reason: 'repsMissed' };
  if (topSets.some((set) => (set.rpe ?? 0) >= MAXIMAL_EFFORT_RPE)) {
    return { ...hint, reason: 'maximalEffort' };
  }
  return { ...hint, reason: 'targetReached', weightKg: increaseWeight(previousWeightKg, units) };
}

/** Returns the keys of the pending top sets that `hint` would change. */
export function listHintedSetKeys(
  exercise: DraftExercise,
  previousSets: LoggedSet[],
  hint: WeightHint
): number[] {
  const mainSets = applySetDefaults(exercise, previousSets).sets.filter(isMainSet);
  return listHeaviestSets(mainSets)
    .filter((set) => !set.isCompleted && set.weightKg !== hint.weightKg)
    .map((set) => set.key);
}
