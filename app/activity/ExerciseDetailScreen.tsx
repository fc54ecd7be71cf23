import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { ExerciseChart } from '@/components/activity/ExerciseChart';
import { ExerciseRecords } from '@/components/activity/ExerciseRecords';
import { PerformanceCard } from '@/components/activity/PerformanceCard';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { MuscleMap } from '@/components/train/muscles/MuscleMap';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { listMuscleShares } from '@/domain/activity/totals';
import type { Exercise } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { useExercises } from '@/hooks/train/useExercises';

interface ExerciseHeadingProps {
  name: string;
  exercise: Exercise | null;
}

function ExerciseHeading({ name, exercise }: ExerciseHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <Text role="heading" aria-level={2} variant="greeting">
          {name}
        </Text>
        {exercise && (
          <View className="flex-row flex-wrap gap-1.5">
            {exercise.muscles.map((muscle, index) => (
              <Pill
                key={muscle}
                tone={index === 0 ? 'brand' : 'neutral'}
                label={t(`train.muscles.${muscle}`)}
              />
            ))}
          </View>
        )}
      </View>
      {exercise && <MuscleMap muscleCounts={listMuscleShares(exercise.muscles)} height={120} />}
    </View>
  );
}

export function ExerciseDetailScreen({ route }: ScreenProps<'ExerciseDetail'>): ReactNode {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const historyIndex = useHistoryIndex();
  const exercise = useExercises().findExercise(exerciseId);
  // A deleted custom exercise is known only from its logs.
  const name = exercise?.name ?? historyIndex.findLastPerformance(exerciseId)?.exercise.name;
  const performances = historyIndex.listPerformances(exerciseId);
  const records = historyIndex.listExerciseRecords(exerciseId);
  const items = useMemo(
    () => performances.map((performance) => ({ id: performance.log.id, performance })),
    [performances]
  );

  function renderItem({ performance }: (typeof items)[number], index: number): ReactElement {
    const card = <PerformanceCard performance={performance} />;
    return index === 0 ? <Section title={t('activity.history.title')}>{card}</Section> : card;
  }

  if (name === undefined) {
    return (
      <Page title={t('activity.exercise.title')}>
        <UnavailableState />
      </Page>
    );
  }
  return (
    <Page title={t('activity.exercise.title')} layout="fill">
      <List
        source={items}
        renderItem={renderItem}
        empty={{
          icon: ChartLine,
          title: t('activity.exercise.emptyTitle'),
          message: t('activity.exercise.emptyMessage'),
        }}
        header={
          <>
            <DownloadFailureBanner />
            <ExerciseHeading name={name} exercise={exercise} />
            <ExerciseChart
              performances={performances}
              metrics={records.map(({ metric }) => metric)}
            />
            <ExerciseRecords records={records} performances={performances} />
          </>
        }
      />
    </Page>
  );
}
