import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCloseScreen } from '@/components/ui/useCloseScreen';

export function DiscardDraftButton({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.discardDraftTitle'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (!isConfirmed) return;
    closeScreen();
    onDiscard();
  }

  return (
    <IconButton
      icon={Trash}
      variant="muted"
      label={t('community.discardDraft')}
      onPress={confirmDiscard}
    />
  );
}
