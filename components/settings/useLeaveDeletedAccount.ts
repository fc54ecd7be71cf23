import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useSignOutAndDeleteData } from '@/hooks/auth/useSignOut';
import { useIdentityStore } from '@/store/account';

/** Returns a function that ends the session of an account that the server has deleted. */
export function useLeaveDeletedAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useIdentity();
  const signOutAndDeleteData = useSignOutAndDeleteData();

  return async function leaveDeletedAccount() {
    // The profile listener usually reports the deletion before the function replies.
    if (useIdentityStore.getState().identity?.userId !== userId) return;

    // A browser keeps its address, which would open the same screen for the next account.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showOutcomeToast(await signOutAndDeleteData.run(), t('settings.deleteAccount.done'));
  };
}
