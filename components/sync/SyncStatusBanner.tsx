import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { SECOND_MS } from '@/domain/core/time';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { usePendingChanges } from '@/hooks/sync/usePendingChanges';
import { DownloadFailureBanner } from './DownloadFailureBanner';

/** An upload that finishes within this time shows no banner, so that the page does not jump. */
const SLOW_UPLOAD_MS = 4 * SECOND_MS;

/** Shows nothing while the device and the server agree. */
export function SyncStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const changes = usePendingChanges();
  const isUploadSlow = useDebouncedValue(changes.length > 0, SLOW_UPLOAD_MS);
  const refusedCount = changes.filter(({ refusal }) => refusal).length;
  const action = { label: t('sync.view'), onPress: () => navigation.navigate('PendingChanges') };

  if (refusedCount > 0) {
    const message = t('sync.refusedCount', { count: refusedCount });
    return <Banner tone="brand" icon={CloudAlert} message={message} action={action} />;
  }
  if (changes.length > 0 && (isUploadSlow || !isOnline)) {
    const message = t('sync.waitingCount', { count: changes.length });
    return <Banner icon={CloudUpload} message={message} action={action} />;
  }
  return <DownloadFailureBanner />;
}
