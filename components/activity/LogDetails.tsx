import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MuscleThumbnail } from '@/components/train/muscles/MuscleThumbnail';
import { IconTile } from '@/components/ui/IconTile';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import { Text } from '@/components/ui/Text';
import { listEntrySets } from '@/domain/train/listEntrySets';
import type { WorkoutLog } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { useLogSummary } from '@/hooks/activity/useLogSummary';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useExercises } from '@/hooks/train/useExercises';
import { FigureGrid } from './FigureGrid';
import { LinkedCard } from './LinkedCard';
import { RouteOutline } from './RouteOutline';
import { SetList } from './SetList';

function LoggedExercises({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, findExercise } = useExercises();
  const logRecords = useHistoryIndex().listLogRecords(log.id);

  return log.exercises.map((exercise, exerciseIndex) => {
    const sets = listEntrySets(log, exerciseIndex);
    // An exercise can occur twice in a log. A record of its total belongs to the last occurrence.
    const records = logRecords.filter(
      ({ set, performance }) => (set ?? performance.sets.at(-1))?.exerciseIndex === exerciseIndex
    );
    return (
      <LinkedCard
        key={exerciseIndex}
        title={getName(exercise)}
        subtitle={exercise.supersetId === null ? null : t('activity.log.superset')}
        leading={<MuscleThumbnail muscle={findExercise(exercise.exerciseId)?.muscles[0]} />}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.exerciseId })}>
        <SetList exercise={exercise} sets={sets} records={records} />
      </LinkedCard>
    );
  });
}

export function LogDetails({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { title, startTime, figures } = useLogSummary(log);
  const recordCount = useHistoryIndex().listLogRecords(log.id).length;
  const stats = figures.map(({ name, text }) => ({ label: t(`activity.figures.${name}`), text }));
  if (recordCount > 0) {
    stats.push({ label: t('activity.figures.recordCount'), text: formatNumber(recordCount) });
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon={SPORT_ICONS[log.sportType]} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="greeting">
            {title}
          </Text>
          <Text variant="label" color="muted">{`${formatDate(log.date)} · ${startTime}`}</Text>
        </View>
      </View>
      {log.note ? <Text selectable>{log.note}</Text> : null}
      {log.routeOutline ? <RouteOutline points={log.routeOutline} /> : null}
      <View className="gap-3">
        <FigureGrid figures={stats} />
        <LoggedExercises log={log} />
      </View>
    </>
  );
}
