import { upperFirst } from 'es-toolkit/string';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addToDate, getCalendarRange, type CalendarUnit } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodPagerProps {
  unit: CalendarUnit;
  /** Any local date within the displayed period. */
  date: string;
  onChange(date: string): void;
  minimumDate?: string;
  maximumDate?: string;
}

/** Steps backward and forward by one day, week or month. */
export function PeriodPager({
  unit,
  date,
  onChange,
  minimumDate,
  maximumDate,
}: PeriodPagerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const range = getCalendarRange(date, unit);
  const titles = {
    day: formatDate(date, 'long'),
    week: formatDateRange(range),
    month: formatDate(date, 'monthYear'),
  };

  function movePeriod(step: number): void {
    const nextDate = addToDate(date, { [unit]: step });
    if (minimumDate && nextDate < minimumDate) onChange(minimumDate);
    else if (maximumDate && nextDate > maximumDate) onChange(maximumDate);
    else onChange(nextDate);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        isDisabled={minimumDate !== undefined && range.from <= minimumDate}
        onPress={() => movePeriod(-1)}
      />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {upperFirst(titles[unit])}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`common.next.${unit}`)}
        isDisabled={maximumDate !== undefined && range.to >= maximumDate}
        onPress={() => movePeriod(1)}
      />
    </View>
  );
}
