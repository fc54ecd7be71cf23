import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TABULAR_DIGITS } from '@/components/ui/textStyles';
import { getVolumeKg } from '@/domain/activity/metrics';
import { formatClock } from '@/domain/core/duration';
import { SECOND_MS } from '@/domain/core/time';
import { listDraftSets } from '@/domain/train/draft';
import { getElapsedSeconds, type ActiveWorkout } from '@/domain/train/workout';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';
import { useNow } from '@/hooks/core/useNow';

export function WorkoutStat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View role="group" aria-label={label} className="flex-1 items-center">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text
        variant="section"
        maxFontSizeMultiplier={1.2}
        className="text-center"
        style={TABULAR_DIGITS}>
        {value}
      </Text>
    </View>
  );
}

/** A component of its own, so that the clock re-renders nothing else. */
function ElapsedTimeStat({ startedAt }: { startedAt: number }): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = getElapsedSeconds(startedAt, useNow(SECOND_MS));
  return <WorkoutStat label={t('train.stats.duration')} value={formatClock(elapsedSeconds)} />;
}

export function WorkoutStats({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMetric } = useMetricFormatter();
  const sets = listDraftSets(workout.exercises);
  const completedSets = sets.filter((set) => set.isCompleted);

  return (
    <View className="gap-2">
      <View className="flex-row">
        <ElapsedTimeStat startedAt={workout.startedAt} />
        <WorkoutStat
          label={t('train.stats.volume')}
          value={formatMetric('totalVolume', getVolumeKg(completedSets))}
        />
        <WorkoutStat
          label={t('train.stats.sets')}
          value={`${completedSets.length}/${sets.length}`}
        />
      </View>
      <ProgressBar label={t('train.stats.progress')} ratio={completedSets.length / sets.length} />
    </View>
  );
}
