import { orderBy } from 'es-toolkit/array';
import type { Performance } from './historyIndex';
import {
  exceedsValue,
  listWorkingSets,
  MAX_ESTIMATE_REPS,
  measureSets,
  type Metric,
} from './metrics';

interface RepRecord {
  reps: number;
  weightKg: number;
  performance: Performance;
}

/** Returns the value of `metric` in each of `performances` (newest first), oldest first. */
export function listMetricValues(
  performances: Performance[],
  metric: Metric
): { date: string; value: number }[] {
  return performances
    .flatMap(({ log, sets }) => {
      const measurement = measureSets(metric, sets);
      return measurement ? { date: log.date, value: measurement.value } : [];
    })
    .reverse();
}

/** Returns the sets that no other set matches in both weight and repetitions, heaviest first. */
export function listRepRecords(performances: Performance[]): RepRecord[] {
  const weightedPerformances = performances.filter(({ exercise }) => exercise.kind === 'weighted');
  const lifts = weightedPerformances.flatMap((performance) =>
    listWorkingSets(performance.sets).flatMap(({ reps, weightKg }) =>
      reps && weightKg && reps <= MAX_ESTIMATE_REPS ? { reps, weightKg, performance } : []
    )
  );
  const orderedLifts = orderBy(
    lifts,
    ['weightKg', 'reps', ({ performance }) => performance.log.startedAt],
    ['desc', 'desc', 'asc']
  );

  const records: RepRecord[] = [];
  for (const lift of orderedLifts) {
    const previousRecord = records.at(-1);
    if (previousRecord && lift.reps <= previousRecord.reps) continue;
    if (previousRecord && !exceedsValue(previousRecord.weightKg, lift.weightKg)) records.pop();
    records.push(lift);
  }
  return records;
}
