import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSet } from '@/components/train/formatSet';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { HeroCard } from '@/components/ui/HeroCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { DEVICE_TIME_ZONE } from '@/domain/core/time';
import {
  inferHistoryColumns,
  hasRequiredHistoryColumns,
  HISTORY_FIELDS,
} from '@/domain/imports/history/columns';
import { countSets, getDateRange, type ImportedLog } from '@/domain/imports/history/importedLog';
import type { HistoryImportPlan } from '@/domain/imports/history/planImport';
import { readHistory } from '@/domain/imports/history/readHistory';
import type { Table } from '@/domain/imports/table';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useTableReader } from '@/hooks/imports/useTableReader';
import { LogImportPage } from './LogImportPage';
import type { PreviewProps } from './PreviewPage';
import { TableReview } from './TableReview';

const SAMPLE_SET_COUNT = 5;

function HistorySummary({
  fileName,
  logs,
  plan,
}: {
  fileName: string;
  logs: ImportedLog[];
  plan: HistoryImportPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const range = getDateRange(logs);
  return (
    <>
      <HeroCard
        label={fileName}
        figure={t('imports.history.workoutCount', { count: logs.length })}
        badge={t('imports.history.setCount', { count: countSets(logs) })}
        caption={range ? `${formatDate(range.from)} – ${formatDate(range.to)}` : undefined}
      />
      {plan.knownLogCount > 0 && (
        <Banner message={t('imports.history.known', { count: plan.knownLogCount })} />
      )}
      {plan.newExercises.length > 0 && (
        <Banner
          message={t('imports.history.newExercises', {
            count: plan.newExercises.length,
            name: plan.newExercises[0]?.name,
          })}
        />
      )}
    </>
  );
}

/** Shows a workout as it was read, so that a wrong unit or column is noticed before importing. */
function WorkoutSample({ log }: { log: ImportedLog }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('imports.history.latest')}>
      <Card>
        <Text variant="strong">
          {log.name ?? t(`common.sports.${log.sportType}`)} · {formatter.formatDate(log.date)}
        </Text>
        <DividedList>
          {log.sets.slice(0, SAMPLE_SET_COUNT).map((set, index) => (
            <DetailRow
              key={index}
              label={log.exercises[set.exerciseIndex]?.name ?? ''}
              value={formatSet(set, formatter)}
            />
          ))}
        </DividedList>
      </Card>
    </Section>
  );
}

export function HistoryPreview({
  fileName,
  content,
  ...pageProps
}: PreviewProps<Table, HistoryImportPlan>): ReactNode {
  const { t } = useTranslation();
  const table = useTableReader(content, inferHistoryColumns, (rows, columns, answers) =>
    readHistory(rows, columns, { timeZone: DEVICE_TIME_ZONE, now: Date.now(), answers })
  );
  const hasColumns = hasRequiredHistoryColumns(table.columns);
  const logs = hasColumns ? table.result.data?.records : undefined;
  const latestLog = logs?.at(-1);

  return (
    <LogImportPage {...pageProps} logs={logs} isFinal={hasColumns && table.isFinal}>
      {(plan) => (
        <TableReview
          table={table}
          fields={HISTORY_FIELDS.map((value) => ({
            value,
            label: t(`imports.history.fields.${value}`),
          }))}
          missingColumnMessage={hasColumns ? null : t('refusals.import_not_history')}
          summary={<HistorySummary fileName={fileName} logs={logs ?? []} plan={plan} />}>
          {latestLog && table.isFinal && <WorkoutSample log={latestLog} />}
        </TableReview>
      )}
    </LogImportPage>
  );
}
