import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useUpcomingItems } from '@/hooks/bookings/useMyBookings';
import { AttendanceOffers } from './AttendanceOffers';
import { BookingRow } from './BookingRow';

const MAX_ROW_COUNT = 3;

export function UpcomingBookings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items, error, reload } = useUpcomingItems();

  return (
    <Section
      title={t('bookings.upcomingTitle')}
      link={{ label: t('bookings.mine.title'), onPress: () => navigation.navigate('MyBookings') }}>
      {!items && !error && <Spinner />}
      <ErrorBanner error={error} onRetry={reload} />
      {items?.slice(0, MAX_ROW_COUNT).map((item) => (
        <BookingRow key={item.id} item={item} />
      ))}
      {items?.length === 0 && (
        <Row
          title={t('bookings.mine.noUpcoming')}
          subtitle={t('bookings.mine.noUpcomingHint')}
          leading={<IconTile icon={CalendarPlus} />}
          onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
        />
      )}
      <AttendanceOffers />
    </Section>
  );
}
