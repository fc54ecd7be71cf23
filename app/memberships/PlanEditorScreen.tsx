import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DEFAULT_CREDIT_COUNT, PlanFields } from '@/components/memberships/PlanFields';
import { Banner } from '@/components/ui/Banner';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { planInputSchema, savePlanContract } from '@/domain/memberships/contracts';
import { planCollection, type MembershipPlan, type PlanTerms } from '@/domain/memberships/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { useLiveZodForm } from '@/hooks/core/useZodForm';

const NEW_PLAN_TERMS: Partial<PlanTerms> = {
  name: '',
  priceCents: undefined,
  interval: 'month',
  validityDays: null,
  creditsPerPeriod: DEFAULT_CREDIT_COUNT,
  coverage: { activityIds: null, facilityIds: [] },
};

function PlanEditor({ plan }: { plan: MembershipPlan | null }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { business } = useClub();
  const save = useCallable(savePlanContract);
  const form = useLiveZodForm(planInputSchema, plan ?? NEW_PLAN_TERMS);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function savePlan(terms: PlanTerms): Promise<void> {
    const outcome = await save.run({ businessId: business.id, planId: plan?.id ?? null, terms });
    if (!outcome.ok) return;
    showToast(t('memberships.editor.saved'));
    allowExit();
    closeScreen();
  }

  return (
    <Page
      title={t(plan ? 'memberships.editor.editTitle' : 'memberships.editor.newTitle')}
      actions={null}
      footer={
        <SubmitButton
          action={save}
          label={t('common.save')}
          onPress={form.handleSubmit(savePlan)}
        />
      }>
      {plan && <Banner message={t('memberships.editor.currentMembers')} />}
      <PlanFields form={form} />
    </Page>
  );
}

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactNode {
  const { t } = useTranslation();
  const planId = route.params?.planId ?? null;
  const plan = useLiveDocument(planCollection, planId);
  if (planId === null) return <PlanEditor plan={null} />;

  return (
    <LoadablePage title={t('memberships.editor.editTitle')} source={plan}>
      {(data) => <PlanEditor plan={data} />}
    </LoadablePage>
  );
}
