import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { HistoryBrowser } from '@/components/activity/HistoryBrowser';
import { AttendanceOffers } from '@/components/bookings/AttendanceOffers';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { useTimeline } from '@/hooks/activity/useTimeline';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimeline();
  const isEmpty = timeline.data?.logs.length === 0;
  const openImport = (): void => navigation.navigate('ImportHistory');
  const logActivity = {
    icon: Plus,
    label: t('activity.editor.newTitle'),
    onPress: () => navigation.navigate('ActivityEditor'),
  };

  return (
    <Page
      title={t('activity.history.title')}
      layout={isEmpty ? 'scroll' : 'fill'}
      actions={
        <>
          <IconButton
            icon={Import}
            label={t('activity.history.importAndExport')}
            onPress={openImport}
          />
          {!isEmpty && <IconButton {...logActivity} variant="tinted" />}
        </>
      }
      footer={isEmpty && <Button {...logActivity} />}>
      <LoadableView source={timeline}>
        {(data) =>
          isEmpty ? (
            <>
              <DownloadFailureBanner />
              <AttendanceOffers />
              <EmptyState
                icon={CalendarDays}
                title={t('activity.history.emptyTitle')}
                message={t('activity.history.emptyMessage')}
                action={{ label: t('activity.history.import'), onPress: openImport }}
              />
            </>
          ) : (
            <HistoryBrowser timeline={data} />
          )
        }
      </LoadableView>
    </Page>
  );
}
