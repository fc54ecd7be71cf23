import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { LogStartFields } from '@/components/activity/LogStartFields';
import { DraftEditor } from '@/components/train/editor/DraftEditor';
import { useDraftValidation } from '@/components/train/editor/useDraftValidation';
import { useExerciseDraft } from '@/components/train/editor/useExerciseDraft';
import { DurationField } from '@/components/ui/DurationField';
import { FormField } from '@/components/ui/FormField';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { getLogTimeZone } from '@/domain/activity/logTimes';
import { toLocalDate } from '@/domain/core/time';
import { createLogFormSchema, type LogForm } from '@/domain/train/forms';
import {
  applyLogEdits,
  completeAddedSets,
  createDraftFromLog,
  toLogForm,
} from '@/domain/train/logDraft';
import { workoutLogCollection, type WorkoutLog } from '@/domain/train/schemas';
import { useNow } from '@/hooks/core/useNow';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useLoadableRecord } from '@/hooks/sync/useRecords';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';

function WorkoutLogForm({ log, onSaved }: { log: WorkoutLog; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = getLogTimeZone(log);
  const { control, formState, handleSubmit } = useZodForm(
    createLogFormSchema(log, now),
    toLogForm(log)
  );
  const draft = useExerciseDraft('log', () => createDraftFromLog(log));
  const validateDraft = useDraftValidation();
  const saveLog = useSaveRecord(workoutLogCollection);
  const { allowExit } = useDiscardGuard(formState.isDirty || draft.isDirty);

  async function submitLog(form: LogForm): Promise<void> {
    const exercises = draft.exercises.map(completeAddedSets);
    // Completed sets show a note under any value that they lack.
    draft.controller.applyEdit(() => exercises);
    if (!validateDraft(exercises, createDraftFromLog(log))) return;

    const outcome = await saveLog.run(applyLogEdits(log, form, exercises));
    if (!outcome.ok) return;
    allowExit();
    showToast(t('train.log.saved'));
    onSaved();
  }

  const footer = (
    <SubmitButton
      action={saveLog}
      label={t('common.save')}
      isLoading={formState.isSubmitting}
      onPress={handleSubmit(submitLog, () => showToast(t('train.log.checkDetails')))}
    />
  );

  return (
    <Page title={t('train.log.edit')} actions={null} footer={footer}>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('train.name')}
            placeholder={t(`common.sports.${log.sportType}`)}
          />
        )}
      </FormField>
      <LogStartFields control={control} today={toLocalDate(now, timeZone)} />
      <FormField control={control} name="durationSeconds">
        {(field) => <DurationField {...field} label={t('train.stats.duration')} />}
      </FormField>
      <DraftEditor exercises={draft.exercises} controller={draft.controller} />
      <FormField control={control} name="note">
        {(field) => <TextField {...field} label={t('train.note')} multiline />}
      </FormField>
    </Page>
  );
}

export function WorkoutLogEditorScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutLogEditor'>): ReactNode {
  const { t } = useTranslation();
  const storedLog = useLoadableRecord(workoutLogCollection, route.params.logId);
  return (
    <LoadablePage title={t('train.log.edit')} source={storedLog}>
      {(log) => <WorkoutLogForm key={log.id} log={log} onSaved={navigation.goBack} />}
    </LoadablePage>
  );
}
