import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { newClassSchema, publishClassContract, type NewClass } from '@/domain/catalogue/contracts';
import { planClass, suggestNewClass } from '@/domain/catalogue/planClass';
import type { Activity, Session } from '@/domain/catalogue/schemas';
import { useClub } from '@/hooks/business/useClub';
import type { ClassResources } from '@/hooks/catalogue/useClassResources';
import { useCallable } from '@/hooks/core/useAction';
import { useNow } from '@/hooks/core/useNow';
import { useZodForm } from '@/hooks/core/useZodForm';
import { describeActivity } from './describeItems';
import { RecurrenceFields } from './RecurrenceFields';
import { SessionFields } from './SessionFields';

interface NewClassFormProps {
  resources: ClassResources;
  initialActivity: Activity;
  initialDate: string | undefined;
  onPublished(firstDate: string): void;
}

export function NewClassForm({
  resources,
  initialActivity,
  initialDate,
  onPublished,
}: NewClassFormProps): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const now = useNow();
  const form = useZodForm(
    newClassSchema,
    suggestNewClass(initialActivity, initialDate, business.timeZone, now)
  );
  const values = useWatch({ control: form.control });
  const publishing = useCallable(publishClassContract);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const activityOptions = resources.activities.map((activity) => ({
    value: activity.id,
    label: activity.name,
    description: describeActivity(activity),
  }));

  function findActivity(activityId: string): Activity {
    return resources.activities.find(({ id }) => id === activityId) ?? initialActivity;
  }

  function selectActivity(activityId: string): void {
    const { durationMin, capacity } = findActivity(activityId);
    form.setValue('activityId', activityId);
    form.setValue('durationMin', durationMin, { shouldValidate: true });
    form.setValue('capacity', capacity, { shouldValidate: true });
  }

  function previewSessions(): Session[] {
    const { data: newClass } = newClassSchema.safeParse(values);
    // Only the overlap warning needs the preview, and time zone arithmetic is slow on a phone.
    if (!newClass?.instructorId) return [];
    const request = { ...newClass, id: 'preview', instructorName: null };
    return planClass(request, findActivity(newClass.activityId), business, now).sessions;
  }

  async function publishClass(newClass: NewClass): Promise<void> {
    const outcome = await publishing.run({ ...newClass, businessId: business.id });
    if (!outcome.ok) return;
    allowExit();
    onPublished(outcome.data.firstDate);
    showToast(t('catalogue.editor.published', { count: outcome.data.sessionCount }));
  }

  return (
    <Page
      title={t('catalogue.editor.new')}
      actions={null}
      footer={
        <SubmitButton
          action={publishing}
          label={t('catalogue.editor.publish')}
          onPress={form.handleSubmit(publishClass)}
        />
      }>
      <FormField control={form.control} name="activityId">
        {(field) => (
          <SelectField
            {...field}
            label={t('catalogue.fields.activity')}
            options={activityOptions}
            onChange={selectActivity}
          />
        )}
      </FormField>
      <FormProvider {...form}>
        <SessionFields resources={resources} plannedSessions={previewSessions()}>
          <RecurrenceFields />
        </SessionFields>
      </FormProvider>
    </Page>
  );
}
