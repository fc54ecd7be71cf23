import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSet } from '@/components/train/formatSet';
import { DividedList } from '@/components/ui/DividedList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listRepRecords } from '@/domain/activity/exerciseProgress';
import type { Performance, PersonalRecord } from '@/domain/activity/historyIndex';
import type { LoggedSet } from '@/domain/train/schemas';
import { useMetricFormatter } from '@/hooks/activity/useMetricFormatter';
import { useFormatter } from '@/hooks/core/useFormatter';

interface RecordRowProps {
  label: string;
  value: string;
  performance: Performance;
  set?: LoggedSet | null;
}

/** Opens the log in which the record was set. */
function RecordRow({ label, value, performance: { log }, set }: RecordRowProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const date = formatter.formatDate(log.date);
  return (
    <Touchable
      className="flex-row items-center gap-3 py-2.5"
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}>
      <View className="flex-1">
        <Text variant="labelStrong">{label}</Text>
        <Text variant="caption" color="muted">
          {set ? `${date} · ${formatSet(set, formatter)}` : date}
        </Text>
      </View>
      <Text variant="strong" color="brand">
        {value}
      </Text>
    </Touchable>
  );
}

function RecordSection({ title, rows }: { title: string; rows: RecordRowProps[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <DividedList>
        {rows.map((row) => (
          <RecordRow key={row.label} {...row} />
        ))}
      </DividedList>
    </Section>
  );
}

interface ExerciseRecordsProps {
  records: PersonalRecord[];
  performances: Performance[];
}

export function ExerciseRecords({ records, performances }: ExerciseRecordsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMetric } = useMetricFormatter();
  const repRecords = useMemo(() => listRepRecords(performances), [performances]);

  return (
    <>
      <RecordSection
        title={t('activity.exercise.records')}
        rows={records.map(({ metric, value, performance, set }) => ({
          label: t(`activity.metrics.${metric}`),
          value: formatMetric(metric, value),
          performance,
          set,
        }))}
      />
      <RecordSection
        title={t('activity.exercise.repRecords')}
        rows={repRecords.map(({ reps, weightKg, performance }) => ({
          label: formatMetric('maxReps', reps),
          value: formatMetric('maxWeight', weightKg),
          performance,
        }))}
      />
    </>
  );
}
