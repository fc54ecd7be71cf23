import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import {
  EDIT_SCOPES,
  updateSessionContract,
  type EditScope,
  type SessionDetails,
} from '@/domain/catalogue/contracts';
import type { Session } from '@/domain/catalogue/schemas';
import { isEditable } from '@/domain/catalogue/sessionEdits';
import { needsSubstitute } from '@/domain/catalogue/sessions';
import { useClub } from '@/hooks/business/useClub';
import type { ClassResources } from '@/hooks/catalogue/useClassResources';
import { useSessionEditForm } from '@/hooks/catalogue/useSessionEditForm';
import { useCallable } from '@/hooks/core/useAction';
import { useNow } from '@/hooks/core/useNow';
import { CancelSessionButton } from './CancelSessionButton';
import { ImpactSheet } from './ImpactSheet';
import { SessionFields } from './SessionFields';
import { SessionRow } from './SessionRow';

interface EditSessionFormProps {
  resources: ClassResources;
  session: Session;
  followingSessions: Session[];
  onDone(): void;
}

function ScopeControl({
  scope,
  onChange,
}: {
  scope: EditScope;
  onChange(scope: EditScope): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = EDIT_SCOPES.map((value) => ({
    value,
    label: t(`catalogue.editor.scopes.${value}`),
  }));
  return (
    <>
      <SegmentedControl
        label={t('catalogue.editor.scope')}
        options={options}
        value={scope}
        onChange={onChange}
      />
      {scope === 'following' && (
        <Banner icon={Repeat} message={t('catalogue.editor.followingHint')} />
      )}
    </>
  );
}

function ReadOnlySession({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClub().business;
  return (
    <Page title={t('catalogue.editor.edit')}>
      <SessionRow hasDate session={session} timeZone={timeZone} />
      <Banner message={t('refusals.session_not_editable')} />
    </Page>
  );
}

function EditableSession({
  resources,
  session,
  followingSessions,
  onDone,
}: EditSessionFormProps): ReactNode {
  const { t } = useTranslation();
  const { id: businessId, timeZone } = useClub().business;
  const { form, scope, setScope, sessionIds, plannedSessions, movesMembers } = useSessionEditForm(
    session,
    followingSessions,
    timeZone
  );
  const [isReviewingMove, setIsReviewingMove] = useState(false);
  const update = useCallable(updateSessionContract);
  const { isDirty } = form.formState;
  const { allowExit } = useDiscardGuard(isDirty);

  function closeEditor(message: string): void {
    setIsReviewingMove(false);
    allowExit();
    onDone();
    showToast(message);
  }

  async function saveSession(details: SessionDetails): Promise<void> {
    const outcome = await update.run({ ...details, businessId, sessionId: session.id, scope });
    if (outcome.ok) closeEditor(t('catalogue.editor.saved', { count: sessionIds.length }));
  }

  function submitForm(): void {
    if (movesMembers) setIsReviewingMove(true);
    else void form.handleSubmit(saveSession)();
  }

  return (
    <Page
      title={t('catalogue.editor.edit')}
      actions={null}
      footer={
        <>
          {!isReviewingMove && <ErrorBanner error={update.error} />}
          <Button
            label={t('common.save')}
            isDisabled={!isDirty}
            isLoading={update.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <SessionRow hasDate session={session} timeZone={timeZone} />
      {needsSubstitute(session) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('catalogue.editor.instructorLeft')}
        />
      )}
      {session.seriesId !== null && <ScopeControl scope={scope} onChange={setScope} />}
      <FormProvider {...form}>
        <SessionFields resources={resources} plannedSessions={plannedSessions} />
      </FormProvider>
      <CancelSessionButton
        session={session}
        scope={scope}
        sessionIds={sessionIds}
        onCancelled={closeEditor}
      />
      {isReviewingMove && (
        <ImpactSheet
          change="move"
          sessionIds={sessionIds}
          message={t('catalogue.impact.move.message', {
            startsAt: plannedSessions[0]?.startsAt,
            durationMin: form.getValues('durationMin'),
            timeZone,
          })}
          action={update}
          onConfirm={form.handleSubmit(saveSession)}
          onClose={() => setIsReviewingMove(false)}
        />
      )}
    </Page>
  );
}

export function EditSessionForm(props: EditSessionFormProps): ReactNode {
  const now = useNow();
  // Read once, so that the form and its sheets stay mounted while a cancellation completes.
  const [wasEditable] = useState(isEditable(props.session, now));
  return wasEditable ? <EditableSession {...props} /> : <ReadOnlySession session={props.session} />;
}
