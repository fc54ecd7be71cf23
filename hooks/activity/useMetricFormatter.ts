import { identity } from 'es-toolkit/function';
import { round } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { METRICS, type Metric, type Quantity } from '@/domain/activity/metrics';
import { formatClock } from '@/domain/core/duration';
import {
  DISTANCE_UNITS,
  toDisplayDistance,
  toDisplayWeight,
  WEIGHT_UNITS,
} from '@/domain/core/units';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';

interface MetricFormatter {
  /** Converts a stored value to the user's units, so that a chart has round ticks in them. */
  toDisplayValue(metric: Metric, storedValue: number): number;
  formatDisplayValue(metric: Metric, displayValue: number): string;
  formatMetric(metric: Metric, storedValue: number): string;
  /** For example "Heaviest weight: 100 kg". */
  formatRecord(record: { metric: Metric; value: number }): string;
}

export function useMetricFormatter(): MetricFormatter {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { formatNumber } = useFormatter();

  const formatWeight = (weight: number): string => `${formatNumber(weight)} ${WEIGHT_UNITS[units]}`;
  const codecs: Record<
    Quantity,
    { convert(value: number): number; format(value: number): string }
  > = {
    weight: { convert: (kg) => toDisplayWeight(kg, units), format: formatWeight },
    estimatedWeight: {
      convert: (kg) => round(toDisplayWeight(kg, units), 1),
      format: formatWeight,
    },
    volume: { convert: (kg) => Math.round(toDisplayWeight(kg, units)), format: formatWeight },
    reps: { convert: identity, format: (count) => t('train.repCount', { count }) },
    duration: { convert: identity, format: formatClock },
    distance: {
      convert: (km) => toDisplayDistance(km, units),
      format: (distance) => `${formatNumber(distance)} ${DISTANCE_UNITS[units]}`,
    },
  };

  function toDisplayValue(metric: Metric, storedValue: number): number {
    return codecs[METRICS[metric].quantity].convert(storedValue);
  }

  function formatDisplayValue(metric: Metric, displayValue: number): string {
    return codecs[METRICS[metric].quantity].format(displayValue);
  }

  function formatMetric(metric: Metric, storedValue: number): string {
    return formatDisplayValue(metric, toDisplayValue(metric, storedValue));
  }

  return {
    toDisplayValue,
    formatDisplayValue,
    formatMetric,
    formatRecord: ({ metric, value }) =>
      `${t(`activity.metrics.${metric}`)}: ${formatMetric(metric, value)}`,
  };
}
