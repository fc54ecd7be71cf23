import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedLog } from '@/domain/imports/history/importedLog';
import { planHistoryImport, type HistoryImportPlan } from '@/domain/imports/history/planImport';
import {
  useHistoryImport,
  useIsHistoryComplete,
  useTrainingRecords,
} from '@/hooks/imports/useHistoryImport';
import { PreviewPage } from './PreviewPage';

interface LogImportPageProps {
  /** Undefined while the file is being read. */
  logs: ImportedLog[] | undefined;
  isFinal: boolean;
  onImported(plan: HistoryImportPlan): void;
  onCancel(): void;
  children(plan: HistoryImportPlan): ReactNode;
}

/** Compares logs from a file with the history, and imports those that are new. */
export function LogImportPage({
  logs,
  isFinal,
  onImported,
  onCancel,
  children,
}: LogImportPageProps): ReactNode {
  const { t } = useTranslation();
  const records = useTrainingRecords();
  const isHistoryComplete = useIsHistoryComplete();
  const historyImport = useHistoryImport();
  // Fixed during the import, since every saved batch changes `records`.
  const [runningPlan, setRunningPlan] = useState<HistoryImportPlan | null>(null);
  const plan = useMemo(
    () => runningPlan ?? planHistoryImport(logs ?? [], records),
    [runningPlan, logs, records]
  );

  function getBlockingMessage(): string | null {
    if (!isHistoryComplete) return t('imports.history.syncFirst');
    if (!isFinal) return t('imports.preview.answerFirst');
    return plan.newLogs.length === 0 ? t('imports.preview.nothingNew') : null;
  }

  async function importLogs(): Promise<void> {
    setRunningPlan(plan);
    const outcome = await historyImport.run(plan);
    if (outcome.ok) onImported(plan);
    else setRunningPlan(null);
  }

  return (
    <PreviewPage
      importState={historyImport}
      importLabel={t('imports.history.import', { count: plan.newLogs.length })}
      blockingMessage={getBlockingMessage()}
      onImport={importLogs}
      onCancel={onCancel}>
      {children(plan)}
    </PreviewPage>
  );
}
