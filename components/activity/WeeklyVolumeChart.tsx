import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Timeline } from '@/domain/activity/timeline';
import { sumLogs } from '@/domain/activity/totals';
import { formatDuration, MINUTE_SECONDS } from '@/domain/core/duration';
import { getCalendarRange, getWeekday, listDates } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';

export interface WeekProps {
  timeline: Timeline;
  /** Any local date within the week. */
  date: string;
}

export function WeeklyVolumeChart({ timeline, date }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeekday } = useFormatter();
  const weekMinutes = sumLogs(timeline.listWeekLogs(date)).durationMin;
  const bars = listDates(getCalendarRange(date, 'week')).map((day) => {
    const value = sumLogs(timeline.listDayLogs(day)).durationMin;
    return {
      label: formatWeekday(getWeekday(day), 'short'),
      value,
      valueLabel: formatNumber(value),
    };
  });

  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View>
          <Text variant="label" color="muted">
            {t('activity.week.volume')}
          </Text>
          <Text variant="greeting">{formatDuration(weekMinutes * MINUTE_SECONDS)}</Text>
        </View>
        <Text variant="caption" color="muted" className="pt-0.5">
          {t('activity.week.minutesPerDay')}
        </Text>
      </View>
      <BarChart
        title={t('activity.week.minutesPerDay')}
        bars={bars}
        emptyMessage={t('activity.week.noMinutes')}
      />
    </Card>
  );
}
