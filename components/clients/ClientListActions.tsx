import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/components/ui/theme';
import { showErrorToast } from '@/components/ui/Toast';
import type { ClientFilter } from '@/domain/clients/segments';
import { useClientExport } from '@/hooks/clients/useClientExport';

export function ClientListActions({ filter }: { filter: ClientFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientExport = useClientExport();
  const segmentName = t(`clients.segments.${filter.segment}`);

  async function exportClients(): Promise<void> {
    const outcome = await clientExport.run(filter);
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <>
      {clientExport.isPending && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      )}
      <IconButton
        icon={UserPlus}
        variant="filled"
        label={t('clients.list.add')}
        onPress={() => navigation.navigate('ClientEditor')}
      />
      <ActionMenu
        title={t('common.tabs.Clients')}
        actions={[
          {
            icon: Download,
            label: t('clients.list.export'),
            description: filter.tag === null ? segmentName : `${segmentName} · ${filter.tag}`,
            onPress: exportClients,
          },
          {
            icon: Upload,
            label: t('clients.list.import'),
            description: t('clients.list.importHint'),
            onPress: () => navigation.navigate('ImportClients'),
          },
        ]}
      />
    </>
  );
}
