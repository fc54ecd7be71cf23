import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { restartSync } from '@/store/records';

/** Warns that records may be missing, so that an empty screen is not taken for an empty account. */
export function DownloadFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasDownloadFailed = useSyncState((engine) => engine.hasDownloadFailed());
  if (!isOnline || !hasDownloadFailed) return null;

  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={t('sync.downloadFailed')}
      action={{ label: t('common.retry'), onPress: restartSync }}
    />
  );
}
