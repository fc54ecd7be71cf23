import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { PersonalRecord } from '@/domain/activity/historyIndex';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';

/** The records of one exercise. */
export function RecordBadges({ records }: { records: PersonalRecord[] }): ReactNode {
  const { formatRecord } = useMetricFormatter();
  if (records.length === 0) return null;

  return (
    <View className="w-full gap-1.5 rounded-thumbnail bg-warningTint px-3 py-2.5">
      {records.map((record) => (
        <View key={record.metric} className="flex-row items-center gap-2">
          <Trophy size={12} color={colors.warning} />
          <Text variant="captionStrong" color="warning" className="flex-1">
            {formatRecord(record)}
          </Text>
        </View>
      ))}
    </View>
  );
}
