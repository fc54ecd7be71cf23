import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendanceOffers } from '@/components/bookings/AttendanceOffers';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { FilterChips } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { filterTimeline, type Timeline } from '@/domain/activity/timeline';
import type { Sport } from '@/domain/core/sports';
import { getCalendarRange } from '@/domain/core/time';
import type { WorkoutLog } from '@/domain/train/schemas';
import { useHistoryList } from '@/hooks/activity/useHistoryList';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { HistoryOverview, type HistoryPeriod } from './HistoryOverview';
import { LogRow } from './LogRow';

function getMonth(log: WorkoutLog | undefined): string | undefined {
  return log?.date.slice(0, 'YYYY-MM'.length);
}

/** The list of logs, which starts at the end of the period that its chart or calendar shows. */
export function HistoryBrowser({ timeline: fullTimeline }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const [period, setPeriod] = useState<HistoryPeriod>({ unit: 'week', date: today, day: null });
  const { sports } = fullTimeline;
  const sport = sports.find((candidate) => candidate === chosenSport) ?? null;
  const timeline = useMemo(() => filterTimeline(fullTimeline, sport), [fullTimeline, sport]);
  const lastDate = getCalendarRange(period.date, period.unit).to;
  const logs = useHistoryList(timeline, lastDate < today ? lastDate : null);
  const { day } = period;

  function renderLog(log: WorkoutLog, index: number): ReactElement {
    const row = <LogRow log={log} />;
    if (day && index === 0) {
      const link = {
        label: t('activity.history.showAllDays'),
        onPress: () => setPeriod({ ...period, day: null }),
      };
      return (
        <Section title={formatDate(day)} link={link}>
          {row}
        </Section>
      );
    }
    const startsMonth = !day && getMonth(log) !== getMonth(logs.data?.[index - 1]);
    if (!startsMonth) return row;
    return <Section title={upperFirst(formatDate(log.date, 'monthYear'))}>{row}</Section>;
  }

  return (
    <List
      source={day ? timeline.listDayLogs(day) : logs}
      renderItem={renderLog}
      empty={{
        icon: CalendarDays,
        title: t(day ? 'activity.history.emptyDay' : 'activity.history.emptyPeriod'),
        action: {
          label: t('activity.editor.newTitle'),
          onPress: () => navigation.navigate('ActivityEditor', { date: day ?? period.date }),
        },
      }}
      header={
        <>
          <SyncStatusBanner />
          <AttendanceOffers />
          {sports.length > 1 && (
            <FilterChips
              label={t('activity.editor.sport')}
              value={sport}
              onChange={setChosenSport}
              options={[
                { value: null, label: t('activity.history.allSports') },
                ...sports.map((value) => ({ value, label: t(`common.sports.${value}`) })),
              ]}
            />
          )}
          <HistoryOverview timeline={timeline} today={today} period={period} onChange={setPeriod} />
        </>
      }
    />
  );
}
