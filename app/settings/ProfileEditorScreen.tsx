import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarEditor } from '@/components/images/AvatarEditor';
import { DisplayNameField } from '@/components/settings/DisplayNameField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { userSchema } from '@/domain/auth/schemas';
import { useIdentity, useProfile } from '@/hooks/auth/useAccount';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useProfileUpdate } from '@/hooks/settings/useSettings';

const formSchema = userSchema.pick({ displayName: true });

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { displayName } = useProfile();
  const { email } = useIdentity();
  const form = useZodForm(formSchema, { displayName });
  const profileUpdate = useProfileUpdate();
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    const outcome = await profileUpdate.run(values);
    if (!outcome.ok) return;
    allowExit();
    closeScreen();
  });

  return (
    <Page
      title={t('settings.profile.edit')}
      actions={null}
      footer={
        <SubmitButton action={profileUpdate} label={t('common.save')} onPress={submitForm} />
      }>
      <AvatarEditor />
      <FormField control={form.control} name="displayName">
        {(field) => <DisplayNameField {...field} />}
      </FormField>
      <FieldFrame label={t('auth.email.label')} hint={t('settings.profile.emailHint')}>
        <Text>{email}</Text>
      </FieldFrame>
    </Page>
  );
}
