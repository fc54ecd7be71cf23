import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useSignOutAndErase } from '@/hooks/auth/useSignOut';
import { useIdentityStore } from '@/store/account';

/** Returns a function that ends the session of an account that the server has deleted. */
export function useLeaveDeletedAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useIdentity();
  const signOutAndErase = useSignOutAndErase();

  return async function leaveDeletedAccount() {
    // The profile listener usually reports the deletion before the function replies.
    if (useIdentityStore.getState().identity?.userId !== userId) return;

    // A browser keeps its address, which would open the same screen for the next account.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    const outcome = await signOutAndErase.run();
    if (outcome.ok) showToast(t('settings.deleteAccount.done'));
    else showErrorToast(outcome.error);
  };
}
