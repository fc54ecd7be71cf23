import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import type { Client } from '@/domain/clients/schemas';
import { useSetArchived } from './useSetArchived';

export function ClientMenu({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setArchived = useSetArchived();

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.archive.title', { name: client.name }),
      message: t('clients.archive.message'),
      confirmLabel: t('common.archive'),
    });
    if (isConfirmed) await setArchived(client, true);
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
