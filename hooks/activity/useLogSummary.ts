import { useTranslation } from 'react-i18next';
import { getLogTimeZone } from '@/domain/activity/logTimes';
import { getVolumeKg, listWorkingSets } from '@/domain/activity/metrics';
import { formatPaceOrSpeed } from '@/domain/activity/pace';
import { getLogDistanceKm } from '@/domain/activity/totals';
import { formatClock, formatDuration } from '@/domain/core/duration';
import type { WorkoutLog } from '@/domain/train/schemas';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useMetricFormatter } from './useMetricFormatter';

interface LogFigure {
  name: 'duration' | 'movingTime' | 'distance' | 'pace' | 'speed' | 'kcal' | 'volume' | 'setCount';
  text: string;
}

const SELF_EXPLANATORY_FIGURES: LogFigure['name'][] = [
  'duration',
  'volume',
  'distance',
  'pace',
  'speed',
];

/** Tells whether `figure` can be understood without a label. */
export function isSelfExplanatory(figure: LogFigure): boolean {
  return SELF_EXPLANATORY_FIGURES.includes(figure.name);
}

interface LogSummary {
  title: string;
  /** The wall-clock time where it happened. */
  startTime: string;
  /** The figures that the log has, in order of priority. */
  figures: LogFigure[];
}

function buildFigure(
  name: LogFigure['name'],
  value: number | null,
  formatValue: (value: number) => string
): LogFigure | null {
  return value ? { name, text: formatValue(value) } : null;
}

export function useLogSummary(log: WorkoutLog): LogSummary {
  const { t } = useTranslation();
  const { units } = useProfile();
  const formatter = useFormatter();
  const { formatMetric } = useMetricFormatter();
  const { formatDistance, formatNumber, formatTime } = formatter;

  const figures = [
    buildFigure(
      'duration',
      log.durationSeconds,
      log.sets.length > 0 ? formatDuration : formatClock
    ),
    buildFigure('volume', getVolumeKg(log.sets), (kg) => formatMetric('totalVolume', kg)),
    buildFigure('distance', getLogDistanceKm(log), formatDistance),
    formatPaceOrSpeed(log, units, formatter),
    buildFigure('setCount', listWorkingSets(log.sets).length, formatNumber),
    buildFigure('movingTime', log.movingSeconds, formatClock),
    buildFigure('kcal', log.kcal, (kcal) => `${formatNumber(kcal)} kcal`),
  ];
  return {
    title: log.name ?? t(`common.sports.${log.sportType}`),
    startTime: formatTime(log.startedAt, getLogTimeZone(log)),
    figures: figures.filter((figure) => figure !== null),
  };
}
