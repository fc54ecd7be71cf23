import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ClientsPreview } from '@/components/imports/ClientsPreview';
import { ImportHint } from '@/components/imports/ImportHint';
import { ImportResultPage } from '@/components/imports/ImportResultPage';
import { PickFilePage } from '@/components/imports/PickFilePage';
import { parseClientTable } from '@/domain/imports/clients/readClients';
import type { ClientImportCounts } from '@/domain/imports/contracts';
import { useImportFile } from '@/hooks/imports/useImportFile';

const HINTS = [
  { name: 'file', icon: FileSpreadsheet },
  { name: 'plans', icon: Ticket },
  { name: 'safety', icon: ShieldCheck },
] as const;

export function ImportClientsScreen({ navigation }: ScreenProps<'ImportClients'>): ReactNode {
  const { t } = useTranslation();
  const [result, setResult] = useState<ClientImportCounts | null>(null);
  const { file, pickFile, clearFile } = useImportFile(parseClientTable);

  if (result) {
    return (
      <ImportResultPage
        message={t('imports.clients.resultMessage')}
        counts={[
          { label: t('imports.result.clientsAdded'), count: result.addedCount },
          { label: t('imports.result.membershipsAdded'), count: result.membershipCount },
          { label: t('imports.result.known'), count: result.knownCount },
        ]}
        action={{
          label: t('imports.clients.openClients'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Clients' }),
        }}
        onBack={navigation.goBack}
      />
    );
  }

  if (file) {
    return (
      <ClientsPreview
        fileName={file.name}
        content={file.content}
        onImported={setResult}
        onCancel={clearFile}
      />
    );
  }

  return (
    <PickFilePage
      title={t('imports.clients.title')}
      introduction={t('imports.clients.introduction')}
      pickFile={pickFile}>
      {HINTS.map(({ name, icon }) => (
        <ImportHint
          key={name}
          icon={icon}
          title={t(`imports.clients.hints.${name}.title`)}
          text={t(`imports.clients.hints.${name}.text`)}
        />
      ))}
    </PickFilePage>
  );
}
