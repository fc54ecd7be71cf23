import CloudCheck from 'lucide-react-native/icons/cloud-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingChangeRow } from '@/components/sync/PendingChangeRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { useAction } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { usePendingChanges } from '@/hooks/sync/usePendingChanges';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { getSyncEngine } from '@/store/records';

export function PendingChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const changes = usePendingChanges();
  const hasUploadFailed = useSyncState((engine) => engine.hasUploadFailed());
  const retryChanges = useAction(() => getSyncEngine().retryPendingChanges());
  const hasChanges = changes.length > 0;

  function renderStatus(): ReactNode {
    if (!isOnline) return <Banner tone="warning" icon={WifiOff} message={t('sync.offlineHint')} />;
    return hasUploadFailed && <Banner tone="warning" message={t('sync.retryHint')} />;
  }

  return (
    <Page
      title={t('sync.title')}
      layout="fill"
      footer={
        hasChanges && (
          <Button
            label={t('sync.syncNow')}
            isDisabled={!isOnline}
            isLoading={retryChanges.isPending}
            onPress={retryChanges.run}
          />
        )
      }>
      <List
        source={changes}
        header={hasChanges && renderStatus()}
        renderItem={(pendingChange) => <PendingChangeRow {...pendingChange} />}
        empty={{ icon: CloudCheck, title: t('sync.emptyTitle'), message: t('sync.emptyMessage') }}
      />
    </Page>
  );
}
