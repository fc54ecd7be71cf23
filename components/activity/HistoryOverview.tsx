import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Timeline } from '@/domain/activity/timeline';
import { MonthCalendar } from './MonthCalendar';
import { WeeklyVolumeChart } from './WeeklyVolumeChart';

export interface HistoryPeriod {
  unit: 'week' | 'month';
  /** Any local date within the week or month. */
  date: string;
  /** The day that is selected in the calendar. */
  day: string | null;
}

interface HistoryOverviewProps {
  timeline: Timeline;
  today: string;
  period: HistoryPeriod;
  onChange(period: HistoryPeriod): void;
}

/** Shows a week as a chart, or a month as a calendar. */
export function HistoryOverview({
  timeline,
  today,
  period: { unit, date, day },
  onChange,
}: HistoryOverviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <SegmentedControl
        label={t('activity.history.view')}
        value={unit}
        onChange={(nextUnit) => onChange({ unit: nextUnit, date, day: null })}
        options={[
          { value: 'week', label: t('common.period.week') },
          { value: 'month', label: t('activity.history.calendar') },
        ]}
      />
      <PeriodPager
        unit={unit}
        date={date}
        maximumDate={today}
        onChange={(nextDate) => onChange({ unit, date: nextDate, day: null })}
      />
      {unit === 'week' ? (
        <WeeklyVolumeChart timeline={timeline} date={date} />
      ) : (
        <MonthCalendar
          timeline={timeline}
          date={date}
          today={today}
          selectedDay={day}
          onSelect={(nextDay) => onChange({ unit, date: nextDay ?? date, day: nextDay })}
        />
      )}
    </View>
  );
}
