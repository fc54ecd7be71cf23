import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/hooks/core/loadable';
import { describeRefusal } from '@/utility/describeRefusal';
import { ErrorBanner } from './Banner';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface LoadableViewProps<T> {
  source: Loadable<T>;
  children(data: T): ReactNode;
}

/** Renders the loading, offline and error states of `source`, or `children` with its data. */
export function LoadableView<T>({ source, children }: LoadableViewProps<T>): ReactNode {
  const { t } = useTranslation();
  const { data, error, reload } = source;

  if (data !== undefined) {
    return (
      <>
        <ErrorBanner error={error} onRetry={reload} />
        {children(data)}
      </>
    );
  }
  if (!error) return <Spinner />;

  const action = { label: t('common.retry'), onPress: reload };
  return error.code === 'offline' ? (
    <EmptyState
      icon={WifiOff}
      title={describeRefusal(error)}
      message={t('common.offlineHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={describeRefusal(error)}
      action={action}
    />
  );
}
