import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/auth/Logo';
import { StepIntro } from '@/components/auth/StepIntro';
import { DisplayNameField } from '@/components/settings/DisplayNameField';
import { UnitOptions } from '@/components/settings/UnitOptions';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { userSchema } from '@/domain/auth/schemas';
import type { UnitSystem } from '@/domain/core/units';
import { useProfileSetup } from '@/hooks/auth/useProfileSetup';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useZodForm } from '@/hooks/core/useZodForm';

const formSchema = userSchema.pick({ displayName: true, units: true });

function getDeviceUnits(): UnitSystem {
  return getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric';
}

function SetupHeader(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <View className="flex-row items-center justify-between py-3 pl-4">
      <Logo color="ink" />
      <Button
        variant="plain"
        size="small"
        label={t('settings.signOut.action')}
        onPress={signOut.run}
      />
    </View>
  );
}

/** Shown until the profile exists. */
export function ProfileSetupScreen({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { displayName: '', units: getDeviceUnits() });
  const setup = useProfileSetup();
  const submitForm = form.handleSubmit(async (fields) => {
    const outcome = await setup.run(fields);
    if (outcome.ok) onSaved();
  });

  return (
    <Page
      header={<SetupHeader />}
      footer={<SubmitButton action={setup} label={t('common.continue')} onPress={submitForm} />}>
      <StepIntro title={t('auth.setup.title')} message={t('auth.setup.message')} />
      <FormField control={form.control} name="displayName">
        {(field) => <DisplayNameField {...field} />}
      </FormField>
      <FieldFrame label={t('settings.units.title')}>
        <FormField control={form.control} name="units">
          {(field) => <UnitOptions {...field} />}
        </FormField>
      </FieldFrame>
    </Page>
  );
}
