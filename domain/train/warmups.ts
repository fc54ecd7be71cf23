import { maxBy, uniqBy } from 'es-toolkit/array';
import { toDisplayWeight, toKilograms, type UnitSystem } from '@/domain/core/units';
import type { ResolvedSet } from './setDefaults';

const RAMP = [
  { weightRatio: 0.4, reps: 8 },
  { weightRatio: 0.6, reps: 5 },
  { weightRatio: 0.8, reps: 3 },
];

/** In display units. */
const WEIGHT_STEPS: Record<UnitSystem, number> = { metric: 2.5, imperial: 5 };

interface WarmupSet {
  weightKg: number;
  reps: number;
}

/**
 * Returns warm-up sets that rise towards the heaviest of `sets`, or none if `sets` already has a
 * warm-up. `minimumWeight` is the lightest possible load, such as the bar, in display units.
 */
export function buildWarmupRamp(
  sets: ResolvedSet[],
  units: UnitSystem,
  minimumWeight: number
): WarmupSet[] {
  const heaviestKg = maxBy(sets, ({ values }) => values.weightKg ?? 0)?.values.weightKg;
  if (!heaviestKg || sets.some(({ set }) => set.type === 'warmup')) return [];

  const workingWeight = toDisplayWeight(heaviestKg, units);
  const step = WEIGHT_STEPS[units];
  const ramp = RAMP.map(({ weightRatio, reps }) => {
    const roundedWeight = Math.round((workingWeight * weightRatio) / step) * step;
    return { weight: Math.max(roundedWeight, minimumWeight, step), reps };
  });
  return uniqBy(ramp, ({ weight }) => weight)
    .filter(({ weight }) => weight < workingWeight)
    .map(({ weight, reps }) => ({ weightKg: toKilograms(weight, units), reps }));
}
