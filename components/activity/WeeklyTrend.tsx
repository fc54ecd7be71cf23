import { rangeRight, round } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { FilterChips } from '@/components/ui/Chips';
import { Section } from '@/components/ui/Section';
import { sumLogs, type Totals } from '@/domain/activity/totals';
import { addToDate, getCalendarRange } from '@/domain/core/time';
import {
  DISTANCE_UNITS,
  toDisplayDistance,
  toDisplayWeight,
  WEIGHT_UNITS,
  type UnitSystem,
} from '@/domain/core/units';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import type { WeekProps } from './WeeklyVolumeChart';

const WEEK_COUNT = 6;
const TREND_TOTALS = ['durationMin', 'distanceKm', 'volumeKg', 'workoutCount'] as const;

function getDisplayedTotal(totals: Totals, name: keyof Totals, units: UnitSystem): number {
  if (name === 'distanceKm') return round(toDisplayDistance(totals.distanceKm, units), 1);
  if (name === 'volumeKg') return Math.round(toDisplayWeight(totals.volumeKg, units));
  return totals[name];
}

/** Compares the week of `date` with the weeks before it. */
export function WeeklyTrend({ timeline, date }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { formatDate, formatNumber } = useFormatter();
  const [totalName, setTotalName] = useState<keyof Totals>('durationMin');
  const labels = {
    durationMin: t('train.durationParts.minutes'),
    distanceKm: `${t('activity.figures.distance')} (${DISTANCE_UNITS[units]})`,
    volumeKg: `${t('activity.figures.volume')} (${WEIGHT_UNITS[units]})`,
    workoutCount: t('activity.figures.workoutCount'),
  };
  const bars = rangeRight(WEEK_COUNT).map((weeksAgo) => {
    const monday = addToDate(getCalendarRange(date, 'week').from, { weeks: -weeksAgo });
    const value = getDisplayedTotal(sumLogs(timeline.listWeekLogs(monday)), totalName, units);
    return { label: formatDate(monday, 'dayMonth'), value, valueLabel: formatNumber(value) };
  });

  return (
    <Section title={t('activity.progress.trend')}>
      <FilterChips
        label={t('activity.progress.trend')}
        value={totalName}
        onChange={setTotalName}
        options={TREND_TOTALS.map((value) => ({ value, label: labels[value] }))}
      />
      <Card>
        <BarChart
          title={`${t('activity.progress.trend')}, ${labels[totalName]}`}
          bars={bars}
          emptyMessage={t('activity.exercise.noChartData')}
        />
      </Card>
    </Section>
  );
}
