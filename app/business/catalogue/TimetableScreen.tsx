import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '@/app/navigation/params';
import { SessionAgenda } from '@/components/catalogue/SessionAgenda';
import { TimetablePager, type TimetableUnit } from '@/components/catalogue/TimetablePager';
import { TimetableSummary } from '@/components/catalogue/TimetableSummary';
import { WeekGrid } from '@/components/catalogue/WeekGrid';
import { Banner } from '@/components/ui/Banner';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import type { Session } from '@/domain/catalogue/schemas';
import { getHorizonDate, SERIES_HORIZON_WEEKS } from '@/domain/catalogue/series';
import { filterSessions, type SessionFilter } from '@/domain/catalogue/sessions';
import { localDateSchema } from '@/domain/core/fields';
import { getCalendarRange } from '@/domain/core/time';
import { useClub, useHasRole } from '@/hooks/business/useClub';
import { useSessions } from '@/hooks/catalogue/useSessions';
import { mapLoadable } from '@/hooks/core/loadable';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { useToday } from '@/hooks/core/useNow';

function ManagerActions({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={ClipboardList}
        variant="tinted"
        label={t('desk.day.title')}
        onPress={() => navigation.navigate('DayBookings', { date })}
      />
      <IconButton
        icon={Plus}
        variant="filled"
        label={t('catalogue.editor.new')}
        onPress={() => navigation.navigate('SessionEditor', { date })}
      />
    </>
  );
}

function useEmptyState(scope: TimetableUnit | 'filtered', date: string): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const addAction = {
    label: t('catalogue.timetable.empty.add'),
    onPress: () => navigation.navigate('SessionEditor', { date }),
  };
  return {
    icon: CalendarDays,
    title: t(`catalogue.timetable.empty.${scope}`),
    message: t(`catalogue.timetable.empty.${isManager ? 'managerHint' : 'instructorHint'}`),
    action: isManager ? addAction : undefined,
  };
}

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Timetable'>>();
  const { business, staff } = useClub();
  const isWideWindow = useIsWideWindow();
  const today = useToday(business.timeZone);
  const [unit, setUnit] = useState<TimetableUnit>(isWideWindow ? 'week' : 'day');
  const [filter, setFilter] = useState<SessionFilter>('scheduled');

  const date = localDateSchema.safeParse(params?.date).data ?? today;
  const range = getCalendarRange(date, unit);
  const isManager = useHasRole('manager');
  const allSessions = useSessions(business, range, isManager ? null : staff.userId);
  const sessions = mapLoadable(allSessions, (data) => filterSessions(data, filter));
  const emptyState = useEmptyState(filter === 'scheduled' ? unit : 'filtered', date);

  function showDate(nextDate: string): void {
    navigation.navigate('Tabs', { screen: 'Timetable', params: { date: nextDate } });
  }

  function openDay(day: string): void {
    setUnit('day');
    showDate(day);
  }

  function openRoster(session: Session): void {
    navigation.navigate('Roster', { sessionId: session.id });
  }

  return (
    <Page
      isWide
      layout="fill"
      title={t('common.tabs.Timetable')}
      actions={isManager ? <ManagerActions date={date} /> : undefined}
      toolbar={
        <>
          <TimetablePager
            unit={unit}
            date={date}
            today={today}
            onChangeUnit={setUnit}
            onChangeDate={showDate}
          />
          <TimetableSummary
            sessions={sessions.data ?? []}
            filter={filter}
            onChangeFilter={setFilter}
          />
          {unit === 'day' && business.closedDates.includes(date) && (
            <Banner icon={CalendarOff} message={t('catalogue.timetable.closedDay')} />
          )}
          {range.to > getHorizonDate(today) && (
            <Banner message={t('catalogue.recurrence.hint', { weeks: SERIES_HORIZON_WEEKS })} />
          )}
        </>
      }>
      {unit === 'week' && isWideWindow && sessions.data?.length ? (
        <WeekGrid
          business={business}
          range={range}
          sessions={sessions.data}
          onOpenSession={openRoster}
          onOpenDay={openDay}
        />
      ) : (
        <SessionAgenda
          key={`${range.from}/${range.to}`}
          sessions={sessions}
          timeZone={business.timeZone}
          hasDayHeadings={unit === 'week'}
          onOpenSession={openRoster}
          empty={emptyState}
        />
      )}
    </Page>
  );
}
