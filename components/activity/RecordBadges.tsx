import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import type { PersonalRecord } from '@/domain/activity/historyIndex';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';

/** The records of one exercise. */
export function RecordBadges({ records }: { records: PersonalRecord[] }): ReactNode {
  const { formatRecord } = useMetricFormatter();
  if (records.length === 0) return null;

  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {records.map((record) => (
        <Pill key={record.metric} tone="warning" icon={Trophy} label={formatRecord(record)} />
      ))}
    </View>
  );
}
