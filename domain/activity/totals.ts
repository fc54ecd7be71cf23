import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Exercise, Muscle, PlannedSet, WorkoutLog } from '@/domain/train/schemas';
import { getVolumeKg, listWorkingSets } from './metrics';

const SECONDARY_MUSCLE_SHARE = 0.5;

export interface Totals {
  workoutCount: number;
  durationMin: number;
  distanceKm: number;
  volumeKg: number;
}

export interface MuscleSetCount {
  muscle: Muscle;
  setCount: number;
}

/** A workout has no distance of its own, but its treadmill or rowing sets do. */
export function getLogDistanceKm(log: WorkoutLog): number {
  return log.distanceKm ?? sumBy(log.sets, (set) => set.distanceKm ?? 0);
}

/** Totals the sets of a run, ride or swim. The time is null unless every set has one. */
export function sumCardioSets(
  sets: PlannedSet[]
): Pick<WorkoutLog, 'distanceKm' | 'movingSeconds'> {
  const totalSeconds = sumBy(sets, (set) => set.seconds ?? 0);
  return {
    distanceKm: sumBy(sets, (set) => set.distanceKm ?? 0) || null,
    movingSeconds: sets.every((set) => set.seconds) ? totalSeconds : null,
  };
}

export function sumLogs(logs: WorkoutLog[]): Totals {
  return {
    workoutCount: logs.length,
    durationMin: sumBy(logs, (log) => log.durationMin),
    distanceKm: sumBy(logs, getLogDistanceKm),
    volumeKg: sumBy(logs, (log) => getVolumeKg(log.sets)),
  };
}

/** What one set counts for each of `muscles`, of which the first is the primary one. */
export function listMuscleShares(muscles: Muscle[]): MuscleSetCount[] {
  return muscles.map((muscle, index) => ({
    muscle,
    setCount: index === 0 ? 1 : SECONDARY_MUSCLE_SHARE,
  }));
}

/** Counts working sets, most trained muscle first. A deleted exercise counts as `other`. */
export function countSetsByMuscle(
  logs: WorkoutLog[],
  findExercise: (exerciseId: string) => Exercise | null
): MuscleSetCount[] {
  const exerciseIds = logs.flatMap((log) =>
    listWorkingSets(log.sets).flatMap((set) => log.exercises[set.exerciseIndex]?.exerciseId ?? [])
  );
  const setCounts = new Map<Muscle, number>();
  for (const exerciseId of exerciseIds) {
    const muscles = findExercise(exerciseId)?.muscles ?? ['other'];
    for (const { muscle, setCount } of listMuscleShares(muscles)) {
      setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + setCount);
    }
  }
  const muscleCounts = [...setCounts].map(([muscle, setCount]) => ({ muscle, setCount }));
  return orderBy(muscleCounts, ['setCount'], ['desc']);
}
