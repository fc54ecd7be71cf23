import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import type { Refusal } from '@/domain/core/refusal';
import { useIsOnline } from '@/hooks/core/useIsOnline';

/** Explains why a draft cannot be published now, or why the last attempt failed. */
export function PublishStatus({ error }: { error: Refusal | null }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return <ErrorBanner error={error} />;
  return <Banner tone="warning" icon={WifiOff} message={t('community.offlineDraft')} />;
}
