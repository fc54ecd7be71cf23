import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { BookingRow } from '@/components/bookings/BookingRow';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePastBookings, useUpcomingItems } from '@/hooks/bookings/useMyBookings';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';

const PERIODS = ['upcoming', 'past'] as const;

function UpcomingList({ onExplore }: { onExplore(): void }): ReactNode {
  const { t } = useTranslation();
  const hasExploreTab = useWorkspaceStore(selectActiveClub) === null;
  return (
    <List
      source={useUpcomingItems()}
      renderItem={(item) => <BookingRow item={item} />}
      empty={{
        icon: CalendarPlus,
        title: t('bookings.mine.noUpcoming'),
        message: t('bookings.mine.noUpcomingHint'),
        action: hasExploreTab
          ? { label: t('bookings.mine.explore'), onPress: onExplore }
          : undefined,
      }}
    />
  );
}

function PastList(): ReactNode {
  const { t } = useTranslation();
  return (
    <List
      source={usePastBookings()}
      renderItem={(item) => <BookingRow item={item} />}
      empty={{
        icon: CalendarCheck,
        title: t('bookings.mine.noPast'),
        message: t('bookings.mine.noPastHint'),
      }}
    />
  );
}

export function MyBookingsScreen({ navigation }: ScreenProps<'MyBookings'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');

  return (
    <Page
      title={t('bookings.mine.title')}
      layout="fill"
      toolbar={
        <SegmentedControl
          label={t('bookings.mine.title')}
          options={PERIODS.map((value) => ({ value, label: t(`bookings.mine.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }>
      {period === 'upcoming' ? (
        <UpcomingList onExplore={() => navigation.popTo('Tabs', { screen: 'Explore' })} />
      ) : (
        <PastList />
      )}
    </Page>
  );
}
