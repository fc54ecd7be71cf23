import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MuscleThumbnail } from '@/components/train/muscles/MuscleThumbnail';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Timeline } from '@/domain/activity/timeline';
import type { ExerciseEntry } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';
import { useExercises } from '@/hooks/train/useExercises';

const RECENT_LOG_COUNT = 100;
const MAX_ROW_COUNT = 12;

/** The exercises that were trained last, each with its main record. */
export function RecentExercises({ timeline }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, findExercise } = useExercises();
  const { formatRecord } = useMetricFormatter();
  const { listExerciseRecords } = useHistoryIndex();
  const entries = timeline.logs.slice(0, RECENT_LOG_COUNT).flatMap((log) => log.exercises);
  const exercises = uniqBy(entries, (entry) => entry.exerciseId).slice(0, MAX_ROW_COUNT);

  function renderExercise(exercise: ExerciseEntry): ReactNode {
    const { exerciseId } = exercise;
    const [record] = listExerciseRecords(exerciseId);
    return (
      <Row
        key={exerciseId}
        title={getName(exercise)}
        subtitle={record && formatRecord(record)}
        leading={<MuscleThumbnail muscle={findExercise(exerciseId)?.muscles[0]} />}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
      />
    );
  }

  return (
    <Section
      title={t('activity.progress.exercises')}
      link={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Exercises') }}>
      {exercises.map(renderExercise)}
      {exercises.length === 0 && (
        <Card>
          <Text variant="label" color="muted">
            {t('activity.progress.noExercises')}
          </Text>
        </Card>
      )}
    </Section>
  );
}
