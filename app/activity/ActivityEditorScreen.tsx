import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ActivityFields } from '@/components/activity/ActivityFields';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ActivityForm } from '@/domain/activity/activityForm';
import { workoutLogCollection } from '@/domain/train/schemas';
import { useActivityForm, type ActivityFormOptions } from '@/hooks/activity/useActivityForm';
import { useLoadableRecord } from '@/hooks/sync/useRecords';

function ActivityEditor(options: ActivityFormOptions): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, today, saveActivity } = useActivityForm(options);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function handleSave(values: ActivityForm): Promise<void> {
    const outcome = await saveActivity.run(values);
    if (!outcome.ok || !navigation.isFocused()) return;
    allowExit();
    showToast(t('activity.editor.saved'));
    // A repeated activity also closes its template's screen, which would not show the new log.
    navigation.dispatch(StackActions.pop(options.templateLogId ? 2 : 1));
  }

  return (
    <Page
      title={t(options.log ? 'activity.editor.editTitle' : 'activity.editor.newTitle')}
      actions={null}
      footer={
        <SubmitButton
          action={saveActivity}
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(handleSave)}
        />
      }>
      <ActivityFields
        control={form.control}
        today={today}
        hasMovingTime={Boolean(options.log?.movingSeconds)}
      />
    </Page>
  );
}

function StoredActivityEditor({ logId }: { logId: string }): ReactNode {
  const { t } = useTranslation();
  const source = useLoadableRecord(workoutLogCollection, logId);
  return (
    <LoadablePage title={t('activity.editor.editTitle')} source={source}>
      {(log) => <ActivityEditor log={log} />}
    </LoadablePage>
  );
}

export function ActivityEditorScreen({ route }: ScreenProps<'ActivityEditor'>): ReactNode {
  const { logId, templateLogId, date } = route.params ?? {};
  if (logId) return <StoredActivityEditor logId={logId} />;
  return <ActivityEditor templateLogId={templateLogId} date={date} />;
}
