import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SIDE_COLUMN_CLASS } from '@/components/ui/SplitList';
import { getCalendarRange, type CalendarUnit, type DateRange } from '@/domain/core/time';
import { isReportRange, MAX_REPORT_DAYS } from '@/domain/finances/contracts';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';

type PeriodMode = CalendarUnit | 'range';

const MODES: PeriodMode[] = ['day', 'week', 'month', 'range'];

interface ReportPeriodPickerProps {
  range: DateRange;
  today: string;
  onChange(range: DateRange): void;
}

function RangeFields({ range, onChange }: Omit<ReportPeriodPickerProps, 'today'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row gap-3">
        {(['from', 'to'] as const).map((name) => (
          <DateTimeField
            key={name}
            mode="date"
            label={t(`finances.${name}`)}
            value={range[name]}
            onChange={(date) => onChange({ ...range, [name]: date })}
            className="flex-1"
          />
        ))}
      </View>
      {!isReportRange(range) && (
        <Banner tone="warning" message={t('finances.invalidRange', { limit: MAX_REPORT_DAYS })} />
      )}
    </>
  );
}

export function ReportPeriodPicker({ range, today, onChange }: ReportPeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const isWideWindow = useIsWideWindow();
  const [mode, setMode] = useState<PeriodMode>('month');
  const latestDate = range.to < today ? range.to : today;

  function selectMode(selectedMode: PeriodMode): void {
    setMode(selectedMode);
    if (selectedMode !== 'range') onChange(getCalendarRange(latestDate, selectedMode));
  }

  // On a wide window, the columns match those of the `SplitList` below.
  return (
    <View className={isWideWindow ? '-mx-4 flex-row' : 'gap-4'}>
      <View className={isWideWindow ? `${SIDE_COLUMN_CLASS} px-4` : ''}>
        <SegmentedControl
          label={t('finances.period')}
          options={MODES.map((value) => ({
            value,
            label: value === 'range' ? t('finances.range') : t(`common.period.${value}`),
          }))}
          value={mode}
          onChange={selectMode}
        />
      </View>
      <View className={`gap-4 ${isWideWindow ? 'flex-1 px-4' : ''}`}>
        {mode === 'range' ? (
          <RangeFields range={range} onChange={onChange} />
        ) : (
          <PeriodPager
            unit={mode}
            date={latestDate}
            maximumDate={today}
            onChange={(date) => onChange(getCalendarRange(date, mode))}
          />
        )}
      </View>
    </View>
  );
}
