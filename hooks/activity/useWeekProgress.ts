import { useTranslation } from 'react-i18next';
import type { Timeline } from '@/domain/activity/timeline';
import { sumLogs, type Totals } from '@/domain/activity/totals';
import { formatDuration, MINUTE_SECONDS } from '@/domain/core/duration';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useGoal } from './useGoal';
import { useMetricFormatter } from './useMetricFormatter';

interface WeekProgress {
  totals: Totals;
  /** The workout count names the weekly goal, if there is one: "2 of 3 workouts". */
  totalTexts: Record<keyof Totals, string>;
  streakText: string | undefined;
}

/** Summarizes the week that contains `date`. */
export function useWeekProgress(timeline: Timeline, date: string): WeekProgress {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { formatMetric } = useMetricFormatter();
  const { weeklyWorkouts } = useGoal().goal;
  const totals = sumLogs(timeline.listWeekLogs(date));
  const streakWeekCount = timeline.countStreakWeeks(date);

  return {
    totals,
    totalTexts: {
      workoutCount:
        weeklyWorkouts > 0
          ? t('activity.week.goalProgress', { done: totals.workoutCount, count: weeklyWorkouts })
          : t('activity.workoutCount', { count: totals.workoutCount }),
      durationMin: formatDuration(totals.durationMin * MINUTE_SECONDS),
      distanceKm: formatDistance(totals.distanceKm),
      volumeKg: formatMetric('totalVolume', totals.volumeKg),
    },
    streakText:
      streakWeekCount > 0 ? t('activity.week.streak', { count: streakWeekCount }) : undefined,
  };
}
