import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCalendarRange, getDayOfMonth, getWeekday, listDates } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { PeriodPager } from './PeriodPager';
import { Text } from './Text';

interface DayStripProps {
  date: string;
  today: string;
  onChange(date: string): void;
  minimumDate?: string;
}

/** Selects one day from a pageable week. */
export function DayStrip({ date, today, onChange, minimumDate }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();

  function renderDay(day: string): ReactNode {
    const isSelected = day === date;
    const isDisabled = minimumDate !== undefined && day < minimumDate;
    const restingSurface = day === today ? 'bg-brandTint' : 'bg-surface';
    return (
      <Pressable
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(day, 'long')}
        disabled={isDisabled}
        onPress={() => onChange(day)}
        className={`flex-1 px-0.5 active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}>
        <View
          className={`items-center rounded-thumbnail py-2 ${isSelected ? 'bg-brand' : restingSurface}`}>
          <Text
            variant="caption"
            color={isSelected ? 'white' : 'muted'}
            maxFontSizeMultiplier={1.2}>
            {formatWeekday(getWeekday(day), 'short')}
          </Text>
          <Text variant="strong" color={isSelected ? 'white' : 'ink'}>
            {getDayOfMonth(day)}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <PeriodPager unit="week" date={date} onChange={onChange} minimumDate={minimumDate} />
      <View role="radiogroup" aria-label={t('common.period.day')} className="-mx-0.5 flex-row">
        {listDates(getCalendarRange(date, 'week')).map(renderDay)}
      </View>
    </View>
  );
}
