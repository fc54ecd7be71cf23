import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { FilterChips } from '@/components/ui/Chips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { listMetricValues } from '@/domain/activity/exerciseProgress';
import type { Performance } from '@/domain/activity/historyIndex';
import { MAX_ESTIMATE_REPS, type Metric } from '@/domain/activity/metrics';
import { addToDate } from '@/domain/core/time';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';
import { useToday } from '@/hooks/core/useNow';

interface ExerciseChartProps {
  performances: Performance[];
  /** The metrics for which `performances` have values. The first is shown initially. */
  metrics: Metric[];
}

export function ExerciseChart({ performances, metrics }: ExerciseChartProps): ReactNode {
  const { t } = useTranslation();
  const { toDisplayValue, formatDisplayValue } = useMetricFormatter();
  const today = useToday();
  const [chosenMetric, setChosenMetric] = useState<Metric>();
  const [monthCount, setMonthCount] = useState<number | null>(null);
  const metric = metrics.find((candidate) => candidate === chosenMetric) ?? metrics[0];
  if (!metric) return null;

  const firstDate = monthCount === null ? null : addToDate(today, { months: -monthCount });
  const points = listMetricValues(performances, metric)
    .filter(({ date }) => firstDate === null || date >= firstDate)
    .map(({ date, value }) => ({ date, value: toDisplayValue(metric, value) }));

  return (
    <>
      <FilterChips
        label={t('activity.exercise.chartMetric')}
        value={metric}
        onChange={setChosenMetric}
        options={metrics.map((value) => ({ value, label: t(`activity.metrics.${value}`) }))}
      />
      <Card>
        <LineChart
          key={`${metric}/${monthCount}`}
          title={t(`activity.metrics.${metric}`)}
          points={points}
          formatValue={(value) => formatDisplayValue(metric, value)}
        />
        {points.length === 0 && (
          <Text variant="label" color="muted" className="py-10 text-center">
            {t('activity.exercise.noChartData')}
          </Text>
        )}
        <SegmentedControl
          label={t('activity.exercise.chartPeriod')}
          value={monthCount}
          onChange={setMonthCount}
          options={[
            { value: 3, label: t('activity.exercise.periods.quarter') },
            { value: 12, label: t('activity.exercise.periods.year') },
            { value: null, label: t('activity.exercise.periods.allTime') },
          ]}
        />
        {metric === 'oneRepMax' && (
          <Text variant="caption" color="muted">
            {t('activity.exercise.oneRepMaxHint', { limit: MAX_ESTIMATE_REPS })}
          </Text>
        )}
      </Card>
    </>
  );
}
