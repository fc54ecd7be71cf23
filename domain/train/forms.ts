import { z } from 'zod';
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

export const routineFormSchema = routineSchema.pick({ name: true, weekdays: true });

export const durationFormSchema = z.object({
  durationSeconds: z.int().refine((seconds) => seconds > 0 && seconds <= MAX_WORKOUT_SECONDS, {
    params: { textKey: 'train.validation.duration' },
  }),
});

const logFormSchema = durationFormSchema.extend({
  name: z.string().trim().max(MAX_LOG_NAME_LENGTH),
  note: workoutLogSchema.shape.note,
  date: localDateSchema,
  time: localTimeSchema,
});
export type LogForm = z.infer<typeof logFormSchema>;

/** `timeZone` is the zone in which the form's date and time are read. */
export function createLogFormSchema(timeZone: string, now: number): typeof logFormSchema {
  return logFormSchema.refine(({ date, time }) => toTimestamp(date, time, timeZone) <= now, {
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
