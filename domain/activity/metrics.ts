import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ExerciseKind, PlannedSet } from '@/domain/train/schemas';

/** Above this, repetitions say little about maximal strength. */
export const MAX_ESTIMATE_REPS = 15;

/** 115 lb and 52.16 kg differ by less than this ratio, and are the same weight. */
const MIN_IMPROVEMENT_RATIO = 1.0002;

export type Quantity = 'weight' | 'estimatedWeight' | 'volume' | 'reps' | 'duration' | 'distance';

interface MetricDefinition {
  quantity: Quantity;
  /** Whether a workout is measured by its best set or by the total of its sets. */
  aggregate: 'max' | 'sum';
  measureSet(set: PlannedSet): number | null;
}

/** Like `value > baseline`, but ignores a difference that comes from rounding in other units. */
export function exceedsValue(value: number, baseline: number): boolean {
  return value > baseline * MIN_IMPROVEMENT_RATIO;
}

/** Uses Epley's formula. Returns null for a set without weight or with too many repetitions. */
export function estimateOneRepMax({ weightKg, reps }: PlannedSet): number | null {
  if (!weightKg || !reps || reps > MAX_ESTIMATE_REPS) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

/** In a live workout a field is NaN while its text is unreadable. */
function getSetVolumeKg({ weightKg, reps }: PlannedSet): number {
  return (weightKg || 0) * (reps || 0);
}

/** A weight without repetitions, time or distance is a failed attempt. */
function getLiftedWeightKg({ weightKg, reps, seconds, distanceKm }: PlannedSet): number | null {
  return reps || seconds || distanceKm ? weightKg : null;
}

export const METRICS = {
  oneRepMax: { quantity: 'estimatedWeight', aggregate: 'max', measureSet: estimateOneRepMax },
  maxWeight: { quantity: 'weight', aggregate: 'max', measureSet: getLiftedWeightKg },
  setVolume: { quantity: 'volume', aggregate: 'max', measureSet: getSetVolumeKg },
  totalVolume: { quantity: 'volume', aggregate: 'sum', measureSet: getSetVolumeKg },
  maxReps: { quantity: 'reps', aggregate: 'max', measureSet: (set) => set.reps },
  totalReps: { quantity: 'reps', aggregate: 'sum', measureSet: (set) => set.reps },
  maxDuration: { quantity: 'duration', aggregate: 'max', measureSet: (set) => set.seconds },
  totalDuration: { quantity: 'duration', aggregate: 'sum', measureSet: (set) => set.seconds },
  maxDistance: { quantity: 'distance', aggregate: 'max', measureSet: (set) => set.distanceKm },
} satisfies Record<string, MetricDefinition>;

export type Metric = keyof typeof METRICS;

/** The metrics that have records and a chart, in order of priority. */
export const METRICS_BY_KIND: Record<ExerciseKind, Metric[]> = {
  weighted: ['oneRepMax', 'maxWeight', 'setVolume', 'totalVolume'],
  bodyweight: ['maxReps', 'totalReps'],
  timed: ['maxDuration', 'totalDuration'],
  distance: ['maxDistance', 'maxDuration'],
};

export interface Measurement<Set extends PlannedSet> {
  value: number;
  /** The set that achieved `value`, or null for a total. */
  set: Set | null;
}

/** Warm-up sets count toward no record, volume or set count. */
export function listWorkingSets<Set extends PlannedSet>(sets: Set[]): Set[] {
  return sets.filter((set) => set.type !== 'warmup');
}

export function getVolumeKg(sets: PlannedSet[]): number {
  return sumBy(listWorkingSets(sets), getSetVolumeKg);
}

/** Returns null when no working set has a value for `metric`. */
export function measureSets<Set extends PlannedSet>(
  metric: Metric,
  sets: Set[]
): Measurement<Set> | null {
  const { aggregate, measureSet } = METRICS[metric];
  const getValue = (set: Set): number => measureSet(set) ?? 0;
  const workingSets = listWorkingSets(sets);
  const bestSet = maxBy(workingSets, getValue);
  if (!bestSet || getValue(bestSet) === 0) return null;
  return aggregate === 'sum'
    ? { value: sumBy(workingSets, getValue), set: null }
    : { value: getValue(bestSet), set: bestSet };
}
