import { round, sum } from 'es-toolkit/math';
import type { UnitSystem } from '@/domain/core/units';

// All weights in this module are in display units.

export interface BarbellSetup {
  barWeight: number;
  plateWeights: number[];
}

export const BAR_WEIGHTS: Record<UnitSystem, number[]> = {
  metric: [20, 15, 10, 0],
  imperial: [45, 35, 25, 0],
};

export const PLATE_WEIGHTS: Record<UnitSystem, number[]> = {
  metric: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5],
  imperial: [55, 45, 35, 25, 10, 5, 2.5, 1.25],
};

export const DEFAULT_BARBELL_SETUPS: Record<UnitSystem, BarbellSetup> = {
  metric: { barWeight: 20, plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
  imperial: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

/** Every plate weight is a multiple of this. */
const WEIGHT_STEP = 0.25;

export interface BarbellLoad {
  /** The plates of one side, heaviest first. */
  plates: number[];
  loadedWeight: number;
  /** Negative when the bar alone is heavier than the target. */
  missingWeight: number;
}

/** Finds the fewest plates for each side weight, since a greedy choice fails with gaps in a set. */
function findPlates(sideWeight: number, plateWeights: number[]): number[] {
  const descendingWeights = [...plateWeights].sort((first, second) => second - first);
  const platesByWeight = new Map<number, number[]>([[0, []]]);
  let closestPlates: number[] = [];

  for (let weight = WEIGHT_STEP; weight <= sideWeight; weight += WEIGHT_STEP) {
    for (const plate of descendingWeights) {
      const otherPlates = platesByWeight.get(weight - plate);
      const bestCount = platesByWeight.get(weight)?.length ?? Infinity;
      if (otherPlates && otherPlates.length + 1 < bestCount) {
        closestPlates = [plate, ...otherPlates];
        platesByWeight.set(weight, closestPlates);
      }
    }
  }
  return closestPlates;
}

/** Returns the heaviest load that does not exceed `targetWeight`. */
export function calculateBarbellLoad(
  targetWeight: number,
  { barWeight, plateWeights }: BarbellSetup
): BarbellLoad {
  const plates = findPlates((targetWeight - barWeight) / 2, plateWeights);
  const loadedWeight = barWeight + 2 * sum(plates);
  return { plates, loadedWeight, missingWeight: round(targetWeight - loadedWeight, 2) };
}
