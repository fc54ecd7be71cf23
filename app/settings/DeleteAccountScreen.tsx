import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionConsequences } from '@/components/settings/DeletionConsequences';
import { OwnedBusinessList } from '@/components/settings/OwnedBusinessList';
import { useLeaveDeletedAccount } from '@/components/settings/useLeaveDeletedAccount';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { deleteAccountContract } from '@/domain/settings/contracts';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useCallable } from '@/hooks/core/useAction';
import { useWorkspaceStore } from '@/store/workspace';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useIdentity();
  const deleteAccount = useCallable(deleteAccountContract);
  const leaveDeletedAccount = useLeaveDeletedAccount();
  const ownedBusinesses = useWorkspaceStore((state) => state.clubs)
    .filter(({ business, staff }) => staff.role === 'owner' && business.status === 'open')
    .map(({ business }) => business);
  const isOwner = ownedBusinesses.length > 0;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage', { email }),
      confirmLabel: t('settings.deleteAccount.confirm'),
      cancelLabel: t('settings.deleteAccount.keep'),
    });
    if (!isConfirmed) return;
    const outcome = await deleteAccount.run({});
    if (outcome.ok) await leaveDeletedAccount();
  }

  return (
    <Page
      title={t('settings.deleteAccount.title')}
      footer={
        <SubmitButton
          action={deleteAccount}
          label={t('settings.deleteAccount.submit')}
          isDisabled={isOwner}
          onPress={confirmDeletion}
        />
      }>
      {isOwner ? (
        <OwnedBusinessList businesses={ownedBusinesses} />
      ) : (
        <Text color="muted">{t('settings.deleteAccount.introduction')}</Text>
      )}
      <DeletionConsequences />
    </Page>
  );
}
