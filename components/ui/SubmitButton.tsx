import type { ReactNode } from 'react';
import type { ActionState } from '@/hooks/core/useAction';
import { ErrorBanner } from './Banner';
import { Button, type ButtonProps } from './Button';

interface SubmitButtonProps extends ButtonProps {
  /** The state of the action that `onPress` runs. */
  action: ActionState;
}

/** A button that is loading while its action runs, and shows the action's error above itself. */
export function SubmitButton({
  action,
  isLoading = action.isPending,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={action.error} />
      <Button {...buttonProps} isLoading={isLoading} />
    </>
  );
}
