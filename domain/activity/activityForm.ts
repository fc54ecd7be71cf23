import { z } from 'zod';
import { HOUR_SECONDS } from '@/domain/core/duration';
import { localDateSchema, localTimeSchema } from '@/domain/core/fields';
import { sportSchema } from '@/domain/core/sports';
import { toLocalDate, toLocalTime, toTimestamp } from '@/domain/core/time';
import type { RecordDraft } from '@/domain/sync/schemas';
import { MAX_LOG_NAME_LENGTH, workoutLogSchema, type WorkoutLog } from '@/domain/train/schemas';
import { buildLogTimes, resolveEditedStart } from './logTimes';

const MAX_DURATION_HOURS = 100;
/** Faster than any sport's average, so that it catches meters typed as kilometers. */
const MAX_SPEED_KM_PER_HOUR = 120;

const logFields = workoutLogSchema.shape;

const activityFieldsSchema = z.object({
  sportType: sportSchema,
  name: z.string().trim().max(MAX_LOG_NAME_LENGTH),
  date: localDateSchema,
  time: localTimeSchema,
  durationSeconds: z.int().min(0).nullable(),
  movingSeconds: z.int().min(0).nullable(),
  distanceKm: z.number().min(0).nullable(),
  kcal: logFields.kcal,
  note: logFields.note,
});
export type ActivityForm = z.infer<typeof activityFieldsSchema>;

function isDistancePlausible(distanceKm: number, durationSeconds: number): boolean {
  const speed = (distanceKm / durationSeconds) * HOUR_SECONDS;
  return speed <= MAX_SPEED_KM_PER_HOUR && logFields.distanceKm.safeParse(distanceKm).success;
}

/** The form's date and time are read in `timeZone`. */
export function createActivityFormSchema(
  timeZone: string,
  getCurrentTime: () => number
): z.ZodType<ActivityForm, ActivityForm> {
  return activityFieldsSchema.superRefine((form, context) => {
    function addIssue(field: keyof ActivityForm, textName: string, limit?: number): void {
      const params = { textKey: `activity.editor.${textName}`, limit };
      context.addIssue({ code: 'custom', path: [field], params });
    }

    const { durationSeconds, movingSeconds, distanceKm } = form;
    const startedAt = toTimestamp(form.date, form.time, timeZone);
    if (startedAt > getCurrentTime()) addIssue('time', 'futureStart');
    if (!durationSeconds) return addIssue('durationSeconds', 'durationRequired');

    if (durationSeconds > MAX_DURATION_HOURS * HOUR_SECONDS) {
      addIssue('durationSeconds', 'durationTooLong', MAX_DURATION_HOURS);
    }
    if (movingSeconds && movingSeconds > durationSeconds) {
      addIssue('movingSeconds', 'movingTimeTooLong');
    }
    if (
      distanceKm !== null &&
      distanceKm > 0 &&
      !isDistancePlausible(distanceKm, durationSeconds)
    ) {
      addIssue('distanceKm', 'implausibleDistance');
    }
  });
}

/** Fills the form from `log`, with `startedAt` in place of the log's own start. */
export function buildActivityForm(
  log: Pick<WorkoutLog, 'sportType'> & Partial<WorkoutLog>,
  startedAt: number,
  timeZone: string
): ActivityForm {
  return {
    sportType: log.sportType,
    name: log.name ?? '',
    date: toLocalDate(startedAt, timeZone),
    time: toLocalTime(startedAt, timeZone),
    durationSeconds: log.durationSeconds ?? null,
    movingSeconds: log.movingSeconds ?? null,
    distanceKm: log.distanceKm ?? null,
    kcal: log.kcal ?? null,
    note: log.note ?? '',
  };
}

/** Applies a validated form to `log`, keeping the fields that the form does not show. */
export function applyActivityForm(
  log: Pick<WorkoutLog, 'id'> & Partial<WorkoutLog>,
  { date, time, ...form }: ActivityForm,
  timeZone: string
): RecordDraft<WorkoutLog> {
  const typedStart = toTimestamp(date, time, timeZone);
  const startedAt = resolveEditedStart(log.startedAt ?? typedStart, typedStart);
  return {
    routineId: null,
    exercises: [],
    sets: [],
    routeOutline: null,
    importId: null,
    ...log,
    ...form,
    ...buildLogTimes(startedAt, form.durationSeconds ?? 0, timeZone),
    name: form.name || null,
  };
}
