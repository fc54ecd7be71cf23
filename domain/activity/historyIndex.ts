import { sortBy, uniqBy } from 'es-toolkit/array';
import type { ExerciseEntry, LoggedSet, WorkoutLog } from '@/domain/train/schemas';
import { memoizeOnLogs } from './memoizeOnLogs';
import {
  exceedsValue,
  measureSets,
  METRICS_BY_KIND,
  type Measurement,
  type Metric,
} from './metrics';

/** What one log holds for one exercise. */
export interface Performance {
  log: WorkoutLog;
  exercise: ExerciseEntry;
  /** In their order, including warm-up sets. */
  sets: LoggedSet[];
}

export interface PersonalRecord extends Measurement<LoggedSet> {
  metric: Metric;
  performance: Performance;
}

/** Each lookup takes constant time, and returns the same value until a log changes. */
export interface HistoryIndex {
  /** Newest first. */
  listPerformances(exerciseId: string): Performance[];
  findLastPerformance(exerciseId: string): Performance | null;
  /** The standing record of each metric. */
  listExerciseRecords(exerciseId: string): PersonalRecord[];
  /** The records that a log broke at its time. A first performance breaks none. */
  listLogRecords(logId: string): PersonalRecord[];
}

interface ExerciseHistory {
  performances: Performance[];
  records: PersonalRecord[];
}

const EMPTY_LIST: never[] = [];

/** An exercise that occurs twice in a log is one performance. */
function listLogPerformances(log: WorkoutLog): Performance[] {
  return uniqBy(log.exercises, (exercise) => exercise.exerciseId).flatMap((exercise) => {
    const sets = log.sets.filter(
      (set) => log.exercises[set.exerciseIndex]?.exerciseId === exercise.exerciseId
    );
    return sets.length > 0 ? { log, exercise, sets } : [];
  });
}

export function beatsRecord(value: number, record: PersonalRecord): boolean {
  return exceedsValue(value, record.value);
}

/** Updates `records` in place, and returns those that `performance` broke. */
function updateRecords(records: PersonalRecord[], performance: Performance): PersonalRecord[] {
  const brokenRecords: PersonalRecord[] = [];
  for (const metric of METRICS_BY_KIND[performance.exercise.kind]) {
    const measurement = measureSets(metric, performance.sets);
    if (!measurement) continue;

    const record = { value: measurement.value, set: measurement.set, metric, performance };
    const previousRecord = records.find((candidate) => candidate.metric === metric);
    if (!previousRecord) {
      records.push(record);
    } else if (beatsRecord(record.value, previousRecord)) {
      records[records.indexOf(previousRecord)] = record;
      brokenRecords.push(record);
    }
  }
  return brokenRecords;
}

function buildHistoryIndex(logs: WorkoutLog[]): HistoryIndex {
  const histories = new Map<string, ExerciseHistory>();
  const recordsByLogId = new Map<string, PersonalRecord[]>();

  for (const log of sortBy(logs, ['startedAt', 'id'])) {
    const logRecords: PersonalRecord[] = [];
    for (const performance of listLogPerformances(log)) {
      const { exerciseId } = performance.exercise;
      const history = histories.get(exerciseId) ?? { performances: [], records: [] };
      histories.set(exerciseId, history);
      history.performances.push(performance);
      logRecords.push(...updateRecords(history.records, performance));
    }
    recordsByLogId.set(log.id, logRecords);
  }
  histories.forEach(({ performances }) => performances.reverse());

  return {
    listPerformances: (exerciseId) => histories.get(exerciseId)?.performances ?? EMPTY_LIST,
    findLastPerformance: (exerciseId) => histories.get(exerciseId)?.performances[0] ?? null,
    listExerciseRecords: (exerciseId) => histories.get(exerciseId)?.records ?? EMPTY_LIST,
    listLogRecords: (logId) => recordsByLogId.get(logId) ?? EMPTY_LIST,
  };
}

export const getHistoryIndex = memoizeOnLogs(buildHistoryIndex);
