import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { unlinkClientContract } from '@/domain/clients/contracts';
import type { Client } from '@/domain/clients/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useSetArchived } from './useSetArchived';

export function ClientMenu({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setArchived = useSetArchived();
  const unlink = useCallable(unlinkClientContract);

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.archive.title', { name: client.name }),
      message: t('clients.archive.message'),
      confirmLabel: t('common.archive'),
    });
    if (isConfirmed) await setArchived(client, true);
  }

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.unlink.title', { name: client.name }),
      message: t('clients.unlink.message'),
      confirmLabel: t('clients.unlink.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await unlink.run({ businessId: client.businessId, clientId: client.id });
    showOutcomeToast(outcome, t('clients.unlink.done'));
  }

  return (
    <ActionMenu
      title={client.name}
      actions={[
        {
          icon: Pencil,
          label: t('common.edit'),
          onPress: () => navigation.navigate('ClientEditor', { clientId: client.id }),
        },
        {
          icon: Merge,
          label: t('clients.merge.title'),
          onPress: () => navigation.navigate('MergeClients', { clientId: client.id }),
        },
        client.userId !== null && {
          icon: Unlink,
          label: t('clients.unlink.action'),
          description: t('clients.unlink.hint'),
          onPress: confirmUnlink,
        },
        !client.archived && {
          icon: Archive,
          label: t('common.archive'),
          isDestructive: true,
          onPress: confirmArchive,
        },
      ]}
    />
  );
}
