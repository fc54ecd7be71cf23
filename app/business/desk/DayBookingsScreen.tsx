import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AttendeeRow } from '@/components/desk/AttendeeRow';
import { Button } from '@/components/ui/Button';
import { DayStrip } from '@/components/ui/DayStrip';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import type { Booking } from '@/domain/bookings/schemas';
import { localDateSchema } from '@/domain/core/fields';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow, useToday } from '@/hooks/core/useNow';
import { useDayBookings } from '@/hooks/desk/useDayBookings';

export function DayBookingsScreen({ navigation, route }: ScreenProps<'DayBookings'>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { timeZone } = useClub().business;
  const now = useNow();
  const today = useToday(timeZone);
  const date = localDateSchema.catch(today).parse(route.params?.date);
  const bookings = useDayBookings(date);

  function renderBooking(booking: Booking, index: number): ReactElement {
    const { sessionId } = booking;
    const row = <AttendeeRow key={booking.id} booking={booking} now={now} />;
    if (bookings.data?.[index - 1]?.sessionId === sessionId) return row;
    return (
      <Section
        title={`${formatTime(booking.startsAt, timeZone)} · ${booking.sessionName}`}
        link={{
          label: t('desk.roster.title'),
          onPress: () => navigation.navigate('Roster', { sessionId }),
        }}>
        {row}
      </Section>
    );
  }

  return (
    <Page
      isWide
      title={t('desk.day.title')}
      layout="fill"
      toolbar={
        <DayStrip
          date={date}
          today={today}
          onChange={(nextDate) => navigation.setParams({ date: nextDate })}
        />
      }
      footer={
        <Button
          icon={UserPlus}
          label={t('desk.walkIn.title')}
          onPress={() => navigation.navigate('WalkIn')}
        />
      }>
      <List
        source={bookings}
        renderItem={renderBooking}
        empty={{ icon: CalendarDays, title: t('desk.day.empty'), message: t('desk.day.emptyHint') }}
      />
    </Page>
  );
}
