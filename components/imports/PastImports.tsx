import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { listPastImports, type PastImport } from '@/domain/imports/history/planImport';
import { workoutLogCollection } from '@/domain/train/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useUndoImport } from '@/hooks/imports/useHistoryImport';
import { useRecords } from '@/hooks/sync/useRecords';

export function PastImports(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const undoImport = useUndoImport();
  const pastImports = listPastImports(useRecords(workoutLogCollection));
  if (pastImports.length === 0) return null;

  async function confirmUndo(pastImport: PastImport): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('imports.undo.title'),
      message: t('imports.undo.message', { count: pastImport.logs.length }),
      confirmLabel: t('imports.undo.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await undoImport.run(pastImport);
    showOutcomeToast(outcome, t('imports.undo.done'));
  }

  return (
    <Section title={t('imports.undo.section')}>
      {pastImports.map((pastImport) => (
        <Row
          key={pastImport.importedAt}
          title={t('imports.history.workoutCount', { count: pastImport.logs.length })}
          subtitle={formatDateTime(pastImport.importedAt)}
          actions={
            <Button
              variant="tinted"
              size="small"
              label={t('common.undo')}
              isDisabled={undoImport.isPending}
              onPress={() => confirmUndo(pastImport)}
            />
          }
        />
      ))}
    </Section>
  );
}
