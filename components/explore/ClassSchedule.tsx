import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTimeZone } from '@/components/business/describeTimeZone';
import { Banner } from '@/components/ui/Banner';
import { DayStrip } from '@/components/ui/DayStrip';
import { LoadableView } from '@/components/ui/LoadableView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Business } from '@/domain/business/schemas';
import { DEVICE_TIME_ZONE, toTimestamp } from '@/domain/core/time';
import { useUpcomingItems } from '@/hooks/bookings/useMyBookings';
import { useClassSchedule } from '@/hooks/explore/useClassSchedule';
import { useIsPayable } from '@/hooks/explore/useIsPayable';
import { ClassRow } from './ClassRow';

export function ClassSchedule({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { today, date, selectDate, classes } = useClassSchedule(business);
  const isPayable = useIsPayable(business);
  const { data: reservations = [] } = useUpcomingItems();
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
          {t('explore.page.clubTime', { timeZone: describeTimeZone(timeZone) })}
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
                reservation={reservations.find(({ sessionId }) => sessionId === session.id)}
              />
            ))
          )
        }
      </LoadableView>
    </Section>
  );
}
