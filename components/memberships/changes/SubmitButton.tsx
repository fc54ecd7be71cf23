import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ChangeFormProps } from './types';

interface SubmitButtonProps extends Pick<ChangeFormProps<never>, 'request'> {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function SubmitButton({ request, ...button }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={request.error} />
      <Button {...button} isLoading={request.isPending} />
    </>
  );
}
