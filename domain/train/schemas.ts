import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import {
  idSchema,
  localDateSchema,
  nameSchema,
  timestampSchema,
  weekdaySchema,
} from '@/domain/core/fields';
import { sportSchema } from '@/domain/core/sports';
import { syncedRecordSchema } from '@/domain/sync/schemas';

export const EXERCISE_KINDS = ['weighted', 'bodyweight', 'timed', 'distance'] as const;
export type ExerciseKind = (typeof EXERCISE_KINDS)[number];

export const MUSCLES = [
  'chest',
  'lats',
  'upperBack',
  'lowerBack',
  'traps',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'quadriceps',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'fullBody',
  'cardio',
  'other',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'none',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const SET_TYPES = ['normal', 'warmup', 'drop', 'failure'] as const;
export type SetType = (typeof SET_TYPES)[number];

export const MAX_EXERCISE_COUNT = 100;
export const MAX_SET_COUNT = 500;
export const MAX_EXERCISE_SET_COUNT = 50;
export const MAX_ROUTINE_NAME_LENGTH = 60;
export const MAX_LOG_NAME_LENGTH = 200;
export const MAX_MUSCLE_COUNT = 6;
export const MAX_NOTE_LENGTH = 5000;
const MAX_DURATION_SECONDS = 60 * 24 * 3600;

export const exerciseNameSchema = z.string().trim().min(1).max(100);
const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);
const secondsSchema = z.int().min(0).max(MAX_DURATION_SECONDS);
const distanceKmSchema = z.number().min(0).max(2000);

export const exerciseSchema = z.object({
  id: idSchema,
  name: exerciseNameSchema,
  kind: z.enum(EXERCISE_KINDS),
  /** The first is the primary muscle. */
  muscles: z.array(z.enum(MUSCLES)).min(1).max(MAX_MUSCLE_COUNT),
  equipment: z.enum(EQUIPMENT),
});
export type Exercise = z.infer<typeof exerciseSchema>;

const customExerciseSchema = syncedRecordSchema.extend(exerciseSchema.shape);
export type CustomExercise = z.infer<typeof customExerciseSchema>;
export const customExerciseCollection = defineCollection('customExercises', customExerciseSchema);

const plannedSetSchema = z.object({
  type: z.enum(SET_TYPES),
  reps: z.int().min(0).max(5000).nullable(),
  weightKg: z.number().min(0).max(1500).nullable(),
  seconds: secondsSchema.nullable(),
  distanceKm: distanceKmSchema.nullable(),
});
export type PlannedSet = z.infer<typeof plannedSetSchema>;

/** An exercise as used in a routine or log. It stays readable if a custom exercise is deleted. */
export const exerciseEntrySchema = z.object({
  exerciseId: idSchema,
  name: exerciseNameSchema,
  kind: z.enum(EXERCISE_KINDS),
  note: noteSchema,
  /** Entries with the same number form a superset. */
  supersetId: z.int().min(0).nullable(),
});
export type ExerciseEntry = z.infer<typeof exerciseEntrySchema>;

export const routineExerciseSchema = exerciseEntrySchema.extend({
  restSeconds: z.int().min(0).max(3600),
  sets: z.array(plannedSetSchema).min(1).max(MAX_EXERCISE_SET_COUNT),
});
export type RoutineExercise = z.infer<typeof routineExerciseSchema>;

export const routineSchema = syncedRecordSchema.extend({
  name: nameSchema,
  exercises: z.array(routineExerciseSchema).min(1).max(MAX_EXERCISE_COUNT),
  weekdays: z.array(weekdaySchema).max(7),
});
export type Routine = z.infer<typeof routineSchema>;
export const routineCollection = defineCollection('routines', routineSchema);

export const loggedSetSchema = plannedSetSchema.extend({
  /** An index into the log's `exercises`. */
  exerciseIndex: z.int().min(0),
  rpe: z.number().min(1).max(10).nullable(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

/** A finished workout, or an activity in any sport, which has no sets. */
export const workoutLogSchema = syncedRecordSchema.extend({
  /** Null shows the name of the sport. */
  name: z.string().trim().min(1).max(MAX_LOG_NAME_LENGTH).nullable(),
  sportType: sportSchema,
  routineId: idSchema.nullable(),
  startedAt: timestampSchema,
  /** The date and UTC offset where it happened, so that travel does not move it. */
  date: localDateSchema,
  utcOffsetMinutes: z.int().min(-840).max(840),
  durationSeconds: secondsSchema,
  /** `durationSeconds` rounded to minutes. */
  durationMin: z.int().min(0),
  movingSeconds: secondsSchema.nullable(),
  distanceKm: distanceKmSchema.nullable(),
  kcal: z.int().min(0).max(30_000).nullable(),
  note: noteSchema,
  exercises: z.array(exerciseEntrySchema).max(MAX_EXERCISE_COUNT),
  sets: z.array(loggedSetSchema).max(MAX_SET_COUNT),
  /** The outline of a GPS track as SVG polyline points in a 100 × 100 box, without its location. */
  routeOutline: z.string().max(4000).nullable(),
  /** Groups the logs of one import, so that it can be undone. */
  importId: idSchema.nullable(),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;
export const workoutLogCollection = defineCollection('workoutLogs', workoutLogSchema);
