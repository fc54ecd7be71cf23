import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describePrice } from '@/components/catalogue/describeItems';
import { SessionTime } from '@/components/catalogue/SessionTime';
import { Banner } from '@/components/ui/Banner';
import { DayStrip } from '@/components/ui/DayStrip';
import { LoadableView } from '@/components/ui/LoadableView';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countAvailableSeats } from '@/domain/bookings/seats';
import type { Business } from '@/domain/business/schemas';
import { formatTimeZone } from '@/domain/business/timeZones';
import type { Session } from '@/domain/catalogue/schemas';
import { DEVICE_TIME_ZONE, toTimestamp } from '@/domain/core/time';
import { useClassSchedule } from '@/hooks/explore/useClassSchedule';
import { useIsPayable } from '@/hooks/explore/useIsPayable';
import { BookableRow } from './BookableRow';

const LOW_SEAT_COUNT = 3;

interface ClassRowProps {
  session: Session;
  timeZone: string;
  isPayable: boolean;
}

function SeatsPill({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return <Pill tone="brand" label={t('refusals.session_full')} />;
  const tone = count <= LOW_SEAT_COUNT ? 'warning' : 'neutral';
  return <Pill tone={tone} label={t('explore.page.seatsLeft', { count })} />;
}

function ClassRow({ session, timeZone, isPayable }: ClassRowProps): ReactNode {
  const navigation = useNavigation();
  const seatCount = countAvailableSeats(session);
  const availableAction = seatCount > 0 ? 'book' : 'waitlist';
  return (
    <BookableRow
      title={session.name}
      subtitle={[describePrice(session.priceCents), session.instructorId && session.instructorName]
        .filter(Boolean)
        .join(' · ')}
      leading={<SessionTime span={session} timeZone={timeZone} />}
      action={isPayable ? availableAction : 'unpayable'}
      onPress={() => navigation.navigate('BookSession', { sessionId: session.id })}>
      <SeatsPill count={seatCount} />
    </BookableRow>
  );
}

export function ClassSchedule({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { today, date, selectDate, classes } = useClassSchedule(business);
  const isPayable = useIsPayable(business);
  const { timeZone } = business;
  const isInDeviceTime =
    toTimestamp(date, '12:00', timeZone) === toTimestamp(date, '12:00', DEVICE_TIME_ZONE);
  const emptyMessage = t(
    business.closedDates.includes(date) ? 'catalogue.timetable.closedDay' : 'explore.page.noClasses'
  );

  return (
    <Section title={t('explore.page.schedule')}>
      <DayStrip date={date} today={today} minimumDate={today} onChange={selectDate} />
      {!isInDeviceTime && (
        <Text variant="caption" color="muted">
          {t('explore.page.clubTime', { timeZone: formatTimeZone(timeZone) })}
        </Text>
      )}
      <LoadableView source={classes}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Banner icon={CalendarOff} message={emptyMessage} />
          ) : (
            sessions.map((session) => (
              <ClassRow
                key={session.id}
                session={session}
                timeZone={timeZone}
                isPayable={isPayable(session)}
              />
            ))
          )
        }
      </LoadableView>
    </Section>
  );
}
