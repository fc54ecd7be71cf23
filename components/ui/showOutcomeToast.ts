import type { Outcome } from '@/hooks/core/useAction';
import { showErrorToast, showToast } from './Toast';

/** Reports an action that has no form to show its error, such as a menu item. */
export function showOutcomeToast(outcome: Outcome<unknown>, successMessage: string): void {
  if (outcome.ok) showToast(successMessage);
  else showErrorToast(outcome.error);
}
