import { NavigationContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/domain/core/refusal';
import { retryRequest } from '@/hooks/core/retryRequest';
import { describeRefusal } from '@/utility/describeRefusal';
import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';

/** Replaces content that could not be loaded. It offers a retry only if one can succeed. */
export function LoadErrorState({ error, onRetry }: { error: Refusal; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  // There is no screen to close in a sheet, or before the navigator has mounted.
  const canGoBack = useContext(NavigationContext)?.canGoBack();
  const retryAction = { label: t('common.retry'), onPress: () => retryRequest(error, onRetry) };

  if (canGoBack && (error.code === 'not_found' || error.code === 'forbidden')) {
    return <UnavailableState />;
  }
  return error.code === 'offline' ? (
    <EmptyState
      icon={WifiOff}
      title={describeRefusal(error)}
      message={t('common.offlineHint')}
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={describeRefusal(error)}
      action={retryAction}
    />
  );
}
