import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AboutFields } from '@/components/business/AboutFields';
import { describeInvalidFields } from '@/components/business/businessForm';
import { LocationFields } from '@/components/business/LocationFields';
import { OpeningHoursField } from '@/components/business/OpeningHoursField';
import { WizardProgress } from '@/components/business/WizardProgress';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { SuccessView } from '@/components/ui/SuccessView';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { createBusinessContract } from '@/domain/business/contracts';
import type { BusinessDetails } from '@/domain/business/details';
import { useWizardForm } from '@/hooks/business/useWizardForm';
import { useCallable } from '@/hooks/core/useAction';
import { switchWorkspace, useWorkspaceStore } from '@/store/workspace';

const STEPS = [
  { name: 'about', Fields: AboutFields, fieldNames: ['name', 'description', 'sports'] },
  { name: 'location', Fields: LocationFields, fieldNames: ['address', 'city', 'pin', 'timeZone'] },
  { name: 'hours', Fields: OpeningHoursField, fieldNames: ['openingHours'] },
] as const;

function WizardSteps({ onCreated }: { onCreated(businessId: string): void }): ReactNode {
  const { t } = useTranslation();
  const { form, stepIndex, setStepIndex, clearDraft } = useWizardForm();
  const creation = useCallable(createBusinessContract);
  const { name, Fields, fieldNames } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  async function createBusiness(details: BusinessDetails): Promise<void> {
    const outcome = await creation.run(details);
    if (!outcome.ok) return;
    onCreated(outcome.data.businessId);
    clearDraft();
  }

  async function submitStep(): Promise<void> {
    const isStepValid = await form.trigger(fieldNames);
    if (!isStepValid) showToast(describeInvalidFields(form));
    else if (isLastStep) await form.handleSubmit(createBusiness)();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <Page
      key={name}
      title={t('common.workspace.createBusiness')}
      actions={null}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      toolbar={<WizardProgress stepIndex={stepIndex} stepCount={STEPS.length} />}
      footer={
        <>
          {isLastStep && <ErrorBanner error={creation.error} />}
          <Button
            label={t(isLastStep ? 'business.wizard.create' : 'common.continue')}
            isLoading={creation.isPending}
            onPress={submitStep}
          />
        </>
      }>
      <View className="gap-1 pt-2">
        <Text role="heading" aria-level={2} variant="title">
          {t(`business.wizard.${name}.title`)}
        </Text>
        <Text color="muted">{t(`business.wizard.${name}.message`)}</Text>
      </View>
      <Fields form={form} />
    </Page>
  );
}

function WizardSuccess({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const isWorkspaceReady = useWorkspaceStore((state) =>
    state.clubs.some((club) => club.business.id === businessId)
  );
  return (
    <Page
      actions={null}
      footer={
        <Button
          label={t('business.wizard.openWorkspace')}
          isLoading={!isWorkspaceReady}
          onPress={() => switchWorkspace(businessId)}
        />
      }>
      <View className="grow justify-center">
        <SuccessView
          title={t('business.wizard.created.title')}
          message={t('business.wizard.created.message')}
        />
      </View>
    </Page>
  );
}

export function BusinessWizardScreen(): ReactNode {
  const [businessId, setBusinessId] = useState<string | null>(null);
  return businessId ? (
    <WizardSuccess businessId={businessId} />
  ) : (
    <WizardSteps onCreated={setBusinessId} />
  );
}
