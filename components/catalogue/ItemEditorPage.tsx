import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { Page } from '@/components/ui/Page';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { Refusal } from '@/domain/core/refusal';
import type { Outcome } from '@/hooks/core/useAction';

interface ItemDetails {
  name: string;
  archived: boolean;
}

interface ItemEditorPageProps<Details extends ItemDetails> {
  kind: 'activity' | 'facility';
  /** Absent for a new item. */
  item: ItemDetails | undefined;
  form: UseFormReturn<Details, unknown, Details>;
  error: Refusal | null;
  onSave(details: Details): Promise<Outcome<unknown>>;
  children: ReactNode;
}

/** The frame that the activity and facility editors share: save, archive and restore. */
export function ItemEditorPage<Details extends ItemDetails>({
  kind,
  item,
  form,
  error,
  onSave,
  children,
}: ItemEditorPageProps<Details>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { isDirty, isSubmitting } = form.formState;
  const { allowExit } = useDiscardGuard(isDirty);

  async function saveItem(details: Details): Promise<void> {
    const outcome = await onSave(details);
    if (!outcome.ok) return;
    allowExit();
    closeScreen();
  }

  async function toggleArchived(details: Details): Promise<void> {
    if (item?.archived) return saveItem({ ...details, archived: false });
    const isConfirmed = await requestConfirmation({
      title: t('catalogue.archiveTitle', { name: details.name }),
      message: t(`catalogue.${kind}.archiveMessage`),
      confirmLabel: t('common.archive'),
    });
    if (isConfirmed) await saveItem({ ...details, archived: true });
  }

  return (
    <Page
      title={t(item ? `catalogue.${kind}.edit` : `catalogue.${kind}.new`)}
      actions={null}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(saveItem)}
          />
        </>
      }>
      {children}
      {item && (
        <Button
          variant="plain"
          icon={item.archived ? ArchiveRestore : Archive}
          label={t(item.archived ? 'common.restore' : 'common.archive')}
          isDisabled={isSubmitting}
          onPress={form.handleSubmit(toggleArchived)}
        />
      )}
    </Page>
  );
}
