import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepIntro } from '@/components/auth/StepIntro';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { requestSignInCodeContract } from '@/domain/auth/contracts';
import { useCodeRequest } from '@/hooks/auth/useSignIn';
import { useZodForm } from '@/hooks/core/useZodForm';
import type { SignedOutScreenProps } from './params';

const formSchema = requestSignInCodeContract.input.pick({ email: true });

export function EmailScreen({ navigation, route }: SignedOutScreenProps<'Email'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { email: '' });
  const codeRequest = useCodeRequest();

  const submitForm = form.handleSubmit(async ({ email }) => {
    if (codeRequest.isPending) return;
    const outcome = await codeRequest.run(email);
    if (outcome.ok) navigation.navigate('Code', { email });
  });

  return (
    <Page
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }>
      <StepIntro
        title={t(`auth.email.title.${route.params.intent}`)}
        message={t('auth.email.message')}
      />
      <FormField control={form.control} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('auth.email.label')}
            autoFocus
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
        )}
      </FormField>
      <ErrorBanner error={codeRequest.error} />
    </Page>
  );
}
