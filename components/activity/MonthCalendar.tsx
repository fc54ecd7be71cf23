import { chunk } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Timeline } from '@/domain/activity/timeline';
import { getCalendarRange, listDates, WEEKDAYS } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { DayMarker } from './DayMarker';

interface MonthCalendarProps {
  timeline: Timeline;
  /** Any local date within the month. */
  date: string;
  today: string;
  selectedDay: string | null;
  onSelect(day: string | null): void;
}

/** Marks the days that have a log. Pressing the selected day again clears the selection. */
export function MonthCalendar({
  timeline,
  date,
  today,
  selectedDay,
  onSelect,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const month = getCalendarRange(date, 'month');
  const days = listDates({
    from: getCalendarRange(month.from, 'week').from,
    to: getCalendarRange(month.to, 'week').to,
  });

  function renderDay(day: string): ReactNode {
    if (day < month.from || day > month.to) return <View key={day} className="flex-1" />;
    const count = timeline.listDayLogs(day).length;
    const isSelected = day === selectedDay;
    const isDisabled = day > today && count === 0;
    return (
      <Pressable
        key={day}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${formatDate(day, 'long')}, ${t('activity.workoutCount', { count })}`}
        disabled={isDisabled}
        onPress={() => onSelect(isSelected ? null : day)}
        className={`h-11 flex-1 items-center justify-center active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}>
        <DayMarker day={day} hasLog={count > 0} isToday={day === today} isSelected={isSelected} />
      </Pressable>
    );
  }

  return (
    <View className="rounded-sheet border border-line px-2 py-3">
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" className="flex-1 text-center">
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {chunk(days, WEEKDAYS.length).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
