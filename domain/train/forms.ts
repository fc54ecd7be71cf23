import { z } from 'zod';
import { getLogTimeZone, type LogTimes } from '@/domain/activity/logTimes';
import { HOUR_SECONDS } from '@/domain/core/duration';
import { localDateSchema, localTimeSchema } from '@/domain/core/fields';
import { normalizeText } from '@/domain/core/text';
import { toTimestamp } from '@/domain/core/time';
import {
  exerciseNameSchema,
  exerciseSchema,
  MAX_LOG_NAME_LENGTH,
  MAX_MUSCLE_COUNT,
  MUSCLES,
  routineSchema,
  workoutLogSchema,
} from './schemas';

const MAX_WORKOUT_SECONDS = 24 * HOUR_SECONDS;
const DURATION_ISSUE = { params: { textKey: 'train.validation.duration' } };

export const routineFormSchema = routineSchema.pick({ name: true, weekdays: true });

function isValidDuration(seconds: number): boolean {
  return seconds > 0 && seconds <= MAX_WORKOUT_SECONDS;
}

export const durationFormSchema = z.object({
  durationSeconds: z.int().refine(isValidDuration, DURATION_ISSUE),
});

const logFormSchema = z.object({
  durationSeconds: z.int(),
  name: z.string().trim().max(MAX_LOG_NAME_LENGTH),
  note: workoutLogSchema.shape.note,
  date: localDateSchema,
  time: localTimeSchema,
});
export type LogForm = z.infer<typeof logFormSchema>;

/** Accepts the stored duration of `log`, which an import may have left at 0 or above the limit. */
export function createLogFormSchema(log: LogTimes, now: number): typeof logFormSchema {
  const timeZone = getLogTimeZone(log);
  const durationSeconds = z
    .int()
    .refine(
      (seconds) => seconds === log.durationSeconds || isValidDuration(seconds),
      DURATION_ISSUE
    );
  return logFormSchema
    .extend({ durationSeconds })
    .refine(({ date, time }) => toTimestamp(date, time, timeZone) <= now, {
      path: ['time'],
      params: { textKey: 'activity.editor.futureStart' },
    });
}

const exerciseFormSchema = exerciseSchema.pick({ kind: true, equipment: true }).extend({
  name: exerciseNameSchema,
  primaryMuscle: z.enum(MUSCLES),
  otherMuscles: z.array(z.enum(MUSCLES)).max(MAX_MUSCLE_COUNT - 1),
});

export function createExerciseFormSchema(existingNames: string[]): typeof exerciseFormSchema {
  return exerciseFormSchema.refine(
    ({ name }) => !existingNames.map(normalizeText).includes(normalizeText(name)),
    { path: ['name'], params: { textKey: 'train.validation.duplicateName' } }
  );
}
