import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/hooks/core/useAction';

interface PickFilePageProps {
  title: string;
  introduction: string;
  pickFile: Action<void, void>;
  children: ReactNode;
}

export function PickFilePage({
  title,
  introduction,
  pickFile,
  children,
}: PickFilePageProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <SubmitButton
      action={pickFile}
      icon={FileUp}
      label={t('imports.chooseFile')}
      onPress={pickFile.run}
    />
  );
  return (
    <Page title={title} footer={footer}>
      <Text color="muted">{introduction}</Text>
      {children}
    </Page>
  );
}
