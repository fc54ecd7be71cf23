import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ActionState } from '@/hooks/core/useAction';

export interface PreviewProps<Content, Result> {
  fileName: string;
  content: Content;
  onImported(result: Result): void;
  onCancel(): void;
}

interface PreviewPageProps {
  importState: ActionState & { progress: number };
  importLabel: string;
  /** Why the import cannot start yet, or null. */
  blockingMessage: string | null;
  onImport(): void;
  onCancel(): void;
  children: ReactNode;
}

/** The frame of every preview, with the import button and its progress. */
export function PreviewPage({
  importState,
  importLabel,
  blockingMessage,
  onImport,
  onCancel,
  children,
}: PreviewPageProps): ReactNode {
  const { t } = useTranslation();
  const { isPending, progress, error } = importState;
  const hint = error ? t('imports.preview.interrupted') : blockingMessage;

  const footer = (
    <>
      <ErrorBanner error={error} />
      {isPending && <ProgressBar ratio={progress} label={t('imports.preview.importing')} />}
      {hint && !isPending ? (
        <Text variant="caption" color="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      <Button
        label={isPending ? t('imports.preview.importing') : importLabel}
        isLoading={isPending}
        isDisabled={blockingMessage !== null && !isPending}
        onPress={onImport}
      />
    </>
  );

  return (
    <Page title={t('imports.preview.title')} actions={null} onBack={onCancel} footer={footer}>
      {children}
    </Page>
  );
}
