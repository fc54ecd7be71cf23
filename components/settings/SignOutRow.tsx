import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { showErrorToast } from '@/components/ui/Toast';
import { useSignOut } from '@/hooks/auth/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();

  function describeConsequences(): string {
    const warnings: string[] = [];
    if (signOut.hasActiveWorkout) warnings.push(t('settings.signOut.activeWorkout'));
    if (signOut.pendingChangeCount > 0) {
      warnings.push(t('settings.signOut.pendingChanges', { count: signOut.pendingChangeCount }));
    }
    if (signOut.hasUnconfirmedPayment) warnings.push(t('settings.signOut.unconfirmedPayment'));
    if (warnings.length === 0) return t('settings.signOut.allSaved');
    return [...warnings, t('settings.signOut.keptOnDevice')].join(' ');
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: describeConsequences(),
      confirmLabel: t('settings.signOut.action'),
    });
    if (!isConfirmed) return;

    // A browser keeps its address, which would open Settings for the next account.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    const outcome = await signOut.run();
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <MenuRow
      icon={LogOut}
      label={t('settings.signOut.action')}
      isDestructive
      onPress={confirmSignOut}
    />
  );
}
