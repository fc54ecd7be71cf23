import { signOutUser } from '@/api/auth';
import { useAction, type Action } from '@/hooks/core/useAction';

export function useSignOut(): Action<void, void> {
  return useAction(signOutUser);
}
