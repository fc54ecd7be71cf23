import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { GpxPreview } from '@/components/imports/GpxPreview';
import { HistoryExport } from '@/components/imports/HistoryExport';
import { HistoryPreview } from '@/components/imports/HistoryPreview';
import { ImportHint } from '@/components/imports/ImportHint';
import { ImportResultPage } from '@/components/imports/ImportResultPage';
import { PastImports } from '@/components/imports/PastImports';
import { PickFilePage } from '@/components/imports/PickFilePage';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { DEVICE_TIME_ZONE } from '@/domain/core/time';
import { isXmlText } from '@/domain/imports/fileText';
import { readGpx } from '@/domain/imports/gpx/readGpx';
import { countSets } from '@/domain/imports/history/importedLog';
import type { HistoryImportPlan } from '@/domain/imports/history/planImport';
import { parseHistoryTable } from '@/domain/imports/history/readHistory';
import { useImportFile } from '@/hooks/imports/useImportFile';

export function ImportHistoryScreen({ navigation }: ScreenProps<'ImportHistory'>): ReactNode {
  const { t } = useTranslation();
  const [result, setResult] = useState<HistoryImportPlan | null>(null);
  const { file, pickFile, clearFile } = useImportFile(async (text) =>
    isXmlText(text) ? readGpx(text, DEVICE_TIME_ZONE) : parseHistoryTable(text)
  );

  function showResult(plan: HistoryImportPlan): void {
    clearFile();
    setResult(plan);
  }

  if (result) {
    return (
      <ImportResultPage
        message={t('imports.history.resultMessage')}
        counts={[
          { label: t('imports.result.workoutsAdded'), count: result.newLogs.length },
          { label: t('imports.result.setsAdded'), count: countSets(result.newLogs) },
          { label: t('imports.result.exercisesAdded'), count: result.newExercises.length },
          { label: t('imports.result.known'), count: result.knownLogCount },
        ]}
        action={{
          label: t('imports.history.openHistory'),
          onPress: () => navigation.popTo('History'),
        }}
        onBack={() => setResult(null)}
      />
    );
  }

  if (file) {
    const previewProps = { fileName: file.name, onImported: showResult, onCancel: clearFile };
    return 'rows' in file.content ? (
      <HistoryPreview {...previewProps} content={file.content} />
    ) : (
      <GpxPreview {...previewProps} content={file.content} />
    );
  }

  return (
    <PickFilePage
      title={t('imports.history.title')}
      introduction={t('imports.history.introduction')}
      pickFile={pickFile}>
      <ImportHint
        icon={Dumbbell}
        title={t('imports.history.csvSource')}
        text={t('imports.history.csvHint')}
      />
      <ImportHint
        icon={Route}
        title={t('imports.history.gpxSource')}
        text={t('imports.history.gpxHint')}
      />
      <DownloadFailureBanner />
      <PastImports />
      <HistoryExport />
    </PickFilePage>
  );
}
