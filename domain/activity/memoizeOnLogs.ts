import type { WorkoutLog } from '@/domain/train/schemas';

/** Caches the result of `compute` for as long as the same array of logs is in use. */
export function memoizeOnLogs<Result>(
  compute: (logs: WorkoutLog[]) => Result
): (logs: WorkoutLog[]) => Result {
  const results = new WeakMap<WorkoutLog[], Result>();
  return (logs) => {
    const result = results.get(logs) ?? compute(logs);
    results.set(logs, result);
    return result;
  };
}
