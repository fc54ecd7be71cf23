import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import { Text } from '@/components/ui/Text';
import type { WorkoutLog } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { isSelfExplanatory, useLogSummary } from '@/hooks/activity/useLogSummary';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useExercises } from '@/hooks/train/useExercises';

export function LogRow({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { title, startTime, figures } = useLogSummary(log);
  const { getName } = useExercises();
  const recordCount = useHistoryIndex().listLogRecords(log.id).length;

  return (
    <Row
      title={title}
      subtitle={`${formatDate(log.date, 'weekdayDayMonth')} · ${startTime}`}
      leading={<IconTile icon={SPORT_ICONS[log.sportType]} />}
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}>
      {figures.filter(isSelfExplanatory).map(({ name, text }) => (
        <Pill key={name} label={text} />
      ))}
      {recordCount > 0 && (
        <Pill
          tone="warning"
          icon={Trophy}
          label={t('activity.recordCount', { count: recordCount })}
        />
      )}
      {log.exercises.length > 0 && (
        <Text variant="caption" color="muted" numberOfLines={2} className="w-full">
          {log.exercises.map(getName).join(', ')}
        </Text>
      )}
    </Row>
  );
}
