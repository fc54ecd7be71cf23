import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSet } from '@/components/train/formatSet';
import { SET_TYPE_COLORS } from '@/components/train/setTypeColors';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { PersonalRecord } from '@/domain/activity/historyIndex';
import { estimateOneRepMax } from '@/domain/activity/metrics';
import type { ExerciseEntry, LoggedSet } from '@/domain/train/schemas';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';
import { useFormatter } from '@/hooks/core/useFormatter';
import { RecordBadges } from './RecordBadges';

interface SetListProps {
  exercise: ExerciseEntry;
  sets: LoggedSet[];
  /** The records that these sets broke. */
  records: PersonalRecord[];
}

/** What was logged for one exercise: its note, sets and records. */
export function SetList({ exercise, sets, records }: SetListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMetric } = useMetricFormatter();

  function formatDetails(set: LoggedSet): string {
    const hasEstimate = exercise.kind === 'weighted' && set.type !== 'warmup';
    const oneRepMax = hasEstimate ? estimateOneRepMax(set) : null;
    const details = [
      set.rpe && t('activity.log.rpe', { value: formatter.formatNumber(set.rpe) }),
      oneRepMax && t('activity.log.oneRepMax', { weight: formatMetric('oneRepMax', oneRepMax) }),
    ];
    return details.filter(Boolean).join(' · ');
  }

  function renderSet(set: LoggedSet, index: number): ReactNode {
    const setNumber = sets.slice(0, index + 1).filter(({ type }) => type !== 'warmup').length;
    return (
      <View key={index} className="flex-row items-center gap-2">
        <Text variant="labelStrong" color={SET_TYPE_COLORS[set.type]} className="min-w-5">
          {set.type === 'normal' ? setNumber : t(`train.setTypeSymbols.${set.type}`)}
        </Text>
        <Text variant="labelStrong">{formatSet(set, formatter)}</Text>
        {records.some((record) => record.set === set) && (
          <View accessible role="img" aria-label={t('activity.log.recordSet')}>
            <Trophy size={14} color={colors.warning} />
          </View>
        )}
        <Text variant="caption" color="muted" className="flex-1 text-right">
          {formatDetails(set)}
        </Text>
      </View>
    );
  }

  return (
    <>
      {exercise.note ? (
        <Text variant="label" color="muted">
          {exercise.note}
        </Text>
      ) : null}
      <View className="gap-2">{sets.map(renderSet)}</View>
      <RecordBadges records={records} />
    </>
  );
}
