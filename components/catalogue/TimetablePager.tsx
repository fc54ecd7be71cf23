import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DayStrip } from '@/components/ui/DayStrip';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';

const UNITS = ['day', 'week'] as const;
export type TimetableUnit = (typeof UNITS)[number];

interface TimetablePagerProps {
  unit: TimetableUnit;
  date: string;
  today: string;
  onChangeUnit(unit: TimetableUnit): void;
  onChangeDate(date: string): void;
}

export function TimetablePager({
  unit,
  date,
  today,
  onChangeUnit,
  onChangeDate,
}: TimetablePagerProps): ReactNode {
  const { t } = useTranslation();
  const isWideWindow = useIsWideWindow();
  const unitOptions = UNITS.map((value) => ({ value, label: t(`common.period.${value}`) }));

  return (
    <View className={isWideWindow ? 'flex-row items-start gap-8' : 'gap-1'}>
      <View className={`flex-row items-center gap-3 ${isWideWindow ? 'w-80' : ''}`}>
        <View className="flex-1">
          <SegmentedControl
            label={t('catalogue.timetable.view')}
            options={unitOptions}
            value={unit}
            onChange={onChangeUnit}
          />
        </View>
        <Button
          variant="tinted"
          size="small"
          label={t('common.today')}
          isDisabled={date === today}
          onPress={() => onChangeDate(today)}
        />
      </View>
      <View className={isWideWindow ? 'flex-1 pt-1' : ''}>
        {unit === 'day' ? (
          <DayStrip date={date} today={today} onChange={onChangeDate} />
        ) : (
          <PeriodPager unit="week" date={date} onChange={onChangeDate} />
        )}
      </View>
    </View>
  );
}
