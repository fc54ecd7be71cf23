import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { LoadableView } from '@/components/ui/LoadableView';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Booking } from '@/domain/bookings/schemas';
import { toLocalDate } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { useRecentCheckIns } from '@/hooks/dashboard/useDashboard';

function CheckInRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDate } = useFormatter();
  const { sessionId, sessionName, timeZone } = booking;
  const name = booking.clientName || t('common.deletedUser');
  const checkedInAt = booking.checkedInAt ?? booking.startsAt;
  const date = toLocalDate(checkedInAt, timeZone);
  const isToday = date === useToday(timeZone);

  return (
    <Row
      title={name}
      subtitle={sessionName}
      leading={<Avatar name={name} />}
      trailing={
        <Pill
          label={isToday ? formatTime(checkedInAt, timeZone) : formatDate(date, 'dayMonth')}
          tone={isToday ? 'success' : 'neutral'}
        />
      }
      onPress={() => navigation.navigate('Roster', { sessionId })}
    />
  );
}

export function RecentCheckIns(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIns = useRecentCheckIns();

  return (
    <Section
      title={t('dashboard.checkIns.title')}
      link={{ label: t('common.seeAll'), onPress: () => navigation.navigate('DayBookings') }}>
      <LoadableView source={checkIns}>
        {(bookings) => bookings.map((booking) => <CheckInRow key={booking.id} booking={booking} />)}
      </LoadableView>
      {checkIns.data?.length === 0 && (
        <Text variant="label" color="muted">
          {t('dashboard.checkIns.empty')}
        </Text>
      )}
    </Section>
  );
}
