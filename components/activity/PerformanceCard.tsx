import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Performance } from '@/domain/activity/historyIndex';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { useLogSummary } from '@/hooks/activity/useLogSummary';
import { useFormatter } from '@/hooks/core/useFormatter';
import { LinkedCard } from './LinkedCard';
import { SetList } from './SetList';

/** One workout in the history of an exercise. */
export function PerformanceCard({ performance }: { performance: Performance }): ReactNode {
  const { log, exercise, sets } = performance;
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { title } = useLogSummary(log);
  const logRecords = useHistoryIndex().listLogRecords(log.id);
  const records = logRecords.filter((record) => record.performance === performance);

  return (
    <LinkedCard
      title={formatDate(log.date)}
      subtitle={title}
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}>
      <SetList exercise={exercise} sets={sets} records={records} />
    </LinkedCard>
  );
}
