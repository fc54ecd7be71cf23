import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MuscleMap } from '@/components/train/muscles/MuscleMap';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countSetsByMuscle } from '@/domain/activity/totals';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useExercises } from '@/hooks/train/useExercises';
import type { WeekProps } from './WeeklyVolumeChart';

export function MuscleSets({ timeline, date }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { findExercise } = useExercises();
  const muscleCounts = countSetsByMuscle(timeline.listWeekLogs(date), findExercise);
  const maxSetCount = muscleCounts[0]?.setCount ?? 0;

  return (
    <Section title={t('activity.progress.muscles')}>
      <Card>
        <MuscleMap muscleCounts={muscleCounts} height={220} />
        {muscleCounts.map(({ muscle, setCount }) => (
          <View key={muscle} className="flex-row items-center gap-3">
            <Text variant="label" className="w-2/5">
              {t(`train.muscles.${muscle}`)}
            </Text>
            <View aria-hidden className="flex-1">
              <ProgressBar label={t(`train.muscles.${muscle}`)} ratio={setCount / maxSetCount} />
            </View>
            <Text variant="labelStrong" className="min-w-9 text-right">
              {formatNumber(setCount)}
            </Text>
          </View>
        ))}
        <Text variant={maxSetCount > 0 ? 'caption' : 'label'} color="muted">
          {t(maxSetCount > 0 ? 'activity.progress.musclesHint' : 'activity.progress.noSets')}
        </Text>
      </Card>
    </Section>
  );
}
