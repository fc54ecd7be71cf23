import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/domain/core/time';
import { useCodeRequest } from '@/hooks/auth/useSignIn';
import { useNow } from '@/hooks/core/useNow';

const RESEND_DELAY_SECONDS = 60;

interface ResendCodeButtonProps {
  email: string;
  onSent(): void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const [hasResent, setHasResent] = useState(false);
  const elapsedSeconds = Math.max(0, Math.floor((now - sentAt) / SECOND_MS));
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  async function resendCode(): Promise<void> {
    const outcome = await codeRequest.run(email);
    if (!outcome.ok) return;
    setSentAt(Date.now());
    setHasResent(true);
    onSent();
  }

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        className="self-start"
        label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
        isDisabled={seconds > 0}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
      <ErrorBanner error={codeRequest.error} />
      {hasResent && seconds > 0 && (
        <Text role="alert" variant="label" color="muted">
          {t('auth.code.resent')}
        </Text>
      )}
    </>
  );
}
