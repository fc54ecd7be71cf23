import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  applyActivityForm,
  buildActivityForm,
  createActivityFormSchema,
  type ActivityForm,
} from '@/domain/activity/activityForm';
import { getLogTimeZone } from '@/domain/activity/logTimes';
import { localDateSchema } from '@/domain/core/fields';
import { DEVICE_TIME_ZONE, toLocalDate } from '@/domain/core/time';
import { workoutLogCollection, type WorkoutLog } from '@/domain/train/schemas';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useNow } from '@/hooks/core/useNow';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useRecord } from '@/hooks/sync/useRecords';
import { saveRecords } from '@/store/records';
import { createId } from '@/utility/createId';
import { useTimeline } from './useTimeline';

export interface ActivityFormOptions {
  /** The log to edit. Without it, the form creates a log. */
  log?: WorkoutLog;
  /** A log whose values a new log starts with. */
  templateLogId?: string;
  /** The initial date of a new log. */
  date?: string;
}

interface ActivityFormState {
  form: UseFormReturn<ActivityForm, unknown, ActivityForm>;
  /** In the zone of the log. */
  today: string;
  saveActivity: Action<ActivityForm, void>;
}

export function useActivityForm({
  log,
  templateLogId,
  date,
}: ActivityFormOptions): ActivityFormState {
  const now = useNow();
  // The ID is fixed when the form opens, so that a double tap on Save stores one log.
  const [newLogId] = useState(createId);
  const template = useRecord(workoutLogCollection, templateLogId);
  const recentSport = useTimeline().data?.sports.find((sport) => sport !== 'strength');
  const timeZone = log ? getLogTimeZone(log) : DEVICE_TIME_ZONE;
  const today = toLocalDate(now, timeZone);

  function buildInitialValues(): ActivityForm {
    if (log) return buildActivityForm(log, log.startedAt, timeZone);
    return {
      ...buildActivityForm(template ?? { sportType: recentSport ?? 'running' }, now, timeZone),
      date: localDateSchema.catch(today).parse(date),
      movingSeconds: null,
      note: '',
    };
  }

  const form = useZodForm(createActivityFormSchema(timeZone, Date.now), buildInitialValues());
  const saveActivity = useAction((values: ActivityForm) =>
    saveRecords(workoutLogCollection, [
      applyActivityForm(log ?? { id: newLogId }, values, timeZone),
    ])
  );
  return { form, today, saveActivity };
}
