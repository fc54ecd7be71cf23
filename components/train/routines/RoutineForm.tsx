import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftEditor } from '@/components/train/editor/DraftEditor';
import { useDraftValidation } from '@/components/train/editor/useDraftValidation';
import { useExerciseDraft } from '@/components/train/editor/useExerciseDraft';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { WeekdaysField } from '@/components/ui/WeekdaysField';
import type { RecordDraft } from '@/domain/sync/schemas';
import { createDraftFromPlan, toRoutineExercise } from '@/domain/train/draft';
import { routineFormSchema } from '@/domain/train/forms';
import { routineCollection, type Routine } from '@/domain/train/schemas';
import { applySetDefaults } from '@/domain/train/setDefaults';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';

interface RoutineFormProps {
  title: string;
  routine: RecordDraft<Routine>;
  onSaved(): void;
}

export function RoutineForm({ title, routine, onSaved }: RoutineFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(routineFormSchema, { name: routine.name, weekdays: routine.weekdays });
  const draft = useExerciseDraft('routine', () => createDraftFromPlan(routine.exercises));
  const validateDraft = useDraftValidation();
  const saveRoutine = useSaveRecord(routineCollection);
  const { allowExit } = useDiscardGuard(form.formState.isDirty || draft.isDirty);

  async function submitRoutine(details: Pick<Routine, 'name' | 'weekdays'>): Promise<void> {
    if (!validateDraft(draft.exercises)) return;
    const exercises = draft.exercises.map((exercise) =>
      toRoutineExercise(applySetDefaults(exercise))
    );
    const outcome = await saveRoutine.run({ id: routine.id, ...details, exercises });
    if (!outcome.ok) return;
    allowExit();
    onSaved();
  }

  const footer = (
    <SubmitButton
      action={saveRoutine}
      label={t('common.save')}
      isLoading={form.formState.isSubmitting}
      onPress={form.handleSubmit(submitRoutine, () => showToast(t('train.routines.checkName')))}
    />
  );

  return (
    <Page title={title} actions={null} footer={footer}>
      <FormField control={form.control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('train.name')}
            placeholder={t('train.routines.namePlaceholder')}
          />
        )}
      </FormField>
      <FormField control={form.control} name="weekdays">
        {(field) => (
          <WeekdaysField
            {...field}
            label={t('train.routines.weekdays')}
            hint={t('train.routines.weekdaysHint')}
          />
        )}
      </FormField>
      <DraftEditor exercises={draft.exercises} controller={draft.controller} />
    </Page>
  );
}
