import { inRange } from 'es-toolkit/math';
import { FixedOffsetZone } from 'luxon';
import { DEVICE_TIME_ZONE, MINUTE_MS, toDateTime, toLocalDate } from '@/domain/core/time';
import type { WorkoutLog } from '@/domain/train/schemas';

export type LogTimes = Pick<
  WorkoutLog,
  'startedAt' | 'date' | 'utcOffsetMinutes' | 'durationSeconds' | 'durationMin'
>;

/** `timeZone` is where it happened. For an existing log, pass `getLogTimeZone(log)`. */
export function buildLogTimes(
  startedAt: number,
  durationSeconds: number,
  timeZone = DEVICE_TIME_ZONE
): LogTimes {
  return {
    startedAt,
    date: toLocalDate(startedAt, timeZone),
    // Adding zero turns -0, which Firestore stores as a float, into 0.
    utcOffsetMinutes: Math.round(toDateTime(startedAt, timeZone).offset) + 0,
    durationSeconds: Math.round(durationSeconds),
    durationMin: Math.round(durationSeconds / 60),
  };
}

/** Returns a fixed-offset zone, such as `UTC+1`, in which the log shows its original local time. */
export function getLogTimeZone({ utcOffsetMinutes }: Pick<LogTimes, 'utcOffsetMinutes'>): string {
  return FixedOffsetZone.instance(utcOffsetMinutes).name;
}

/** A form has no seconds, so `storedStart` is kept when `typedStart` is in the same minute. */
export function resolveEditedStart(storedStart: number, typedStart: number): number {
  return inRange(storedStart, typedStart, typedStart + MINUTE_MS) ? storedStart : typedStart;
}
