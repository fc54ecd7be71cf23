import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import {
  EDIT_SCOPES,
  sessionDetailsSchema,
  updateSessionContract,
  type EditScope,
  type SessionDetails,
} from '@/domain/catalogue/contracts';
import type { Session } from '@/domain/catalogue/schemas';
import {
  applyEditToSession,
  buildSessionEdit,
  isEditable,
  isMove,
  readSessionDetails,
} from '@/domain/catalogue/sessionEdits';
import { needsSubstitute } from '@/domain/catalogue/sessions';
import { useClub } from '@/hooks/business/useClub';
import type { ClassResources } from '@/hooks/catalogue/useClassResources';
import { useCallable } from '@/hooks/core/useAction';
import { useNow } from '@/hooks/core/useNow';
import { useLiveZodForm } from '@/hooks/core/useZodForm';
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

export function EditSessionForm({
  resources,
  session,
  followingSessions,
  onDone,
}: EditSessionFormProps): ReactNode {
  const { t } = useTranslation();
  const { id: businessId, timeZone } = useClub().business;
  const now = useNow();
  const form = useLiveZodForm(sessionDetailsSchema, readSessionDetails(session, timeZone));
  const { data: validDetails } = sessionDetailsSchema.safeParse(
    useWatch({ control: form.control })
  );
  const [scope, setScope] = useState<EditScope>('single');
  const [isReviewingMove, setIsReviewingMove] = useState(false);
  // Read once, so that the form and its sheets stay mounted while a cancellation completes.
  const [wasEditable] = useState(isEditable(session, now));
  const update = useCallable(updateSessionContract);
  const { isDirty } = form.formState;
  const { allowExit } = useDiscardGuard(isDirty);

  const sessions = scope === 'single' ? [session] : [session, ...followingSessions];
  const sessionIds = sessions.map(({ id }) => id);
  const edit = validDetails && buildSessionEdit(session, validDetails, timeZone);
  const plannedSessions = edit ? sessions.map((target) => applyEditToSession(target, edit)) : [];

  function closeEditor(message: string): void {
    setIsReviewingMove(false);
    allowExit();
    onDone();
    showToast(message);
  }

  async function saveSession(details: SessionDetails): Promise<void> {
    const outcome = await update.run({ ...details, businessId, sessionId: session.id, scope });
    if (outcome.ok) closeEditor(t('catalogue.editor.saved', { count: sessions.length }));
  }

  function submitForm(): void {
    const hasMembers = sessions.some(
      ({ bookedCount, waitlistCount }) => bookedCount + waitlistCount > 0
    );
    if (edit && isMove(edit) && hasMembers) setIsReviewingMove(true);
    else void form.handleSubmit(saveSession)();
  }

  if (!wasEditable) {
    return (
      <Page title={t('catalogue.editor.edit')}>
        <SessionRow hasDate session={session} timeZone={timeZone} />
        <Banner message={t('refusals.session_not_editable')} />
      </Page>
    );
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
            durationMin: validDetails?.durationMin,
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
