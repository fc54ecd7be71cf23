import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { RecordList } from '@/components/activity/RecordList';
import { useShareLog } from '@/components/activity/useShareLog';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { MuscleMap } from '@/components/train/muscles/MuscleMap';
import { RoutineOffer } from '@/components/train/workout/RoutineOffer';
import { WorkoutStat } from '@/components/train/workout/WorkoutStats';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { SuccessView } from '@/components/ui/SuccessView';
import { Text } from '@/components/ui/Text';
import { getVolumeKg, listWorkingSets } from '@/domain/activity/metrics';
import { countSetsByMuscle } from '@/domain/activity/totals';
import { formatDuration } from '@/domain/core/duration';
import { workoutLogCollection, type WorkoutLog } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useLoadableRecord } from '@/hooks/sync/useRecords';
import { useExercises } from '@/hooks/train/useExercises';

function WorkoutSummary({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatMetric } = useMetricFormatter();
  const records = useHistoryIndex().listLogRecords(log.id);
  const muscleCounts = countSetsByMuscle([log], useExercises().findExercise);
  const shareLog = useShareLog(log);
  const name = log.name ?? formatDate(log.date, 'long');

  return (
    <>
      <SuccessView
        title={t('train.summary.title')}
        message={
          records.length > 0
            ? `${name} · ${t('activity.recordCount', { count: records.length })}`
            : name
        }
      />
      <View className="flex-row rounded-sheet border border-line px-2 py-4">
        <WorkoutStat
          label={t('train.stats.duration')}
          value={formatDuration(log.durationSeconds)}
        />
        <WorkoutStat
          label={t('train.stats.volume')}
          value={formatMetric('totalVolume', getVolumeKg(log.sets))}
        />
        <WorkoutStat
          label={t('train.stats.workingSets')}
          value={String(listWorkingSets(log.sets).length)}
        />
      </View>
      <SyncStatusBanner />
      <RoutineOffer log={log} />
      <Button variant="tinted" icon={Share2} label={t('activity.log.share')} onPress={shareLog} />
      {records.length > 0 && (
        <Section title={t('train.summary.records', { count: records.length })}>
          <RecordList records={records} />
        </Section>
      )}
      {muscleCounts.length > 0 && (
        <Section title={t('train.summary.muscles')}>
          <Card>
            <MuscleMap muscleCounts={muscleCounts} height={180} />
            <Text variant="label" color="muted" className="text-center">
              {muscleCounts.map(({ muscle }) => t(`train.muscles.${muscle}`)).join(', ')}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function WorkoutSummaryScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutSummary'>): ReactNode {
  const { t } = useTranslation();
  const { logId } = route.params;
  const storedLog = useLoadableRecord(workoutLogCollection, logId);
  const footer = (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t('train.summary.details')}
        onPress={() => navigation.replace('LogDetail', { logId })}
        className="flex-1"
      />
      <Button label={t('common.done')} onPress={navigation.goBack} className="flex-1" />
    </View>
  );

  return (
    <LoadablePage title={t('activity.log.workout')} source={storedLog}>
      {(log) => (
        <Page header={<View />} footer={footer}>
          <WorkoutSummary log={log} />
        </Page>
      )}
    </LoadablePage>
  );
}
