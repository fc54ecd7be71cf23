import { pick } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { suggestedRoutineSchema, type SuggestedRoutine } from '@/domain/coach/schemas';
import { getCatalogueExercise } from '@/domain/train/catalogue';
import { BLANK_VALUES, createExerciseEntry, listSetFields } from '@/domain/train/draft';
import { DEFAULT_REST_SECONDS, truncateRoutineName } from '@/domain/train/routines';
import type { PlannedSet, RoutineExercise } from '@/domain/train/schemas';

export const REFERRAL_MARKER = 'MEDICAL_REFERRAL';

const MAX_REPLY_LENGTH = 4000;

/** Also matches a block that was cut off before its closing fence. */
const FENCED_BLOCK = /```(?:json)?([\s\S]*?)(?:```|$)/gi;

const setValueSchema = z.number().nullable().default(null);

const exerciseOutputSchema = z.object({
  exerciseId: z.string(),
  setCount: z.int().min(1).max(10),
  reps: setValueSchema,
  weightKg: setValueSchema,
  seconds: setValueSchema,
  distanceKm: setValueSchema,
});

const routineOutputSchema = z.object({
  name: z.string().transform(truncateRoutineName),
  exercises: z.array(exerciseOutputSchema).max(15),
});

interface ModelOutput {
  text: string;
  routine: SuggestedRoutine | null;
  hasInvalidRoutine: boolean;
}

function buildRoutineExercise(output: z.infer<typeof exerciseOutputSchema>): RoutineExercise {
  const exercise = getCatalogueExercise(output.exerciseId);
  const values = pick(output, listSetFields(exercise.kind));
  const set: PlannedSet = { type: 'normal', ...BLANK_VALUES, ...values };
  return {
    ...createExerciseEntry(exercise),
    restSeconds: DEFAULT_REST_SECONDS,
    sets: Array.from({ length: output.setCount }, () => set),
  };
}

function parseRoutine(json: string): SuggestedRoutine {
  const { name, exercises } = routineOutputSchema.parse(JSON.parse(json));
  return suggestedRoutineSchema.parse({ name, exercises: exercises.map(buildRoutineExercise) });
}

/** Separates the text of `output` from its routine, which is kept only if all of it is valid. */
export function parseModelOutput(output: string): ModelOutput {
  const text = output.replace(FENCED_BLOCK, '').trim().slice(0, MAX_REPLY_LENGTH);
  const [block] = output.matchAll(FENCED_BLOCK);
  if (!block) return { text, routine: null, hasInvalidRoutine: false };

  const [, routine] = attempt(() => parseRoutine(block[1] ?? ''));
  return { text, routine, hasInvalidRoutine: routine === null };
}
