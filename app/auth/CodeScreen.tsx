import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { StepIntro } from '@/components/auth/StepIntro';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/domain/auth/signInCode';
import { isRefusal } from '@/domain/core/refusal';
import { useCodeSignIn } from '@/hooks/auth/useSignIn';
import type { SignedOutScreenProps } from './params';

export function CodeScreen({ route }: SignedOutScreenProps<'Code'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn(email);

  async function submitCode(completeCode: string): Promise<void> {
    const outcome = await signIn.run(completeCode);
    if (!outcome.ok && isRefusal(outcome.error, 'code_incorrect')) setCode('');
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  function clearCode(): void {
    setCode('');
    signIn.reset();
  }

  return (
    <Page
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }>
      <StepIntro
        title={t('auth.code.title')}
        message={t('auth.code.message', { email, minutes: CODE_LIFETIME_MINUTES })}
      />
      <CodeInput label={t('auth.code.label')} value={code} onChange={changeCode} />
      <ErrorBanner error={signIn.error} />
      <ResendCodeButton email={email} onSent={clearCode} />
    </Page>
  );
}
