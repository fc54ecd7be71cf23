import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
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
    <>
      <ErrorBanner error={pickFile.error} />
      <Button
        icon={FileUp}
        label={t('imports.chooseFile')}
        isLoading={pickFile.isPending}
        onPress={pickFile.run}
      />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <Text color="muted">{introduction}</Text>
      {children}
    </Page>
  );
}
