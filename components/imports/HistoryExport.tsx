import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { exportHistory } from '@/domain/imports/history/exportHistory';
import { workoutLogCollection } from '@/domain/train/schemas';
import { useAction } from '@/hooks/core/useAction';
import { useToday } from '@/hooks/core/useNow';
import { useIsHistoryComplete } from '@/hooks/imports/useHistoryImport';
import { useRecords } from '@/hooks/sync/useRecords';
import { shareCsv } from '@/utility/shareCsv';

export function HistoryExport(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const logs = useRecords(workoutLogCollection);
  const isHistoryComplete = useIsHistoryComplete();
  const shareHistory = useAction(() =>
    shareCsv(t('imports.export.fileName', { date: today }), exportHistory(logs))
  );
  if (logs.length === 0) return null;

  return (
    <Section title={t('imports.export.section')}>
      <Text variant="label" color="muted">
        {isHistoryComplete
          ? t('imports.export.description', { count: logs.length })
          : t('imports.history.syncFirst')}
      </Text>
      <SubmitButton
        action={shareHistory}
        isDisabled={!isHistoryComplete}
        variant="secondary"
        icon={Download}
        label={t('imports.export.action')}
        onPress={shareHistory.run}
      />
    </Section>
  );
}
